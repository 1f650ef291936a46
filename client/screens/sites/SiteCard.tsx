import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Sizes, Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';
import { selectPendingBySite } from '@/store/sites';
import type { SiteEntry } from '@/types/engine';
import type { RootNavigation } from '@/types/routes';
import { copyStateOf } from '@shared/rules/offlineCopy';

import { CopyButtons } from './CopyButtons';
import { DownloadProgress } from './DownloadProgress';
import { PriorityCounts } from './PriorityCounts';

const COPY_LOOKS = {
  available: { tone: 'low', icon: 'check-circle' },
  outOfDate: { tone: 'medium', icon: 'clock' },
  notDownloaded: { tone: 'neutral', icon: 'cloud' },
} as const;

export function SiteCard({ entry, now }: { entry: SiteEntry; now: number }): ReactElement {
  const { id: siteId, name, city, openCounts, lastInspectionAt } = entry.card;
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const action = useAction();
  const canEdit = useAppSelector((state) => selectCan(state, 'editLayout'));
  const pending = useAppSelector((state) => selectPendingBySite(state).get(siteId) ?? 0);
  const download = useAppSelector(({ engine }) => engine.downloads[siteId]);
  const copyState = copyStateOf(entry.copy, now);

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Site', { siteId })} style={styles.summary}>
        <View style={styles.names}>
          <Text variant="section" style={canEdit && styles.besideEdit}>
            {name}
          </Text>
          <View style={[styles.line, styles.place]}>
            <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.city}>
              {city}
            </Text>
            {pending > 0 && (
              <Badge
                tone="medium"
                icon="upload-cloud"
                label={t('sites.pending', { count: pending })}
              />
            )}
          </View>
        </View>
        <PriorityCounts counts={openCounts} />
        <View style={styles.line}>
          <Icon name="clipboard" size={16} color="textSecondary" />
          <Text variant="detail" color="textSecondary" style={styles.fill}>
            {lastInspectionAt
              ? t('sites.lastInspection', { date: format.date(lastInspectionAt) })
              : t('sites.neverInspected')}
          </Text>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      </Touchable>
      {canEdit && (
        <IconButton
          icon="edit-2"
          label={t('sites.editNamed', { name })}
          onPress={() => navigation.navigate('SiteForm', { siteId })}
          style={styles.edit}
        />
      )}
      <View style={[styles.line, styles.footer, { borderColor: colors.hairline }]}>
        <View style={[styles.line, styles.fill]}>
          {download ? (
            <DownloadProgress download={download} />
          ) : (
            <Badge {...COPY_LOOKS[copyState]} label={t(`sites.copy.${copyState}`)} />
          )}
        </View>
        <CopyButtons site={entry.card} copyState={copyState} action={action} />
      </View>
      {action.error !== null && <Notice kind="error" message={action.error} style={styles.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, margin: Spacing.sm, padding: 0 },
  summary: { flexGrow: 1, gap: Spacing.md, padding: Spacing.lg, paddingBottom: Spacing.md },
  names: { flexGrow: 1, gap: 4 },
  place: { flexWrap: 'wrap' },
  city: { flexGrow: 1, flexShrink: 1 },
  besideEdit: { paddingRight: Sizes.target },
  edit: { position: 'absolute', top: Spacing.sm, right: Spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  fill: { flex: 1 },
  footer: { padding: Spacing.sm, paddingLeft: Spacing.lg, borderTopWidth: 1 },
  error: { margin: Spacing.sm, marginTop: 0 },
});
