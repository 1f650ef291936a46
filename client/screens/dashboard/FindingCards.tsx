import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { DonutChart } from '@/components/charts/DonutChart';
import { MetricTile } from '@/components/MetricTile';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { countUnresolvedByComponent, type FacetCounts } from '@shared/rules/findingFilter';
import type { SiteData } from '@shared/rules/siteData';
import { COMPONENT_TYPES, PRIORITIES } from '@shared/schema/deficiency';

import { useDrillDown } from './useDrillDown';

export function PriorityCard({ counts }: { counts: FacetCounts['priorities'] }): ReactElement {
  const { t } = useI18n();
  const { toFindings } = useDrillDown();
  const slices = PRIORITIES.map((priority) => ({
    label: t(`common.priority.${priority}`),
    value: counts[priority],
    tone: priority,
    icon: PRIORITY_ICONS[priority],
    onPress: () => toFindings({ priorities: [priority] }),
  }));
  const caption = t('dashboard.unresolved', { count: counts.high + counts.medium + counts.low });
  return (
    <Card title={t('dashboard.byPriority')} style={styles.card}>
      <DonutChart slices={slices} caption={caption} onPressTotal={() => toFindings({})} />
    </Card>
  );
}

export function ComponentCard({ data }: { data: SiteData }): ReactElement {
  const { t } = useI18n();
  const { toFindings } = useDrillDown();
  const counts = countUnresolvedByComponent(data);
  const bars = COMPONENT_TYPES.map((component, componentIndex) => ({
    label: t(`common.component.${component}`),
    parts: PRIORITIES.map((priority, priorityIndex) => ({
      label: t(`common.priority.${priority}`),
      value: counts[componentIndex]![priorityIndex]!,
      tone: priority,
    })),
    onPress: () => toFindings({ components: [component] }),
  }));
  return (
    <Card title={t('dashboard.byComponent')} style={styles.card}>
      <BarChart bars={bars} />
    </Card>
  );
}

const FOLLOW_UPS = [
  { flag: 'overdue', icon: 'clock' },
  { flag: 'needsReview', icon: 'flag' },
] as const;

export function FollowUpTiles({ counts }: { counts: FacetCounts['flags'] }): ReactElement {
  const { t } = useI18n();
  const { toFindings } = useDrillDown();
  return (
    <View style={styles.tiles}>
      {FOLLOW_UPS.map(({ flag, icon }) => (
        <MetricTile
          key={flag}
          label={t(`deficiency.${flag}`)}
          value={counts[flag]}
          icon={icon}
          tone={counts[flag] > 0 ? 'high' : 'neutral'}
          onPress={() => toFindings({ flags: [flag] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
});
