import type { ComponentType } from '../schema/deficiency';
import { bayIndexOf, locationIdOf } from './ids';
import { levelCountOf, type Placed, type RowShape } from './layout';
import { formatPosition, parsePosition, type ComponentPosition } from './position';

export type PositionPart = keyof ComponentPosition;

/** What tells one component of a bay from the others of its type. Every part is optional. */
export const POSITION_PARTS: Record<ComponentType, readonly PositionPart[]> = {
  upright: ['level', 'side', 'face'],
  beam: ['level', 'face'],
  bracing: ['level', 'side'],
  baseplate: ['side', 'face'],
  anchor: ['side', 'face'],
  beam_connector: ['level', 'side', 'face'],
  safety_lock: ['level', 'side', 'face'],
  row_spacer: ['level', 'side'],
  column_guard: ['side', 'face'],
  other: ['level', 'pallet'],
};

/** Drops the parts that a component does not have. Free text stays as it is. */
export function positionFor(componentType: ComponentType, stored: string): string {
  const position = parsePosition(stored);
  if (!position) return stored;
  const kept = POSITION_PARTS[componentType].map((part) => [part, position[part]]);
  return formatPosition(Object.fromEntries(kept));
}

/** Whether two positions can mean the same component: a part left out matches any. */
export function positionsOverlap(first: string, second: string): boolean {
  const [a, b] = [parsePosition(first), parsePosition(second)];
  if (!a || !b) return first === second;
  return formatPosition({ ...a, ...b }) === formatPosition({ ...b, ...a });
}

/** The pallet location that a position names, if it names one. */
export function locationAt(bayId: string, stored: string): string | null {
  const { level, pallet } = parsePosition(stored) ?? {};
  if (!level || !pallet) return null;
  return locationIdOf(bayId, { bay: bayIndexOf(bayId), level, position: pallet });
}

/** The same position in a bay, less any level or pallet position that the bay lacks. */
export function placeInBay(shape: RowShape, bayId: string, stored: string): Placed {
  const position = parsePosition(stored);
  if (!position) return { bayId, locationId: null, componentPosition: stored };
  const { level = 0, pallet = 0 } = position;
  const componentPosition = formatPosition({
    ...position,
    level: level <= levelCountOf(shape, bayIndexOf(bayId)) ? level : undefined,
    pallet: pallet <= shape.row.positionCount ? pallet : undefined,
  });
  return { bayId, locationId: locationAt(bayId, componentPosition), componentPosition };
}
