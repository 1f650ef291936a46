import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = value > 0 ? Math.min(100, Math.floor(value * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.hairline }]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[Tones[tone].fill] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: 'stretch', overflow: 'hidden', borderRadius: Radius.pill },
  fill: { height: '100%', borderRadius: Radius.pill },
});
