import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  children: ReactNode;
  /** Stands at the far end of the line. */
  end?: ReactNode;
  below?: ReactNode;
}

export function Toolbar({ children, end, below }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      <View style={styles.line}>
        <View style={styles.start}>{children}</View>
        {end}
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: Spacing.sm, paddingVertical: Spacing.sm, borderBottomWidth: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.md,
  },
  start: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.xs },
});
