import type { HistoryEntry, Status } from '../../schema/deficiency';
import type { Payload } from '../../schema/operations';
import { freshRepairPhotos, isClosed, NEXT_STATUSES, nextStatusesFor } from '../lifecycle';
import { Refusal } from '../refusals';
import type { Finding } from '../siteData';
import type { Edit } from './edit';
import { isLiveHigh, standingSeenBy } from './history';
import { hadSeen } from './stamps';

/**
 * Checks an edit of a deficiency against what its author saw, not against what others did since,
 * and words it as a history entry that has no changes yet.
 */
export function readRequest(
  edit: Edit,
  finding: Finding,
  payload: Payload<'deficiency'>,
): HistoryEntry {
  const { userId, userName, deviceId } = edit.author;
  const baseVersion = Math.min(edit.operation.baseVersion, finding.version);
  const viewer = { userId, deviceId, baseVersion };
  const seen = standingSeenBy(viewer, finding);

  if (payload.review) edit.require('judgeDeficiencies');
  const restores = payload.review === 'restored';
  const askedPriority = restores ? 'high' : (payload.priority ?? null);
  const meant = {
    status: restores && isClosed(seen.status) ? 'open' : (payload.status ?? seen.status),
    priority: askedPriority ?? seen.priority,
  };
  const askedStatus = meant.status === seen.status ? null : meant.status;
  const reopens = askedStatus !== null && isClosed(seen.status);

  if (askedStatus) requireTransition(edit, seen.status, askedStatus);
  else if (isClosed(seen.status) && meant.priority !== seen.priority) {
    throw new Refusal('deficiency_closed');
  }

  let reason: string | null = null;
  if (askedStatus === 'dismissed' || (reopens && !restores)) {
    reason = (reopens ? payload.reopenReason : payload.dismissReason) ?? null;
    if (!reason) throw new Refusal('reason_required');
  }

  const history = finding.history.filter((entry) => hadSeen(viewer, entry));
  const repairPhotos = freshRepairPhotos({ photos: finding.photos, history });
  if (askedStatus === 'repaired' && repairPhotos.length === 0) {
    throw new Refusal('repair_photo_required');
  }

  const insists = reopens || askedPriority === 'high' || payload.recheck === 'worse';
  let alarm: HistoryEntry['alarm'] = null;
  if (isLiveHigh(meant)) alarm = insists ? 'raised' : null;
  else if (isLiveHigh(seen) || payload.review === 'confirmed') alarm = 'answered';

  return {
    id: edit.operation.id,
    siteId: finding.siteId,
    version: finding.version + 1,
    updatedAt: edit.author.at,
    deficiencyId: finding.id,
    userId,
    userName,
    deviceId,
    baseVersion,
    changes: {},
    askedStatus,
    askedPriority,
    action: payload.review ?? payload.recheck ?? null,
    reason,
    alarm,
    spentPhotoIds: reopens ? repairPhotos.map(({ id }) => id) : null,
  };
}

function requireTransition(edit: Edit, from: Status, to: Status): void {
  if (!NEXT_STATUSES[from].includes(to)) throw new Refusal('status_not_allowed');
  if (!nextStatusesFor(edit.context.actor.role, from).includes(to)) throw new Refusal('forbidden');
}
