import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MetricTile } from '@/components/MetricTile';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { draftInspections } from '@shared/rules/assessment';
import { completedInspections } from '@shared/rules/inspections';
import { standingRows } from '@shared/rules/layout';
import type { SiteData } from '@shared/rules/siteData';

import { InspectionCard } from './InspectionCard';
import { OlderInspections } from './OlderInspections';

interface Props {
  data: SiteData;
  /** The button above the list. */
  action: ReactElement;
  onOpen: (inspectionId: string) => void;
}

export function InspectionList({ data, action, onOpen }: Props): ReactElement {
  const { t, format } = useI18n();
  const isPhone = useBreakpoint() === 'phone';
  const columns = isPhone ? 1 : 2;
  const completed = completedInspections(data.inspections.values());
  const lastAt = completed[0]?.completedAt;
  const bayCount = standingRows(data.rows).reduce((sum, row) => sum + row.bayCount, 0);

  const header = (
    <View style={[styles.padded, !isPhone && styles.tiles]}>
      {!isPhone && (
        <>
          <MetricTile
            icon="calendar"
            label={t('inspections.lastCompleted')}
            value={lastAt ? format.date(lastAt) : t('inspections.never')}
          />
          <MetricTile icon="grid" label={t('inspections.baysOnSite')} value={bayCount} />
        </>
      )}
      {action}
    </View>
  );

  return (
    <FlatList
      key={columns}
      data={[...draftInspections(data.inspections.values()), ...completed]}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={!isPhone && styles.half}>
          <InspectionCard data={data} inspection={item} onPress={onOpen} />
        </View>
      )}
      contentContainerStyle={styles.padded}
      ListHeaderComponent={header}
      ListFooterComponent={<OlderInspections completedCount={completed.length} />}
    />
  );
}

const styles = StyleSheet.create({
  padded: { padding: Spacing.sm },
  half: { width: '50%' },
  tiles: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
});
