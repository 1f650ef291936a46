import { awaitsUser, isPartyTo } from '../conflicts';
import { Refusal } from '../refusals';
import type { Edit } from './edit';

/** Deleting a conflict clears it for this user; the other party still sees it. */
export function clearConflict(edit: Edit): void {
  const { userId } = edit.author;
  const conflict = edit.data.conflicts.get(edit.operation.entityId);
  if (conflict && !isPartyTo(conflict, userId)) throw new Refusal('forbidden');
  if (!conflict || !awaitsUser(conflict, userId)) return;
  edit.write('conflict', { ...conflict, clearedBy: [...conflict.clearedBy, userId] });
}
