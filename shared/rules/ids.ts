/**
 * Bay and location ids derive from their row's id, so that every device names them alike:
 * version digit 8, and the last four hex digits are bay (two), level and position.
 */

export const ROW_KEY_LENGTH = 32;
const CODE_OF_0 = '0'.charCodeAt(0);
const CODE_OF_A = 'a'.charCodeAt(0);

/** Level and position are 0 for a bay itself. */
export interface Place {
  bay: number;
  level: number;
  position: number;
}

/** What a row's id has in common with the ids of its bays and locations. */
export function rowKeyOf(id: string): string {
  if (id[14] === '8') return id.slice(0, ROW_KEY_LENGTH);
  return `${id.slice(0, 14)}8${id.slice(15, ROW_KEY_LENGTH)}`;
}

export function slotOf({ bay, level, position }: Place): number {
  return (bay << 8) | (level << 4) | position;
}

export function placeOfSlot(slot: number): Place {
  return { bay: slot >> 8, level: (slot >> 4) & 15, position: slot & 15 };
}

/** Several times faster than `parseInt` of a slice. Zero for anything but a lower-case hex digit. */
function readHexDigit(id: string, index: number): number {
  const code = id.charCodeAt(index);
  if (code >= CODE_OF_0 && code < CODE_OF_0 + 10) return code - CODE_OF_0;
  return code >= CODE_OF_A && code < CODE_OF_A + 6 ? code - CODE_OF_A + 10 : 0;
}

export function placeOf(bayOrLocationId: string): Place {
  return {
    bay: bayIndexOf(bayOrLocationId),
    level: readHexDigit(bayOrLocationId, ROW_KEY_LENGTH + 2),
    position: readHexDigit(bayOrLocationId, ROW_KEY_LENGTH + 3),
  };
}

export function bayIndexOf(bayOrLocationId: string): number {
  const highDigit = readHexDigit(bayOrLocationId, ROW_KEY_LENGTH);
  return highDigit * 16 + readHexDigit(bayOrLocationId, ROW_KEY_LENGTH + 1);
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
