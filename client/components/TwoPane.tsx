import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** The pane that a narrower screen shows alone. It stays mounted when the tablet turns. */
  main?: 'left' | 'right';
  /** The left pane's part of the width, from 0 to 1. */
  leftShare?: number;
}

export function TwoPane({ left, right, main = 'left', leftShare = 0.5 }: Props): ReactElement {
  const { colors } = useTheme();
  const isWide = useBreakpoint() === 'wide';
  const besideRight = [
    styles.divided,
    { width: `${leftShare * 100}%` as const, borderColor: colors.hairline },
  ];
  return (
    <View style={styles.panes}>
      {(isWide || main === 'left') && (
        <View style={isWide ? besideRight : styles.rest}>{left}</View>
      )}
      {(isWide || main === 'right') && <View style={styles.rest}>{right}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  divided: { borderRightWidth: 1 },
  rest: { flex: 1 },
});
