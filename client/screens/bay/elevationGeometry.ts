import { Sizes } from '@/constants/theme';
import type { Rectangle } from '@shared/rules/layout';
import { formatPosition, type ComponentPosition } from '@shared/rules/position';
import type { ComponentType } from '@shared/schema/deficiency';

export interface RackPart {
  componentType: ComponentType;
  componentPosition: string;
}

export interface PartTarget extends RackPart {
  area: Rectangle;
}

/** A bay seen from the aisle, in points. Its frames recede towards the middle. */
export interface Elevation {
  width: number;
  height: number;
  levelCount: number;
  positionCount: number;
  levelHeight: number;
  floorY: number;
  /** The middle of the left rear upright. */
  rearX: number;
}

export const SIDES = ['left', 'right'] as const;
/** The middle of the left front upright. The right frame mirrors the left. */
export const FRONT_X = 44;
export const BEAM_HEIGHT = 16;
export const TOP = 8;

const COLUMN = Sizes.gloveTarget;
const LEVELS_HEIGHT = 480;
const TALLEST_LEVEL = 150;

export function measureElevation(
  width: number,
  levelCount: number,
  positionCount: number,
): Elevation {
  const share = Math.floor(LEVELS_HEIGHT / levelCount);
  const levelHeight = Math.max(COLUMN, Math.min(share, TALLEST_LEVEL, Math.floor(width / 3)));
  const height = TOP + levelCount * levelHeight + COLUMN;
  const rearX = FRONT_X + Math.min(58, width * 0.125);
  return { width, height, levelCount, positionCount, levelHeight, floorY: height - 22, rearX };
}

export function countTo(last: number): number[] {
  return Array.from({ length: last }, (_, at) => at + 1);
}

function levelTop({ levelCount, levelHeight }: Elevation, level: number): number {
  return TOP + (levelCount - level) * levelHeight;
}

export function beamTop(rack: Elevation, level: number): number {
  return levelTop(rack, level) + Math.round(rack.levelHeight * 0.86) - BEAM_HEIGHT;
}

/** The room above the beam for one pallet and its load. */
export function palletSpace(rack: Elevation, level: number, position: number): Rectangle {
  const left = rack.rearX + 8;
  const width = (rack.width - 2 * left) / rack.positionCount;
  const height = Math.min((rack.levelHeight - BEAM_HEIGHT) * 0.82, width * 1.5);
  return { x: left + (position - 1) * width, y: beamTop(rack, level) - height, width, height };
}

/** Where a marker goes. What the position leaves unsaid falls in the middle or near the floor. */
export function spotOf(
  rack: Elevation,
  componentType: ComponentType,
  { level: named, side, face, pallet }: ComponentPosition,
): { x: number; y: number } {
  const level = Math.min(named || 1, rack.levelCount);
  const isRear = face === 'rear';
  const post = isRear ? rack.rearX : FRONT_X;
  const onBeam = beamTop(rack, level) + (isRear ? -BEAM_HEIGHT : BEAM_HEIGHT / 2);
  const aboveBeam = levelTop(rack, level) + rack.levelHeight * 0.3;
  const onFloor = rack.floorY - (isRear ? 22 : 6);
  const middle = rack.width / 2;
  const onSide = (x: number): number => (side ? { left: x, right: rack.width - x }[side] : middle);
  const space = pallet && palletSpace(rack, level, Math.min(pallet, rack.positionCount));
  const alongBeam = space ? space.x + space.width / 2 : onSide(rack.rearX + 16);

  const spots: Record<ComponentType, [number, number]> = {
    upright: [onSide(post), aboveBeam],
    beam: [alongBeam, onBeam],
    bracing: [onSide((FRONT_X + rack.rearX) / 2 + 3), aboveBeam],
    baseplate: [onSide(post), onFloor],
    anchor: [onSide(post + 26), onFloor],
    beam_connector: [onSide(post + 18), onBeam],
    safety_lock: [onSide(post), onBeam],
    row_spacer: [onSide(rack.rearX), aboveBeam],
    column_guard: [onSide(post), onFloor - 26],
    other: [alongBeam, named ? aboveBeam : onFloor],
  };
  const [x, y] = spots[componentType];
  return { x, y };
}

function target(
  componentType: ComponentType,
  position: ComponentPosition,
  area: Rectangle,
): PartTarget {
  return { componentType, componentPosition: formatPosition(position), area };
}

/** The same part on both frames, in the outer (0) or inner (1) column. */
function pair(
  rack: Elevation,
  componentType: ComponentType,
  position: ComponentPosition,
  { column, y, height }: { column: 0 | 1; y: number; height: number },
): PartTarget[] {
  return SIDES.map((side) => {
    const x = side === 'left' ? column * COLUMN : rack.width - (column + 1) * COLUMN;
    return target(componentType, { ...position, side }, { x, y, width: COLUMN, height });
  });
}

/** Connectors and pallets get targets only where a glove still fits; the list has the rest. */
function levelTargets(rack: Elevation, level: number): PartTarget[] {
  const y = levelTop(rack, level);
  const height = rack.levelHeight;
  const upper = height >= 2 * Sizes.target ? height / 2 : 0;
  const span = { x: 2 * COLUMN, width: rack.width - 4 * COLUMN };
  const palletWidth = span.width / rack.positionCount;
  const palletHeight = palletWidth >= Sizes.target ? upper : 0;
  const front = { level, face: 'front' } as const;

  return [
    ...pair(rack, 'upright', front, { column: 0, y, height }),
    ...pair(rack, 'bracing', { level }, { column: 1, y, height: height - upper }),
    target('beam', front, { ...span, y: y + palletHeight, height: height - palletHeight }),
    ...pair(rack, 'beam_connector', front, { column: 1, y: y + upper, height: upper }),
    ...countTo(rack.positionCount).map((pallet) => {
      const x = span.x + (pallet - 1) * palletWidth;
      return target('other', { level, pallet }, { x, y, width: palletWidth, height: palletHeight });
    }),
  ].filter(({ area }) => area.height > 0);
}

/** The targets tile the drawing, so that no tap falls between two parts. */
export function partTargets(rack: Elevation): PartTarget[] {
  const foot = { y: levelTop(rack, 0), height: COLUMN };
  return [
    ...countTo(rack.levelCount)
      .reverse()
      .flatMap((level) => levelTargets(rack, level)),
    ...pair(rack, 'baseplate', { face: 'front' }, { ...foot, column: 0 }),
    ...pair(rack, 'anchor', { face: 'front' }, { ...foot, column: 1 }),
  ];
}
