import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { CheckCounters } from '@/screens/inspections/CheckCounters';
import { CheckProgress } from '@/screens/inspections/CheckProgress';
import { InspectionHeading } from '@/screens/inspections/InspectionHeading';
import { draftInspections, inspectionCounts } from '@shared/rules/assessment';
import { completedInspections } from '@shared/rules/inspections';
import type { SiteData } from '@shared/rules/siteData';

import type { DashboardNavigation } from './useDrillDown';

/** The latest completed inspection; until there is one, the latest draft. */
export function LatestInspectionCard({ data }: { data: SiteData }): ReactElement {
  const navigation = useNavigation<DashboardNavigation>();
  const { t } = useI18n();
  const drafts = draftInspections(data.inspections.values());
  const [latest = drafts[0]] = completedInspections(data.inspections.values());
  const title = t('dashboard.inspection.title');

  if (!latest) {
    return (
      <Card title={title} style={styles.card}>
        <Text color="textSecondary">{t('dashboard.inspection.none')}</Text>
        <Button
          variant="secondary"
          icon="clipboard"
          label={t('dashboard.inspection.open')}
          onPress={() => navigation.navigate('Inspections')}
        />
      </Card>
    );
  }

  const counts = inspectionCounts(data, latest);
  const otherDrafts = drafts.filter((draft) => draft !== latest).length;
  const notes = [t('inspections.recorded', { count: counts.recorded })];
  if (otherDrafts > 0) notes.push(t('dashboard.inspection.underWay', { count: otherDrafts }));

  return (
    <Touchable onPress={() => navigation.navigate('Inspections')} style={styles.card}>
      <Card
        title={title}
        accessory={<Icon name="chevron-right" size={18} color="textSecondary" />}
        style={styles.card}
      >
        <InspectionHeading inspection={latest} />
        <CheckProgress {...counts} />
        <CheckCounters counts={counts} />
        <Text variant="detail" color="textSecondary">
          {notes.join('\n')}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', borderRadius: Radius.card },
});
