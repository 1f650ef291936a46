import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G } from 'react-native-svg';

import { Spacing, Tones } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Text } from '../Text';
import { arcsOf, DONUT_SIZE, RING_RADIUS, RING_WIDTH, sliceAt } from './donutGeometry';
import { LegendRow, type LegendEntry } from './LegendRow';

const CENTER = DONUT_SIZE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const GAP = 3;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: RING_WIDTH };

interface Props {
  slices: LegendEntry[];
  /** Under the total, in the middle. */
  caption: string;
  onPressTotal: () => void;
}

/** The legend does all that the ring does, for keyboards and screen readers. */
export function DonutChart({ slices, caption, onPressTotal }: Props): ReactElement {
  const { colors } = useTheme();
  const { format } = useI18n();
  const arcs = arcsOf(slices);
  const total = format.number(slices.reduce((sum, { value }) => sum + value, 0));
  const gap = arcs.length > 1 ? GAP : 0;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(Spacing.sm)
    .onStart(({ x, y }) => (sliceAt(arcs, x, y)?.onPress ?? onPressTotal)());

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={`${total} ${caption}`} style={styles.ring}>
          <Svg width={DONUT_SIZE} height={DONUT_SIZE} style={StyleSheet.absoluteFill}>
            {arcs.length === 0 && <Circle {...RING} stroke={colors.hairline} />}
            <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
              {arcs.map(({ slice, from, to }) => (
                <Circle
                  key={slice.label}
                  {...RING}
                  stroke={colors[Tones[slice.tone].fill]}
                  strokeDasharray={[
                    0,
                    from * CIRCUMFERENCE + gap / 2,
                    (to - from) * CIRCUMFERENCE - gap,
                    CIRCUMFERENCE,
                  ]}
                />
              ))}
            </G>
          </Svg>
          <Text variant="number">{total}</Text>
          <Text variant="detail" color="textSecondary">
            {caption}
          </Text>
        </View>
      </GestureDetector>
      <View>
        {slices.map((slice) => (
          <LegendRow key={slice.label} {...slice} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, justifyContent: 'space-around', gap: Spacing.sm },
  ring: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
