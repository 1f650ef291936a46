import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { Inspection } from '@shared/schema/inspection';

const LOOKS = {
  draft: { tone: 'primary', icon: 'edit-3' },
  completed: { tone: 'low', icon: 'check' },
} as const;

/** An inspection's date, inspector and state. */
export function InspectionHeading({ inspection }: { inspection: Inspection }): ReactElement {
  const { t, format } = useI18n();
  const { state, startedAt, completedAt, inspectorName } = inspection;
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="button">{format.dateTime(completedAt ?? startedAt)}</Text>
        <Text variant="detail" color="textSecondary">
          {inspectorName}
        </Text>
      </View>
      <Badge solid {...LOOKS[state]} label={t(`inspections.state.${state}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.sm },
  words: { flex: 1 },
});
