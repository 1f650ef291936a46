import type { Entity } from '../../schema/records';

export interface Author {
  userId: string;
  deviceId: string;
}

/** Who last set a field, when, and in which version of the record. Only the server keeps these. */
export interface Stamp extends Author {
  userName: string;
  operationId: string;
  version: number;
  at: string;
}

/** By field name. `CREATED` covers the fields that nobody has edited. */
export type FieldStamps = Record<string, Stamp>;
export const CREATED = '*';

export function stampKey(entity: Entity, id: string): string {
  return `${entity}:${id}`;
}

export function isSameAuthor(a: Author, b: Author): boolean {
  return a.deviceId === b.deviceId && a.userId === b.userId;
}

/** An author knows the version that they started from, and all that they wrote themselves. */
export function hadSeen(
  author: Author & { baseVersion: number },
  earlier: Author & { version: number },
): boolean {
  return earlier.version <= author.baseVersion || isSameAuthor(author, earlier);
}

type Timed = Pick<Stamp, 'at' | 'operationId'>;

/** The operation id breaks ties, so that arrival order never does. */
export function isLater(a: Timed, b: Timed): boolean {
  return a.at + a.operationId > b.at + b.operationId;
}
