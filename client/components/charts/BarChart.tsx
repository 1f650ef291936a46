import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Radius, Sizes, Spacing, Tones, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const THICKNESS = 10;
const GAP = 2;

interface Part {
  label: string;
  value: number;
  tone: Tone;
}

interface Bar {
  label: string;
  /** Stacked from the left. */
  parts: Part[];
  onPress: () => void;
}

const sumOf = (parts: Part[]): number => parts.reduce((sum, { value }) => sum + value, 0);

/** Horizontal bars on one scale, the longest first. */
export function BarChart({ bars }: { bars: Bar[] }): ReactElement {
  const { colors } = useTheme();
  const { format } = useI18n();
  const sorted = [...bars].sort((a, b) => sumOf(b.parts) - sumOf(a.parts));
  const longest = sumOf(sorted[0]?.parts ?? []);
  const scaled = (value: number): string => `${(100 * value) / longest}%`;

  return (
    <View style={styles.chart}>
      {sorted.map(({ label, parts, onPress }) => {
        const drawn = parts.filter(({ value }) => value > 0);
        const total = sumOf(drawn);
        const spoken = [{ label, value: total }, ...drawn].map(
          (part) => `${part.label} ${format.number(part.value)}`,
        );
        const ink = total > 0 ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={label}
            aria-label={spoken.join(', ')}
            onPress={onPress}
            style={styles.bar}
          >
            <View style={styles.words}>
              <Text variant="detail" color={ink} style={styles.label}>
                {label}
              </Text>
              <Text variant="detailStrong" color={ink}>
                {format.number(total)}
              </Text>
            </View>
            <View style={[styles.track, { backgroundColor: colors.inset }]}>
              <Svg width="100%" height={THICKNESS}>
                {drawn.map(({ tone, value }, at) => (
                  <Rect
                    key={tone}
                    x={scaled(sumOf(drawn.slice(0, at)))}
                    width={scaled(value)}
                    height={THICKNESS}
                    fill={colors[Tones[tone].fill]}
                    transform={`translate(${at * GAP} 0)`}
                  />
                ))}
              </Svg>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, justifyContent: 'space-between' },
  bar: { minHeight: Sizes.target, justifyContent: 'center', gap: 2 },
  words: { flexDirection: 'row', gap: Spacing.sm },
  label: { flex: 1 },
  track: { height: THICKNESS, overflow: 'hidden', borderRadius: Radius.pill },
});
