import { useMemo, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';
import { useSiteData } from '@/hooks/useSiteData';
import { SiteScreen } from '@/navigation/SiteScreen';
import { RecordButton } from '@/screens/list/RecordButton';
import { UnsavedDrafts } from '@/screens/record/UnsavedDrafts';
import { LastSynced } from '@/screens/syncCenter/LastSynced';
import { RefreshButton } from '@/screens/syncCenter/RefreshButton';
import { useRefresh } from '@/screens/syncCenter/useRefresh';
import { selectSyncedAt } from '@/store/dashboard';
import { useAppSelector } from '@/store/hooks';
import { countUnresolved } from '@shared/rules/findingFilter';

import { ComponentCard, FollowUpTiles, PriorityCard } from './FindingCards';
import { Headline } from './Headline';
import { LatestInspectionCard } from './LatestInspectionCard';
import { LocationsCard } from './LocationsCard';
import { useAutoRefresh } from './useAutoRefresh';

export function DashboardScreen(): ReactElement {
  const { t } = useI18n();
  const breakpoint = useBreakpoint();
  const now = useNow();
  const refresh = useRefresh();
  const data = useSiteData();
  const { id: siteId, mediumDueDays } = data.site;
  const syncedAt = useAppSelector((state) => selectSyncedAt(state, siteId));
  const counts = useMemo(() => countUnresolved(data, {}, now), [data, now]);
  useAutoRefresh(siteId);

  const priorities = <PriorityCard key="priorities" counts={counts.priorities} />;
  const followUps = <FollowUpTiles key="followUps" counts={counts.flags} />;
  const components = <ComponentCard key="components" data={data} />;
  const locations = <LocationsCard key="locations" data={data} />;
  const inspection = <LatestInspectionCard key="inspection" data={data} />;
  const columns = {
    wide: [[priorities, followUps], [components], [locations, inspection]],
    tablet: [
      [priorities, followUps, inspection],
      [locations, components],
    ],
    phone: [[followUps, priorities, locations, components, inspection]],
  }[breakpoint];
  const isWide = breakpoint === 'wide';

  return (
    <SiteScreen title={t('navigation.screen.Dashboard')} actions={<RecordButton />}>
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.page}
      >
        <UnsavedDrafts siteId={siteId} />
        <View style={isWide ? styles.row : styles.stacked}>
          <View style={isWide && styles.column}>
            <Headline openCounts={counts.priorities} mediumDueDays={mediumDueDays} />
          </View>
          <View style={styles.freshness}>
            <LastSynced at={syncedAt} />
            <RefreshButton />
          </View>
        </View>
        <View style={[styles.row, styles.cards]}>
          {columns.map((cards, at) => (
            <View key={at} style={styles.column}>
              {cards}
            </View>
          ))}
        </View>
      </ScrollView>
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: Spacing.md, padding: Spacing.md },
  row: { flexDirection: 'row', gap: Spacing.md },
  stacked: { flexDirection: 'column-reverse', marginTop: -Spacing.md },
  freshness: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: Spacing.xs,
  },
  cards: { flexGrow: 1 },
  column: { flex: 1, gap: Spacing.md },
});
