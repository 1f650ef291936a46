import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { LegendRow } from '@/components/charts/LegendRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { capacityCounts } from '@shared/rules/capacityCounts';
import type { SiteData } from '@shared/rules/siteData';

import { useDrillDown } from './useDrillDown';

export function LocationsCard({ data }: { data: SiteData }): ReactElement {
  const { t, format } = useI18n();
  const { toLocations } = useDrillDown();
  const { total, over, blocked, overOrBlocked } = capacityCounts(data);

  return (
    <Card title={t('dashboard.locations')} style={styles.card}>
      <View style={styles.spread}>
        <Touchable onPress={() => toLocations({ over: true, blocked: true })} style={styles.figure}>
          <Text variant="number" color={overOrBlocked > 0 ? 'highText' : 'text'}>
            {format.number(overOrBlocked)}
            <Text color="textSecondary">{` ${t('dashboard.ofTotal', { total })}`}</Text>
          </Text>
          <Text variant="detail" color="textSecondary">
            {t('dashboard.overOrBlocked')}
          </Text>
        </Touchable>
        <LegendRow
          label={t('capacity.status.over')}
          value={over}
          icon="package"
          tone={over > 0 ? 'high' : 'neutral'}
          onPress={() => toLocations({ over: true })}
        />
        <LegendRow
          label={t('capacity.blocked')}
          value={blocked}
          icon="slash"
          tone={blocked > 0 ? 'high' : 'neutral'}
          onPress={() => toLocations({ blocked: true })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  spread: { flexGrow: 1, justifyContent: 'space-between' },
  figure: { paddingBottom: Spacing.xs },
});
