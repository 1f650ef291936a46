/**
 * Bay and location ids derive from their row's id, so that every device names them alike:
 * version digit 8, and the last four hex digits are bay (two), level and position.
 */

const ROW_KEY_LENGTH = 32;

/** Level and position are 0 for a bay itself. */
export interface Place {
  bay: number;
  level: number;
  position: number;
}

/** What a row's id has in common with the ids of its bays and locations. */
export function rowKeyOf(id: string): string {
  return `${id.slice(0, 14)}8${id.slice(15, ROW_KEY_LENGTH)}`;
}

export function slotOf({ bay, level, position }: Place): number {
  return (bay << 8) | (level << 4) | position;
}

export function placeOfSlot(slot: number): Place {
  return { bay: slot >> 8, level: (slot >> 4) & 15, position: slot & 15 };
}

export function placeOf(bayOrLocationId: string): Place {
  return placeOfSlot(parseInt(bayOrLocationId.slice(ROW_KEY_LENGTH), 16));
}

export function bayIndexOf(bayOrLocationId: string): number {
  return placeOf(bayOrLocationId).bay;
}

/** `idInRow` is the id or key of the row, or the id of anything in it. */
export function locationIdOf(idInRow: string, place: Place): string {
  return rowKeyOf(idInRow) + slotOf(place).toString(16).padStart(4, '0');
}

export function bayIdOf(idInRow: string, bay: number): string {
  return locationIdOf(idInRow, { bay, level: 0, position: 0 });
}

export function checkIdOf(inspectionId: string, bayId: string): string {
  return inspectionId.slice(0, 14) + bayId.slice(14);
}
