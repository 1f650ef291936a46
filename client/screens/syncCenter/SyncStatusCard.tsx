import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Spacing, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectPendingCount } from '@/store/selectors';
import { selectQueueGroups, syncNow } from '@/store/syncCenter';

import { LastSynced } from './LastSynced';
import { NextTry } from './NextTry';
import { useRefresh } from './useRefresh';

const LOOKS = {
  failed: { icon: 'alert-circle', tone: 'high' },
  offline: { icon: 'cloud-off', tone: 'medium' },
  waiting: { icon: 'upload-cloud', tone: 'primary' },
  sent: { icon: 'check', tone: 'low' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

function selectStanding(state: RootState): keyof typeof LOOKS {
  if (selectPendingCount(state) === 0) return 'sent';
  if (selectQueueGroups(state).failed.length > 0) return 'failed';
  return state.engine.sync.hasNetwork ? 'waiting' : 'offline';
}

export function SyncStatusCard(): ReactElement {
  const { t } = useI18n();
  const { refreshing, onRefresh } = useRefresh(syncNow);
  const { isRunning, hasNetwork, lastSyncAt, retry } = useAppSelector(({ engine }) => engine.sync);
  const sent = useAppSelector(({ engine }) => engine.sentCount);
  const pending = useAppSelector(selectPendingCount);
  const standing = useAppSelector(selectStanding);
  const progress = t('sync.progress', { sent, total: sent + pending });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile {...LOOKS[standing]} size={56} />
        <View style={styles.words}>
          <Text role="heading" variant="section" aria-live="polite">
            {t('sync.pending', { count: pending })}
          </Text>
          <LastSynced at={lastSyncAt} />
        </View>
      </View>
      <Text color="textSecondary">{t(`sync.standing.${standing}`)}</Text>
      {isRunning && pending > 0 && (
        <View style={styles.part}>
          <Text aria-hidden variant="detailStrong">
            {progress}
          </Text>
          <ProgressBar label={progress} value={sent / (sent + pending)} />
        </View>
      )}
      {retry && hasNetwork && (
        <View style={styles.part}>
          <Notice kind="warning" message={describeProblem(t, retry.problem)} />
          <NextTry attempts={retry.attempts} nextAt={retry.nextAt} />
        </View>
      )}
      <Button icon="refresh-cw" label={t('sync.syncNow')} busy={refreshing} onPress={onRefresh} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: Spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  words: { flex: 1 },
  part: { gap: Spacing.xs },
});
