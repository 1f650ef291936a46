import { stampKey } from '@shared/rules/apply/stamps';
import { isPartyTo } from '@shared/rules/conflicts';
import type { ValidOperation } from '@shared/schema/operations';
import type { Change } from '@shared/schema/records';
import type { PushResult } from '@shared/schema/sync';

import { isAnyOf } from '../../db/bulk';
import { inTransaction, type Database, type Queries } from '../../db/connection';
import { isUniqueViolation } from '../../db/errors';
import { asChanges, ENTITIES, readRecords, TABLES } from '../../db/records';
import { Batch, type Sender } from './batch';
import { identityOf } from './commit';
import { isAnyCheckOf } from './load';
import { parseStep } from './steps';

const MAX_ATTEMPTS = 5;

export interface Push extends Sender {
  /** As they were sent. Each is checked alone, so that a bad one never fails the rest. */
  operations: readonly unknown[];
  /** Whether results carry their record, as it is once the whole batch is applied. */
  withRecords: boolean;
}

export async function push(db: Database, request: Push): Promise<PushResult[]> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await inTransaction(db, (transaction) => applyBatch(transaction, request));
    } catch (error) {
      // A push to another site took one of the ids first. The next attempt finds it taken.
      const lostRace = error instanceof Error && isUniqueViolation(error);
      if (!lostRace || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

async function applyBatch(db: Queries, request: Push): Promise<PushResult[]> {
  const { operations, withRecords, ...sender } = request;
  const steps = operations.map(parseStep);
  const batch = await Batch.open(db, sender, steps);
  const results = steps.map((step) => batch.settle(step));
  await batch.write();
  if (!withRecords) return results;

  const targets = await readTargets(
    db,
    steps.flatMap(({ valid }) => valid ?? []),
  );
  const visible = targets.filter(
    ({ entity, record }) =>
      batch.isOpen(record.siteId) && (entity !== 'conflict' || isPartyTo(record, sender.actor.id)),
  );
  const records = new Map(visible.map((change) => [identityOf(change), change.record]));
  return results.map((result, at) => {
    const operation = result.result === 'rejected' ? undefined : steps[at]?.valid;
    return operation ? { ...result, record: records.get(targetOf(operation)) } : result;
  });
}

function targetOf({ entity, entityId, payload }: ValidOperation): string {
  return entity === 'bayCheck'
    ? `${payload.inspectionId}${payload.bayId}`
    : stampKey(entity, entityId);
}

async function readTargets(db: Queries, operations: readonly ValidOperation[]): Promise<Change[]> {
  const byId = ENTITIES.map((entity) => {
    const ids = operations.filter((one) => one.entity === entity).map(({ entityId }) => entityId);
    return [entity, isAnyOf(TABLES[entity].id, ids)];
  });
  const checks = operations.flatMap(({ entity, payload }) =>
    entity === 'bayCheck' ? payload : [],
  );
  const selection = { ...Object.fromEntries(byId), bayCheck: isAnyCheckOf(checks) };
  return asChanges(await readRecords(db, selection));
}
