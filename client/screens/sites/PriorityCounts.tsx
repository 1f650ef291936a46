import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Radius, Spacing, Tones } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { PRIORITIES, type Priority } from '@shared/schema/deficiency';

export function PriorityCounts({ counts }: { counts: Record<Priority, number> }): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  return (
    <View style={styles.counts}>
      {PRIORITIES.map((priority) => {
        const { tint, text } = Tones[counts[priority] > 0 ? priority : 'neutral'];
        return (
          <View key={priority} style={[styles.count, { backgroundColor: colors[tint] }]}>
            <Text variant="section" color={text}>
              {format.number(counts[priority])}
            </Text>
            <Text variant="label" color={text}>
              {t(`common.priority.${priority}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: Spacing.xs },
  count: { flex: 1, alignItems: 'center', padding: Spacing.xs, borderRadius: Radius.field },
});
