/** Shows unsent operations over confirmed records, by the same rules that the server runs. */
import type { Queued, QueueStore, Unsent } from '@/storage/queueStore';
import { applyOperation, type Outcome } from '@shared/rules/apply';
import { validateOperation } from '@shared/rules/apply/validate';
import { isWorse } from '@shared/rules/blocking';
import { HeldBack, isCreation } from '@shared/rules/dependencies';
import type { Actor } from '@shared/rules/permissions';
import { Refusal } from '@shared/rules/refusals';
import { findFinding, type SiteData } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import type { Intent, Operation, Payload, ValidOperation } from '@shared/schema/operations';

import { subjectOf } from './subject';

const MAY_UNBLOCK = ['status', 'review', 'bayId', 'componentType', 'componentPosition'];

export interface Viewer {
  actor: Actor;
  deviceId: string;
}

type Dated = Pick<Unsent, 'operation' | 'savedAt'>;

function apply(draft: SiteDraft, { operation, savedAt }: Dated, viewer: Viewer): Outcome {
  // Holding a copy shows access; the account's list of sites may be older than the copy.
  const actor = { ...viewer.actor, siteIds: [draft.data.site.id] };
  const { deviceId } = viewer;
  return applyOperation(draft, operation, { actor, deviceId, now: savedAt, clockOffsetMs: 0 });
}

/** Refused work stays in sight only where it cannot make a rack look safer than it is. */
function isSafeToShow(data: SiteData, operation: Operation): boolean {
  if (isCreation(operation)) return true;
  const finding = operation.entity === 'deficiency' && findFinding(data, operation.entityId);
  if (!finding || MAY_UNBLOCK.some((field) => field in operation.payload)) return false;
  const { priority = finding.priority } = operation.payload as Payload<'deficiency'>;
  return !isWorse(finding.priority, priority);
}

export function withUnsentWork(confirmed: SiteData, queue: QueueStore, viewer: Viewer): SiteData {
  const entries = queue.entries.filter(({ siteId }) => siteId === confirmed.site.id);
  if (entries.length === 0) return confirmed;
  const draft = new SiteDraft(confirmed);
  const held = new HeldBack();
  for (const entry of entries) {
    if (isRefused(queue, entry) || held.holds(entry.operation)) {
      held.add(entry.operation);
      if (!isSafeToShow(draft.data, entry.operation)) continue;
    }
    apply(draft, entry, viewer);
  }
  return draft.data;
}

export function isRefused({ rejections }: QueueStore, { order }: Queued): boolean {
  const rejection = rejections.get(order);
  return rejection !== undefined && !rejection.ofFile;
}

export interface Moment {
  savedAt: number;
  newId(): string;
}

/** Throws a `Refusal` if the payload of `intent` is invalid. */
export function createOperation(siteId: string, intent: Intent, moment: Moment): ValidOperation {
  const { entity, entityId, op, baseVersion } = intent;
  const given = Object.entries(intent.payload).filter(([, value]) => value !== undefined);
  const updatedAt = new Date(moment.savedAt).toISOString();
  const payload = { updatedAt, ...Object.fromEntries(given), siteId };
  return validateOperation({ id: moment.newId(), entity, entityId, op, baseVersion, payload });
}

/** Tries a Save on what the user sees. Throws the `Refusal` of any part that the rules refuse. */
export function previewSave(
  visible: SiteData,
  intents: Intent[],
  viewer: Viewer,
  moment: Moment,
): { draft: SiteDraft; unsent: Unsent[] } {
  const draft = new SiteDraft(visible);
  const siteId = visible.site.id;
  const { savedAt } = moment;
  const unsent = intents.map((intent) => {
    const operation = createOperation(siteId, intent, moment);
    const outcome = apply(draft, { operation, savedAt }, viewer);
    if (outcome.result === 'rejected') throw outcome.refusal;
    if (isCreation(operation) && outcome.changes.length === 0) throw new Refusal('id_taken');
    return { operation, siteId, savedAt, subject: subjectOf(draft.data, operation) };
  });
  return { draft, unsent };
}
