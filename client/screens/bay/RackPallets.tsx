import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { getRectanglePath, getRoundedRectanglePath } from '@/components/svgPaths';
import { Fonts, Typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { LocationView } from '@shared/rules/capacity';

import { BEAM_HEIGHT, palletSpace, type Elevation } from './elevationGeometry';

const MAX_PALLET_WIDTH = 150;
const LABEL_WIDTH = 32;
const LOAD_INSET = 2;
const LOAD_STROKE_WIDTH = 1.25;
const CORNER_RADIUS = 2;

interface PalletShape {
  location: LocationView;
  centerX: number;
  bottomY: number;
  palletPath: string;
  loadPath: string;
  labelPath: string;
}

function getPalletShape(rack: Elevation, location: LocationView): PalletShape {
  const space = palletSpace(rack, location.level, location.position);
  const width = Math.min(space.width * 0.88, MAX_PALLET_WIDTH);
  const centerX = space.x + space.width / 2;
  const leftX = centerX - width / 2;
  const bottomY = space.y + space.height;
  const boardHeight = space.height > 44 ? 3 : 2;
  const deckY = bottomY - 3.6 * boardHeight;
  const blockWidth = width / 8;

  const boards = [deckY, bottomY - boardHeight].map((y) =>
    getRectanglePath({ x: leftX, y, width, height: boardHeight }),
  );
  const blocks = [leftX, centerX - blockWidth / 2, leftX + width - blockWidth].map((x) =>
    getRectanglePath({ x, y: deckY, width: blockWidth, height: bottomY - deckY }),
  );
  const load = {
    x: leftX + LOAD_INSET,
    y: space.y,
    width: width - 2 * LOAD_INSET,
    height: deckY - space.y,
  };
  const cartonEdges = `M${centerX} ${load.y}v${load.height}M${load.x} ${load.y + load.height / 2}h${load.width}`;
  const label = {
    x: centerX - LABEL_WIDTH / 2,
    y: bottomY + 1.5,
    width: LABEL_WIDTH,
    height: BEAM_HEIGHT - 3,
  };

  return {
    location,
    centerX,
    bottomY,
    palletPath: [...boards, ...blocks].join(''),
    loadPath: getRoundedRectanglePath(load, CORNER_RADIUS) + cartonEdges,
    labelPath: getRoundedRectanglePath(label, CORNER_RADIUS),
  };
}

function hasUnsafeLoad({ location }: PalletShape): boolean {
  return location.status === 'over' || location.loadedWhileBlocked;
}

function joinPaths(shapes: PalletShape[], field: 'palletPath' | 'loadPath' | 'labelPath'): string {
  return shapes.map((shape) => shape[field]).join('');
}

interface Props {
  rack: Elevation;
  locations: LocationView[];
}

/** A pallet per location, loaded unless declared empty, with its label on the beam below. */
export function RackPallets({ rack, locations }: Props): ReactElement {
  const { colors } = useTheme();
  const shapes = locations.map((location) => getPalletShape(rack, location));
  const loadedShapes = shapes.filter(({ location }) => location.declaredLoadKg !== 0);
  const unsafeShapes = loadedShapes.filter(hasUnsafeLoad);
  const safeShapes = loadedShapes.filter((shape) => !hasUnsafeLoad(shape));

  return (
    <G>
      {safeShapes.length > 0 && (
        <Path
          d={joinPaths(safeShapes, 'loadPath')}
          fill={colors.carton}
          stroke={colors.cartonEdge}
          strokeWidth={LOAD_STROKE_WIDTH}
        />
      )}
      {unsafeShapes.length > 0 && (
        <Path
          d={joinPaths(unsafeShapes, 'loadPath')}
          fill={colors.highTint}
          stroke={colors.high}
          strokeWidth={LOAD_STROKE_WIDTH}
        />
      )}
      <Path d={joinPaths(shapes, 'palletPath')} fill={colors.palletWood} />
      <Path d={joinPaths(shapes, 'labelPath')} fill={colors.card} />
      {shapes.map(({ location, centerX, bottomY }) => (
        <Text
          key={`${location.level}-${location.position}`}
          x={centerX}
          y={bottomY + BEAM_HEIGHT - 3.8}
          textAnchor="middle"
          fontFamily={Fonts.bold}
          fontSize={Typography.label.fontSize}
          fill={colors.text}
        >
          {`${location.level}-${location.position}`}
        </Text>
      ))}
    </G>
  );
}
