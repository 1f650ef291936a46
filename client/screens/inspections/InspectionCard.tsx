import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { inspectionCounts } from '@shared/rules/assessment';
import type { SiteData } from '@shared/rules/siteData';
import type { Inspection } from '@shared/schema/inspection';

import { CheckCounters } from './CheckCounters';
import { CheckProgress } from './CheckProgress';
import { InspectionHeading } from './InspectionHeading';

interface Props {
  data: SiteData;
  inspection: Inspection;
  onPress: (inspectionId: string) => void;
}

export function InspectionCard({ data, inspection, onPress }: Props): ReactElement {
  const { t } = useI18n();
  const counts = inspectionCounts(data, inspection);
  return (
    <Touchable testID="inspection-card" onPress={() => onPress(inspection.id)} style={styles.frame}>
      <Card style={styles.card}>
        <InspectionHeading inspection={inspection} />
        <CheckProgress {...counts} />
        <CheckCounters counts={counts} />
        <View style={styles.footer}>
          <Text variant="detail" color="textSecondary" style={styles.recorded}>
            {t('inspections.recorded', { count: counts.recorded })}
          </Text>
          <Text variant="button" color="primaryText">
            {t(inspection.state === 'draft' ? 'inspections.resume' : 'inspections.view')}
          </Text>
          <Icon name="chevron-right" color="primaryText" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, margin: Spacing.sm, borderRadius: Radius.card },
  card: { flexGrow: 1 },
  footer: { marginTop: 'auto', flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  recorded: { flex: 1 },
});
