import type { Conflict } from '../schema/conflict';

export function isPartyTo({ kept, lost }: Conflict, userId: string): boolean {
  return kept.userId === userId || lost.userId === userId;
}

export function awaitsUser(conflict: Conflict, userId: string): boolean {
  return isPartyTo(conflict, userId) && !conflict.clearedBy.includes(userId);
}
