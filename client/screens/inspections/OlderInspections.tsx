import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useSiteId } from '@/context/SiteContext';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { loadOlderInspections, selectInspectionHistory } from '@/store/inspectionHistory';
import { COMPLETED_KEPT_OFFLINE } from '@shared/rules/inspections';

/** The list's footer, which loads the next page of completed inspections. */
export function OlderInspections({ completedCount }: { completedCount: number }): ReactElement {
  const { t } = useI18n();
  const siteId = useSiteId();
  const history = useAppSelector((state) => selectInspectionHistory(state, siteId));
  const { run, busy, error } = useAction();
  const mayHaveMore = history?.hasMore ?? completedCount >= COMPLETED_KEPT_OFFLINE;

  return (
    <View style={styles.footer}>
      {!!error && <Notice kind="error" message={error} />}
      {mayHaveMore && (
        <Button
          variant="secondary"
          icon="archive"
          label={t('inspections.showOlder')}
          busy={busy}
          onPress={() => void run(loadOlderInspections(siteId))}
        />
      )}
      {history && !history.hasMore && (
        <Text variant="detailStrong">{t('inspections.noOlder')}</Text>
      )}
      <Text variant="detail" color="textSecondary">
        {t('inspections.keptOffline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: Spacing.sm, padding: Spacing.sm } });
