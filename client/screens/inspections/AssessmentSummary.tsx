import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { BayCounts } from '@shared/rules/assessment';
import type { Inspection } from '@shared/schema/inspection';

import { CheckCounters } from './CheckCounters';
import { CheckProgress } from './CheckProgress';
import { InspectionHeading } from './InspectionHeading';

interface Props {
  inspection: Inspection;
  counts: BayCounts;
}

export function AssessmentSummary({ inspection, counts }: Props): ReactElement {
  const { t } = useI18n();
  const { state, skippedReason } = inspection;
  return (
    <Card testID="assessment-summary" style={styles.card}>
      <InspectionHeading inspection={inspection} />
      {state === 'completed' && <CheckProgress {...counts} />}
      <CheckCounters counts={counts} />
      {!!skippedReason && (
        <Notice
          kind="warning"
          icon="skip-forward"
          title={t('inspections.skipReason')}
          message={skippedReason}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: Spacing.md, padding: Spacing.md } });
