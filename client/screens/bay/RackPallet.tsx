import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { Fonts, Typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { LocationView } from '@shared/rules/capacity';

import { BEAM_HEIGHT, palletSpace, type Elevation } from './elevationGeometry';

const WIDEST_PALLET = 150;
const STICKER_WIDTH = 32;

interface Props {
  rack: Elevation;
  location: LocationView;
}

/** A pallet, loaded unless declared empty, with its location's sticker on the beam below. */
export function RackPallet({ rack, location }: Props): ReactElement {
  const { colors } = useTheme();
  const space = palletSpace(rack, location.level, location.position);
  const width = Math.min(space.width * 0.88, WIDEST_PALLET);
  const left = -width / 2;
  const board = space.height > 44 ? 3 : 2;
  const deck = -3.6 * board;
  const block = width / 8;
  const wood = [
    ...[deck, -board].map((y) => `M${left} ${y}h${width}v${board}h${-width}z`),
    ...[left, -block / 2, -left - block].map((x) => `M${x} ${deck}h${block}V0h${-block}z`),
  ];
  const loadHeight = space.height + deck;
  const isWrong = location.status === 'over' || location.loadedWhileBlocked;

  return (
    <G transform={`translate(${space.x + space.width / 2} ${space.y + space.height})`}>
      {location.declaredLoadKg !== 0 && (
        <G stroke={isWrong ? colors.high : colors.cartonEdge} strokeWidth={1.25}>
          <Rect
            x={left + 2}
            y={-space.height}
            width={width - 4}
            height={loadHeight}
            rx={2}
            fill={isWrong ? colors.highTint : colors.carton}
          />
          <Path d={`M0 ${deck}v${-loadHeight}M${left + 2} ${deck - loadHeight / 2}h${width - 4}`} />
        </G>
      )}
      <Path d={wood.join('')} fill={colors.palletWood} />
      <Rect
        x={-STICKER_WIDTH / 2}
        y={1.5}
        width={STICKER_WIDTH}
        height={BEAM_HEIGHT - 3}
        rx={2}
        fill={colors.card}
      />
      <Text
        y={BEAM_HEIGHT - 3.8}
        textAnchor="middle"
        fontFamily={Fonts.bold}
        fontSize={Typography.label.fontSize}
        fill={colors.text}
      >
        {`${location.level}-${location.position}`}
      </Text>
    </G>
  );
}
