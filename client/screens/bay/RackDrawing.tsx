import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { LocationView } from '@shared/rules/capacity';

import { BEAM_HEIGHT, beamTop, countTo, FRONT_X, type Elevation } from './elevationGeometry';
import { FrameBack, FrameFront, RECESS, receded } from './RackFrame';
import { RackPallets } from './RackPallets';

interface Props {
  rack: Elevation;
  locations: LocationView[];
  blocked: boolean;
}

export const RackDrawing = memo(function RackDrawing({
  rack,
  locations,
  blocked,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { width, height, floorY, rearX } = rack;
  const beamTops = countTo(rack.levelCount).map((level) => beamTop(rack, level));
  const bars = (inset: number, tops: number[], thickness: number): string =>
    tops.map((y) => `M${inset} ${y}H${width - inset}v${thickness}H${inset}z`).join('');
  const rearTops = beamTops.map((y) => receded(rack, y));
  const mirror = `translate(${width} 0) scale(-1 1)`;
  const wallY = floorY - RECESS - 4;
  const tapeY = height - 8;

  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 ${floorY}L${rearX - 24} ${wallY}H${width - rearX + 24}L${width} ${floorY}V${height}H0z`}
        fill={colors.hairline}
      />
      {blocked && (
        <G>
          <Rect y={tapeY - 4} width={width} height={8} fill={colors.onPrimary} />
          <G transform={`translate(0 ${tapeY}) skewX(-40)`}>
            <Line x2={width} stroke={colors.high} strokeWidth={8} strokeDasharray="14 14" />
          </G>
        </G>
      )}
      <Path d={bars(rearX, rearTops, 9)} fill={colors.rackBeam} opacity={0.35} />
      <FrameBack rack={rack} />
      <G transform={mirror}>
        <FrameBack rack={rack} />
      </G>
      <Path d={bars(FRONT_X, beamTops, BEAM_HEIGHT + 2)} fill={colors.rackBeamEdge} />
      <Path d={bars(FRONT_X, beamTops, BEAM_HEIGHT)} fill={colors.rackBeam} />
      <RackPallets rack={rack} locations={locations} />
      <FrameFront rack={rack} />
      <G transform={mirror}>
        <FrameFront rack={rack} />
      </G>
    </Svg>
  );
});
