import type { Payload, ValidOperation, WritableEntity } from '../../schema/operations';
import type { Change } from '../../schema/records';
import { canSeeSite } from '../permissions';
import { Refusal } from '../refusals';
import { isAbsent } from '../siteData';
import type { SiteDraft } from '../siteDraft';
import { deleteBay, upsertBay, upsertLocation } from './bayAndLocation';
import { clearCheck, upsertCheck } from './bayCheck';
import { clearConflict } from './conflict';
import { upsertDeficiency } from './deficiency';
import { Edit, type ApplyContext } from './edit';
import { upsertInspection } from './inspection';
import { addPhoto, removePhoto } from './photo';
import { deleteRow, upsertRow } from './rackRow';
import { deleteSite, upsertSite } from './site';

export type { ApplyContext };

type Rule<E extends WritableEntity> = (edit: Edit, payload: Payload<E>) => void;

const RULES: { [E in WritableEntity]: Partial<Record<ValidOperation['op'], Rule<E>>> } = {
  site: { upsert: upsertSite, delete: deleteSite },
  rackRow: { upsert: upsertRow, delete: deleteRow },
  bay: { upsert: upsertBay, delete: deleteBay },
  palletLocation: { upsert: upsertLocation },
  inspection: { upsert: upsertInspection },
  bayCheck: { upsert: upsertCheck, delete: clearCheck },
  deficiency: { upsert: upsertDeficiency },
  photo: { upsert: addPhoto, delete: removePhoto },
  conflict: { delete: clearConflict },
};

export type Outcome =
  { result: 'applied' | 'conflict'; changes: Change[] } | { result: 'rejected'; refusal: Refusal };

/** The one way in which a site changes, on a device and on the server. A refusal changes nothing. */
export function applyOperation(
  draft: SiteDraft,
  operation: ValidOperation,
  context: ApplyContext,
): Outcome {
  try {
    const edit = runRule(operation.entity, draft, operation, context);
    for (const change of edit.changes) draft.put(change);
    for (const [key, stamps] of edit.newStamps) context.server?.stamps.set(key, stamps);
    return { result: edit.hasConflict ? 'conflict' : 'applied', changes: edit.changes };
  } catch (error) {
    if (error instanceof Refusal) return { result: 'rejected', refusal: error };
    throw error;
  }
}

function runRule<E extends WritableEntity>(
  entity: E,
  { data }: SiteDraft,
  operation: ValidOperation,
  context: ApplyContext,
): Edit {
  const isAllowed = isAbsent(data) ? entity === 'site' : canSeeSite(context.actor, data.site);
  if (!isAllowed) throw new Refusal('site_forbidden');
  const rule = RULES[entity][operation.op];
  if (!rule) throw new Refusal('invalid', `${entity} does not take ${operation.op}`);

  const { siteId, updatedAt, ...payload } = operation.payload;
  const namedSiteId = entity === 'site' ? operation.entityId : (siteId ?? data.site.id);
  if (namedSiteId !== data.site.id) throw new Refusal('not_found');

  const edit = new Edit(data, operation, context, updatedAt);
  rule(edit, payload as Payload<E>);
  return edit;
}
