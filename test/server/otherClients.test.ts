/** The API as a program other than the app uses it: whole records, and no optional header. */
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { change, newDeficiency, newInspection, removal } from '../support/intents';
import {
  createWarehouse,
  download,
  photoForm,
  plainImage,
  pullPage,
  push,
  pushAll,
  verdicts,
} from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const at = '2026-03-02T09:00:00.000Z';

function whole(entity, record, baseVersion = 0) {
  const bookkeeping = { attempts: 0, lastError: null, createdAt: at };
  return { ...change(entity, record.id, record, baseVersion), ...bookkeeping };
}

it('takes whole records, and gives the same values back', async () => {
  const { inspector, siteId, bay, location } = await createWarehouse(server);
  const { cursor } = await download(inspector, siteId);
  const inspection = {
    id: randomUUID(),
    siteId,
    inspectorId: inspector.user.id,
    startedAt: at,
    completedAt: null,
    state: 'draft',
    skippedReason: null,
    updatedAt: at,
  };
  const inspectionId = inspection.id;
  const bayCheck = { id: randomUUID(), inspectionId, bayId: bay(1), result: 'ok', checkedAt: at };
  const deficiency = {
    ...newDeficiency(siteId, bay(2), { inspectionId, createdAt: at, updatedAt: at }).payload,
    id: randomUUID(),
    locationId: location(2),
    componentPosition: 'Level 1, left',
    recommendedAction: '',
    status: 'open',
    dismissReason: null,
    createdBy: inspector.user.id,
    version: 1,
  };
  const shot = { kind: 'finding', width: 640, height: 480, takenAt: at, remoteKey: null };
  const photo = { ...shot, id: randomUUID(), deficiencyId: deficiency.id };
  const sent = Object.entries({ inspection, bayCheck, deficiency, photo });
  await pushAll(
    inspector,
    sent.map(([entity, record]) => whole(entity, { ...record, localUri: 'file:///a.jpg' })),
  );

  const { changes } = await pullPage(inspector, cursor);
  for (const [entity, record] of sent) {
    expect(changes).toContainEqual({ entity, record: expect.objectContaining(record) });
  }
  const echoes = changes.map(({ entity, record }) => whole(entity, record, record.version));
  expect(await verdicts(inspector, echoes)).toEqual(changes.map(() => 'applied'));
  const form = photoForm(whole('photo', photo), await plainImage().toBuffer());
  const { remoteKey } = (await inspector.post('/photos', form)).body;
  expect((await inspector.get(`/photos/${remoteKey}`)).status).toBe(200);
});

it('keeps one check for a bay, whatever ids it is sent under', async () => {
  const { inspector, siteId, bay } = await createWarehouse(server);
  const inspection = newInspection(siteId);
  const check = (result) =>
    whole('bayCheck', {
      id: randomUUID(),
      inspectionId: inspection.entityId,
      bayId: bay(1),
      result,
    });
  const first = check('skipped');
  await pushAll(inspector, [inspection, first]);
  await pushAll(inspector, [check('deficient')]);

  const [{ record }] = await push(inspector, [
    change('bayCheck', first.entityId, { result: 'ok' }),
  ]);
  expect(record).toMatchObject({ id: first.entityId, result: 'deficient' });
});

it('applies a corrected operation that follows a malformed one', async () => {
  const { manager, siteId, bay, location } = await createWarehouse(server);
  const load = (declaredLoadKg) => change('palletLocation', location(1), { declaredLoadKg }, 0);
  const finding = newDeficiency(siteId, bay(1));
  const terse = change('deficiency', finding.entityId, { ...finding.payload, description: 'x' }, 0);

  const results = await verdicts(manager, [load(-5), load(500), terse, finding]);
  expect(results).toEqual(['invalid', 'applied', 'invalid', 'applied']);
});

it('holds no finding behind a refused write of a site that exists', async () => {
  const { inspector, siteId, bay } = await createWarehouse(server);
  const site = whole('site', { id: siteId, name: 'Mine', widthM: 10, depthM: 10 });

  const results = await verdicts(inspector, [site, newDeficiency(siteId, bay(1))]);
  expect(results).toEqual(['forbidden', 'applied']);
});

it.each([
  ['a null payload', (rowId) => removal('rackRow', rowId, null)],
  ['its deleted flag', (rowId) => change('rackRow', rowId, { deleted: true })],
])('deletes a row with %s, unless it has an unresolved finding', async (_name, deleting) => {
  const { admin, siteId, rowId, bay } = await createWarehouse(server);
  const finding = newDeficiency(siteId, bay(1));
  expect(await verdicts(admin, [finding, deleting(rowId)])).toEqual(['applied', 'has_unresolved']);

  const dismissal = { status: 'dismissed', dismissReason: 'Only paint' };
  await pushAll(admin, [change('deficiency', finding.entityId, dismissal)]);
  expect(await push(admin, [deleting(rowId)])).toMatchObject([{ record: { deleted: true } }]);
});

it("deletes only a row's last bay, and no bay with an unresolved finding", async () => {
  const { admin, manager, siteId, bay } = await createWarehouse(server);
  await pushAll(admin, [newDeficiency(siteId, bay(1)), newDeficiency(siteId, bay(3))]);
  expect(await verdicts(manager, [removal('bay', bay(4))])).toEqual(['forbidden']);

  const removals = [1, 2, 4, 3].map((index) => removal('bay', bay(index), {}, 0));
  const results = await verdicts(admin, removals);
  expect(results).toEqual(['has_unresolved', 'invalid', 'applied', 'has_unresolved']);
  const { data } = await download(admin, siteId);
  expect([...data.rows.values()]).toMatchObject([{ bayCount: 3 }]);
});

it('names the fields that a new record lacks', async () => {
  const { inspector, siteId, bay } = await createWarehouse(server);
  const finding = newDeficiency(siteId, bay(1));
  const photo = whole('photo', { id: randomUUID(), deficiencyId: finding.entityId });

  const [, { code, reason }] = await push(inspector, [finding, photo]);
  expect([code, reason]).toEqual(['invalid', expect.stringMatching(/^kind: .*width: .*height: /)]);
});
