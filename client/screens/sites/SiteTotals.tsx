import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MetricTile } from '@/components/MetricTile';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import type { SiteEntry } from '@/types/engine';
import { PRIORITIES } from '@shared/schema/deficiency';

export function SiteTotals({ sites }: { sites: SiteEntry[] }): ReactElement {
  const { t } = useI18n();
  const isPhone = useBreakpoint() === 'phone';
  return (
    <View role="region" aria-label={t('sites.totals')} style={styles.totals}>
      <Text variant="detailStrong" color="textSecondary">
        {t('sites.totals')}
      </Text>
      <View style={[styles.tiles, isPhone && styles.tight]}>
        {PRIORITIES.map((priority) => (
          <MetricTile
            key={priority}
            label={t(`common.priority.${priority}`)}
            value={sites.reduce((sum, { card }) => sum + card.openCounts[priority], 0)}
            icon={PRIORITY_ICONS[priority]}
            tone={priority}
            style={isPhone && styles.fitted}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: Spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.lg },
  tight: { gap: Spacing.sm },
  fitted: { flexBasis: 'auto' },
});
