import { afterAll, expect, it } from 'vitest';

import { inspectionCounts } from '@shared/rules/assessment';
import { mergePastInspections } from '@shared/rules/inspectionHistory';
import {
  INSPECTION_HISTORY_PAGE_SIZE,
  inspectionHistorySchema,
} from '@shared/schema/inspectionHistory';

import { change, newCheck, newInspection } from '../support/intents';
import { createWarehouse, download, pushAll } from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function getCompletionFields(dayOfMonth) {
  const completedAt = new Date(Date.UTC(2025, 2, dayOfMonth)).toISOString();
  return { state: 'completed', skippedReason: 'Aisle closed', completedAt };
}

/** Latest first. */
function createCompletedInspections(siteId, count) {
  return Array.from({ length: count }, (_, index) =>
    newInspection(siteId, getCompletionFields(28 - index)),
  );
}

async function getHistory(user, siteId, query = '') {
  const response = await user.get(`/sites/${siteId}/inspections${query}`);
  return inspectionHistorySchema.parse(response.body);
}

it('pages through the completed inspections, latest first', async () => {
  const { manager, siteId } = await createWarehouse(server);
  const completed = createCompletedInspections(siteId, INSPECTION_HISTORY_PAGE_SIZE + 2);
  await pushAll(manager, completed);

  const firstPage = await getHistory(manager, siteId);
  const lastId = firstPage.items.at(-1).inspection.id;
  const secondPage = await getHistory(manager, siteId, `?before=${lastId}`);

  const ids = [...firstPage.items, ...secondPage.items].map(({ inspection }) => inspection.id);
  expect(ids).toEqual(completed.map(({ entityId }) => entityId));
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

it('leaves out drafts', async () => {
  const { manager, siteId } = await createWarehouse(server);
  await pushAll(manager, [newInspection(siteId)]);

  expect(await getHistory(manager, siteId)).toEqual({ items: [], hasMore: false });
});

it('refuses a `before` from another site', async () => {
  const own = await createWarehouse(server);
  const other = await createWarehouse(server);
  const [inspection] = createCompletedInspections(other.siteId, 1);
  await pushAll(other.manager, [inspection]);

  const response = await own.manager.get(
    `/sites/${own.siteId}/inspections?before=${inspection.entityId}`,
  );

  expect(response.status).toBe(404);
});

it('returns the bay checks of an inspection that the offline copy leaves out', async () => {
  const { manager, siteId, bay } = await createWarehouse(server);
  const oldest = newInspection(siteId);
  await pushAll(manager, [
    oldest,
    newCheck(oldest.entityId, bay(1)),
    newCheck(oldest.entityId, bay(2)),
    change('inspection', oldest.entityId, getCompletionFields(1)),
    ...createCompletedInspections(siteId, 3),
  ]);
  const { data } = await download(manager, siteId);
  expect(data.inspections.has(oldest.entityId)).toBe(false);

  const merged = mergePastInspections(data, (await getHistory(manager, siteId)).items);

  expect(inspectionCounts(merged, merged.inspections.get(oldest.entityId)).ok).toBe(2);
});
