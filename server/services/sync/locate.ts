/** Finds the site of each operation. A record never changes its site, so this needs no lock. */
import { sql } from 'drizzle-orm';

import { stampKey } from '@shared/rules/apply/stamps';
import { checkIdOf, rowKeyOf } from '@shared/rules/ids';
import { Refusal } from '@shared/rules/refusals';
import type { ValidOperation } from '@shared/schema/operations';
import type { Entity } from '@shared/schema/records';

import { isAnyOf } from '../../db/bulk';
import type { Queries } from '../../db/connection';
import { siteColumn, TABLES } from '../../db/records';
import type { Step } from './steps';

/** A row goes by its key, which its bays and locations share. */
type Reference = [entity: Entity, key: string];

/** Where a record belongs, for good. */
interface Home {
  siteId: string;
  parentIds?: Record<string, string | undefined> | null;
}

const PARENT_IDS: Partial<Record<Entity, string>> = {
  photo: `json_build_object('deficiencyId', deficiency_id)`,
  bayCheck: `json_build_object('inspectionId', inspection_id, 'bayId', bay_id)`,
};

/** Gives each valid step its site or a refusal, and returns the ids of those sites that exist. */
export async function locate(db: Queries, steps: readonly Step[]): Promise<Set<string>> {
  const homes = await readHomes(
    db,
    steps.flatMap(({ valid }) => (valid ? [ownReference(valid), parentReference(valid)] : [])),
  );
  const storedSiteIds = new Set([...homes.values()].map(({ siteId }) => siteId));
  for (const step of steps) {
    if (step.valid) Object.assign(step, findHome(step.valid, homes));
  }
  return storedSiteIds;
}

function findHome(operation: ValidOperation, homes: Map<string, Home>): Partial<Step> {
  const own = ownReference(operation);
  const parent = parentReference(operation);
  const home = own && homes.get(stampKey(...own));
  const named =
    parent?.[0] === 'site' ? parent[1] : parent && homes.get(stampKey(...parent))?.siteId;
  const isPlace = operation.entity === 'bay' || operation.entity === 'palletLocation';
  const creates = operation.op === 'upsert' && operation.baseVersion === 0 && !isPlace;

  if (!home) {
    if (!named) return { refusal: new Refusal('not_found') };
    if (own && creates)
      homes.set(stampKey(...own), { siteId: named, parentIds: parentIdsOf(operation) });
    return { siteId: named };
  }

  const given = parentIdsOf(operation);
  const hasOtherParent = Object.entries(home.parentIds ?? {}).some(
    ([field, id]) => (given?.[field] ?? id) !== id,
  );
  if (hasOtherParent || (creates && named && named !== home.siteId)) {
    return { refusal: new Refusal('id_taken') };
  }
  Object.assign(operation.payload, home.parentIds);
  return { siteId: home.siteId, hasRecord: true };
}

function parentIdsOf({ entity, payload }: ValidOperation): Home['parentIds'] {
  if (entity === 'photo') return { deficiencyId: payload.deficiencyId };
  if (entity === 'bayCheck') return { inspectionId: payload.inspectionId, bayId: payload.bayId };
  return undefined;
}

function ownReference({ entity, entityId, payload }: ValidOperation): Reference | undefined {
  switch (entity) {
    case 'rackRow':
    case 'bay':
    case 'palletLocation':
      return ['rackRow', rowKeyOf(entityId)];
    case 'bayCheck': {
      // A derived id says no more than its parents do, and nobody else's use of it may block it.
      const { inspectionId, bayId } = payload;
      const isDerived = inspectionId && bayId && entityId === checkIdOf(inspectionId, bayId);
      return isDerived ? undefined : [entity, entityId];
    }
    default:
      return [entity, entityId];
  }
}

/** One parent is enough here: the rules refuse any other that is not in the same site. */
function parentReference({ entity, entityId, payload }: ValidOperation): Reference | undefined {
  if (entity === 'site') return ['site', entityId];
  if (payload.siteId) return ['site', payload.siteId];
  if ('bayId' in payload && payload.bayId) return ['rackRow', rowKeyOf(payload.bayId)];
  if (entity === 'photo' && payload.deficiencyId) return ['deficiency', payload.deficiencyId];
  return undefined;
}

async function readHomes(
  db: Queries,
  references: readonly (Reference | undefined)[],
): Promise<Map<string, Home>> {
  const keysByEntity = new Map<Entity, Set<string>>();
  for (const reference of references) {
    if (!reference) continue;
    const [entity, key] = reference;
    keysByEntity.set(entity, (keysByEntity.get(entity) ?? new Set<string>()).add(key));
  }
  const lookups = [...keysByEntity].map(([entity, keys]) => {
    const column = entity === 'rackRow' ? TABLES.rackRow.rowKey : TABLES[entity].id;
    return sql`
      select ${entity} as entity, ${column}::text as key, ${siteColumn(entity)} as "siteId",
        ${sql.raw(PARENT_IDS[entity] ?? 'null::json')} as "parentIds"
      from ${TABLES[entity]} where ${isAnyOf(column, keys)}`;
  });
  if (lookups.length === 0) return new Map();
  const { rows } = await db.execute<Pick<Home, keyof Home> & { entity: Entity; key: string }>(
    sql.join(lookups, sql` union all `),
  );
  return new Map(rows.map((home) => [stampKey(home.entity, home.key), home]));
}
