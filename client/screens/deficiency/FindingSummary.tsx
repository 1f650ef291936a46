import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';
import { selectMediumDueDays } from '@/store/finding';
import { useAppSelector } from '@/store/hooks';
import type { RootNavigation } from '@/types/routes';
import { placeCode, placeOfFinding } from '@shared/rules/layout';
import { dueAt, effectivePriority } from '@shared/rules/lifecycle';
import type { Finding } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { FindingBadges } from './FindingBadges';
import { FindingPhotos } from './FindingPhotos';
import { partText } from './positionText';

interface Props {
  finding: Finding;
  row: RackRow;
  children: ReactNode;
}

export function FindingSummary({ finding, row, children }: Props): ReactElement {
  const { t, format } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const { siteId, bayId } = finding;
  const dueDays = useAppSelector((state) => selectMediumDueDays(state, siteId));
  const due = dueAt(finding, dueDays);
  const isHigh = effectivePriority(finding) === 'high';

  return (
    <Card testID="finding-summary">
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {placeCode(row.code, placeOfFinding(finding))}
          </Text>
          <Text variant="cardTitle" color="textSecondary">
            {partText(t, finding)}
          </Text>
        </View>
        <Button
          compact
          variant="secondary"
          icon="map-pin"
          label={t('deficiency.openBay')}
          onPress={() => navigation.navigate('Bay', { siteId, bayId })}
        />
      </View>
      <FindingBadges finding={finding} now={now} />
      <Text selectable>{finding.description}</Text>
      <FindingPhotos finding={finding} />
      <View style={styles.facts}>
        <Fact label={t('record.field.recommendedAction')} value={finding.recommendedAction} />
        <Fact label={t('record.field.dismissReason')} value={finding.dismissReason} />
        {due !== null && (
          <Fact
            label={t('deficiency.due')}
            value={isHigh ? t('deficiency.dueNow') : format.date(due)}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string | null }): ReactElement | null {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: Spacing.sm },
  titles: { flexGrow: 1, flexBasis: 150 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: Spacing.md, columnGap: Spacing.xxl },
  fact: { maxWidth: '100%' },
});
