import type { ConflictSide } from '../../schema/conflict';
import {
  deficiencyFields,
  type Deficiency,
  type DeficiencyFields,
  type HistoryEntry,
} from '../../schema/deficiency';
import type { Payload } from '../../schema/operations';
import { bayIdOf, bayIndexOf } from '../ids';
import { Refusal } from '../refusals';
import { copyDeficiency, findFinding, type Finding } from '../siteData';
import { raiseCheck } from './bayCheck';
import type { Edit } from './edit';
import { hasUnansweredAlarm, isLiveHigh, standingRequests, type StatusRequest } from './history';
import { requireRowOf } from './placeRecords';
import { readRequest } from './request';
import { restorePlace } from './restorePlace';
import { requireFields } from './validate';

const EDITABLE = deficiencyFields.keyof().options;
const TRACKED = [...EDITABLE, 'status', 'needsReview'] as const;

export function upsertDeficiency(edit: Edit, payload: Payload<'deficiency'>): void {
  const finding = findFinding(edit.data, edit.operation.entityId);
  if (!finding) edit.requireCreation();
  const { bayId, locationId } = payload;
  if (bayId) requireRowOf(edit, 'bay', bayId);
  if (locationId) requireRowOf(edit, 'location', locationId);
  if (bayId && locationId && !isInBay(locationId, bayId)) throw new Refusal('not_found');
  if (finding) editDeficiency(edit, finding, payload);
  else createDeficiency(edit, payload);
}

function isInBay(locationId: string, bayId: string): boolean {
  return bayIdOf(locationId, bayIndexOf(locationId)) === bayId;
}

function createDeficiency(edit: Edit, payload: Payload<'deficiency'>): void {
  const { status = 'open', inspectionId = null } = payload;
  if (status === 'repaired') throw new Refusal('repair_photo_required');
  if (status !== 'open') throw new Refusal('status_not_allowed');
  requireFields(payload, ['bayId', 'componentType', 'priority', 'description']);
  const createdAt = edit.trueTime(payload.createdAt);
  const deficiency: Deficiency = {
    id: edit.operation.entityId,
    siteId: edit.data.site.id,
    version: 0,
    updatedAt: edit.author.at,
    bayId: payload.bayId,
    locationId: payload.locationId ?? null,
    componentType: payload.componentType,
    componentPosition: payload.componentPosition ?? '',
    priority: payload.priority,
    description: payload.description,
    recommendedAction: payload.recommendedAction ?? '',
    inspectionId,
    status,
    dismissReason: null,
    needsReview: false,
    prioritySince: createdAt,
    createdBy: edit.author.userId,
    createdByName: edit.author.userName,
    createdAt,
  };
  edit.create('deficiency', deficiency);
  restorePlace(edit, deficiency);
  // A device may have dropped an old inspection from its copy, and must still show the finding.
  if (inspectionId && (edit.context.server || edit.data.inspections.has(inspectionId))) {
    const { bayId } = deficiency;
    raiseCheck(edit, { inspectionId, bayId, result: 'deficient', checkedAt: createdAt });
  }
}

function editDeficiency(edit: Edit, finding: Finding, payload: Payload<'deficiency'>): void {
  const { history } = finding;
  // On a device, a pull can bring an operation's effect before its own reply has come.
  const isReplayedCreation = !edit.context.server && payload.createdAt !== undefined;
  if (isReplayedCreation || history.some(({ id }) => id === edit.operation.id)) return;

  const entry = readRequest(edit, finding, payload);
  const editedNames = EDITABLE.filter((field) => field in payload);
  const fields: Partial<DeficiencyFields> = Object.fromEntries(
    editedNames.map((field) => [field, payload[field]]),
  );
  if (entry.askedPriority) fields.priority = entry.askedPriority;
  const before = copyDeficiency(finding);
  const after = edit.merge('deficiency', before, fields);
  if (after.locationId && !isInBay(after.locationId, after.bayId)) after.locationId = null;
  if (after.priority !== before.priority) after.prioritySince = edit.author.at;
  if (entry.askedStatus) settleStatus(edit, after, [...history, entry]);
  after.needsReview = !isLiveHigh(after) && hasUnansweredAlarm([...history, entry]);

  for (const field of TRACKED) {
    if (after[field] !== before[field]) entry.changes[field] = [before[field], after[field]];
  }
  edit.write('deficiency', after);
  edit.changes.push({ entity: 'history', record: entry });
  restorePlace(edit, after);
}

/** Gives the deficiency the prevailing status with its reason, and lists who disagreed. */
function settleStatus(edit: Edit, deficiency: Deficiency, history: HistoryEntry[]): void {
  const [winner, ...others] = standingRequests(history) as [StatusRequest, ...StatusRequest[]];
  const isOverturned = winner.askedStatus !== deficiency.status;
  const losers = others.filter(
    ({ id, askedStatus }) =>
      askedStatus !== winner.askedStatus &&
      (id === edit.operation.id || (isOverturned && askedStatus === deficiency.status)),
  );
  for (const loser of losers) {
    edit.report({
      entity: 'deficiency',
      entityId: deficiency.id,
      field: 'status',
      kept: sideOfRequest(winner),
      lost: sideOfRequest(loser),
      restoredFor: null,
    });
  }
  deficiency.status = winner.askedStatus;
  deficiency.dismissReason = winner.askedStatus === 'dismissed' ? winner.reason : null;
}

function sideOfRequest(request: StatusRequest): ConflictSide {
  const { askedStatus, userId, userName, updatedAt, id } = request;
  return { value: askedStatus, userId, userName, at: updatedAt, operationId: id };
}
