import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const WIDTH = 460;
const HEIGHT = 300;
const BAY = 140;
const UPRIGHTS_X = [20, 160, 300, 440];
const BEAMS_Y = [92, 192];
const FLOOR_Y = 296;

/** The height of each load, by level from the top. 0 is an empty location. */
const LOADS = [
  [58, 44, 0, 62, 50, 62],
  [48, 66, 60, 0, 66, 42],
  [70, 70, 52, 68, 0, 60],
];

const MARKERS = [
  { x: 160, y: 246, priority: 'high' },
  { x: 262, y: 196, priority: 'medium' },
  { x: 440, y: 96, priority: 'low' },
] as const;

export function RackDrawing(): ReactElement {
  const { colors } = useTheme();
  const pallets = LOADS.flatMap((loads, level) =>
    loads.map((height, slot) => ({
      height,
      x: 33 + Math.floor(slot / 2) * BAY + (slot % 2) * 60,
      y: BEAMS_Y[level] ?? FLOOR_Y,
    })),
  ).filter(({ height }) => height > 0);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {pallets.map(({ x, y, height }) => (
          <G key={`${x},${y}`}>
            <Rect x={x} y={y - 8 - height} width={54} height={height} rx={4} fill={colors.inset} />
            <Rect x={x + 23} y={y - 8 - height} width={8} height={16} fill={colors.none} />
            <Rect x={x} y={y - 6} width={54} height={6} rx={1} fill={colors.fieldBorder} />
          </G>
        ))}
        {BEAMS_Y.map((y) => (
          <Rect key={y} x={20} y={y} width={3 * BAY} height={8} fill={colors.textSecondary} />
        ))}
        {UPRIGHTS_X.map((x) => (
          <Path key={x} d={`M${x - 5} 6h10v286h8v4h-26v-4h8z`} fill={colors.primary} />
        ))}
        <Rect y={FLOOR_Y} width={WIDTH} height={3} rx={1.5} fill={colors.none} />
        {MARKERS.map(({ x, y, priority }) => (
          <G key={priority} fill={colors[priority]}>
            <Circle cx={x} cy={y} r={19} opacity={0.28} />
            <Circle cx={x} cy={y} r={10} stroke={colors.page} strokeWidth={3} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
