import type { ReactElement } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';

import { getCirclePath, getRoundedRectanglePath } from '@/components/svgPaths';
import { useTheme } from '@/hooks/useTheme';

import { BEAM_HEIGHT, beamTop, countTo, FRONT_X, TOP, type Elevation } from './elevationGeometry';

const POST_WIDTH = 22;
const REAR_POST_WIDTH = 12;
const BRACE_PITCH = 46;
/** How far the back of the rack is drawn in from the front, at the top and at the floor. */
export const RECESS = 18;

/** A height at the front of the rack, as it appears at the back. */
export function receded({ floorY }: Elevation, y: number): number {
  return y + RECESS * (1 - (2 * (y - TOP)) / (floorY - TOP));
}

/** The left frame's rear upright and its bracing. */
export function FrameBack({ rack }: { rack: Elevation }): ReactElement {
  const { colors } = useTheme();
  const { rearX, floorY } = rack;
  const top = TOP + 10;
  const bottom = floorY - 18;
  const braces = 2 * Math.max(1, Math.round((bottom - top) / BRACE_PITCH / 2));
  const zigzag = countTo(braces).map((brace) => {
    const y = top + ((bottom - top) * brace) / braces;
    return brace % 2 ? `L${rearX} ${receded(rack, y)}` : `L${FRONT_X + 8} ${y}`;
  });
  const tie = (y: number): string => `M${rearX} ${receded(rack, y)}L${FRONT_X + 8} ${y}`;

  return (
    <G>
      <Path
        d={tie(bottom) + tie(top) + zigzag.join('')}
        fill="none"
        stroke={colors.rackSteel}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Rect
        x={rearX - REAR_POST_WIDTH / 2}
        y={TOP + RECESS}
        width={REAR_POST_WIDTH}
        height={floorY - TOP - 2 * RECESS}
        rx={2}
        fill={colors.rackFrameFar}
      />
      <Rect x={rearX - 14} y={floorY - RECESS} width={28} height={4} fill={colors.rackSteel} />
    </G>
  );
}

/** The left frame's perforated front upright, with its connectors, baseplate and anchors. */
export function FrameFront({ rack }: { rack: Elevation }): ReactElement {
  const { colors } = useTheme();
  const plateY = rack.floorY - 6;
  const beamTops = countTo(rack.levelCount).map((level) => beamTop(rack, level));
  const connectorPaths = beamTops.map((y) =>
    getRoundedRectanglePath({ x: FRONT_X + 9, y: y - 7, width: 14, height: BEAM_HEIGHT + 18 }, 2.5),
  );
  const rivetPaths = beamTops
    .flatMap((y) => [y, y + BEAM_HEIGHT + 4])
    .map((y) => getCirclePath(FRONT_X + 16, y, 2.2));
  return (
    <G>
      <Rect
        x={FRONT_X - POST_WIDTH / 2}
        y={TOP - 4}
        width={POST_WIDTH}
        height={rack.floorY - TOP}
        rx={3}
        fill={colors.rackFrame}
      />
      {[FRONT_X - 5, FRONT_X + 5].map((x) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={TOP + 3}
          y2={plateY - 8}
          stroke={colors.card}
          strokeWidth={3}
          strokeDasharray="5 8"
        />
      ))}
      <Path d={connectorPaths.join('')} fill={colors.rackBeamEdge} />
      <Path d={rivetPaths.join('')} fill={colors.onPrimary} />
      {[FRONT_X - 24, FRONT_X + 24].map((x) => (
        <Path key={x} d={`M${x - 5} ${plateY}v-5h3v-5h4v5h3v5z`} fill={colors.textSecondary} />
      ))}
      <Rect x={FRONT_X - 33} y={plateY} width={66} height={7} rx={2} fill={colors.rackSteel} />
    </G>
  );
}
