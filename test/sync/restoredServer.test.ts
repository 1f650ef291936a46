import { Client } from 'pg';
import { afterAll, expect, it } from 'vitest';

import { bayIdOf } from '@shared/rules/ids';
import { checkResultOf } from '@shared/rules/inspections';
import { contentOf } from '@shared/rules/siteData';

import { databaseUrl, dropDatabase } from '../../dev/postgres';
import {
  change,
  newCheck,
  newDeficiency,
  newInspection,
  newRow,
  newSite,
} from '../support/intents';
import { startTestServer } from '../support/testServer';
import { JPEG, MINUTE, noAnswer, warehouseOn } from './warehouse';

const server = await startTestServer();
afterAll(() => server.stop());

async function copyDatabase(from, to) {
  await dropDatabase(to);
  const client = new Client(databaseUrl('postgres'));
  await client.connect();
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
    [from],
  );
  await client.query(`create database ${to} template ${from}`);
  await client.end();
}

async function backUp() {
  const { name } = server.database;
  await copyDatabase(name, `${name}_backup`);
  return async () => {
    await copyDatabase(`${name}_backup`, name);
    await dropDatabase(`${name}_backup`);
  };
}

it('sends again the findings, photos and raised priorities that the server lost', async () => {
  const { tabletOf, inspector, record, edit, siteId, storedFinding } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  const raised = await record(device);
  await device.atRest();
  const restore = await backUp();
  await edit(device, raised, { priority: 'high' });
  const lost = await record(device, { priority: 'high', photos: 2 });
  const repaired = await record(device);
  const proof = await device.photograph(siteId, repaired, JPEG, 'repair');
  await device.save(siteId, proof, change('deficiency', repaired, { status: 'repaired' }, 0));
  await device.atRest();
  await device.setNetwork(false);
  await edit(device, lost, { description: 'Edited while the server was away' });

  await restore();
  await device.setNetwork(true);
  expect(device.queue()).toEqual([]);
  expect(await storedFinding(lost)).toMatchObject({
    priority: 'high',
    description: 'Edited while the server was away',
    photos: [{ remoteKey: expect.any(String) }, { remoteKey: expect.any(String) }],
  });
  expect((await storedFinding(repaired)).status).toBe('repaired');
  expect((await storedFinding(raised)).priority).toBe('high');
  expect(device.finding(siteId, lost)).toEqual(await storedFinding(lost));
});

it('gets a finding back once from two devices that both hold it', async () => {
  const { tabletOf, inspector, manager, record, siteId, storedFinding } = await warehouseOn(server);
  const [author, other] = [await tabletOf(inspector), await tabletOf(manager)];
  const restore = await backUp();
  const id = await record(author, { photos: 1 });
  await author.atRest();
  await other.sync();

  await restore();
  for (const device of [other, author]) {
    await device.sync();
    expect([device.queue(), device.state.conflicts]).toEqual([[], []]);
    expect(device.finding(siteId, id)).toEqual(await storedFinding(id));
  }
  expect(await storedFinding(id)).toMatchObject({ version: 1, photos: [{ version: 2 }] });
});

it('sends again a finding that was accepted just before the server went back', async () => {
  const { tabletOf, inspector, record, storedFinding } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  const restore = await backUp();
  const recover = device.intercept(({ path, pass }) =>
    path === '/sync/pull' ? noAnswer() : pass(),
  );
  const id = await record(device, { photos: 1 });
  await device.atRest();
  await restore();
  recover();
  await device.wait(MINUTE);
  expect((await storedFinding(id)).photos).toMatchObject([{ remoteKey: expect.any(String) }]);
});

it("gets a whole site back from its admin's device", async () => {
  const { tabletOf, admin } = await warehouseOn(server);
  const device = await tabletOf(admin);
  const restore = await backUp();
  const site = newSite({ name: 'Annex' });
  const row = newRow(site.entityId);
  await device.save(
    site.entityId,
    site,
    row,
    newDeficiency(site.entityId, bayIdOf(row.entityId, 1)),
  );
  await device.atRest();

  await restore();
  await device.sync();
  const { sites } = (await admin.get('/sites')).body;
  expect(sites.find(({ name }) => name === 'Annex').openCounts.medium).toBe(1);
  expect(device.queue()).toEqual([]);
});

it('sends a raised priority again although the finding was edited after the restore', async () => {
  const { tabletOf, inspector, record, edit, isBlocked, storedFinding } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  const id = await record(device);
  await device.atRest();
  const restore = await backUp();
  await edit(device, id, { priority: 'high' });
  await device.atRest();
  await device.setNetwork(false);
  await edit(device, id, { description: 'Edited while the server was away' });

  await restore();
  await device.setNetwork(true);
  expect((await storedFinding(id)).priority).toBe('high');
  expect([isBlocked(device), device.queue()]).toEqual([true, []]);
});

it('does not raise again what someone has knowingly lowered since', async () => {
  const { tabletOf, inspector, manager, record, edit, storedFinding } = await warehouseOn(server);
  const [author, judge] = [await tabletOf(inspector), await tabletOf(manager)];
  const id = await record(author);
  await author.atRest();
  const restore = await backUp();
  await edit(author, id, { priority: 'high' });
  await author.atRest();
  await judge.sync();

  await restore();
  await judge.sync();
  await edit(judge, id, { priority: 'low' });
  await judge.atRest();
  await author.sync();
  expect(await storedFinding(id)).toMatchObject({ priority: 'low', needsReview: false });
});

it.each([
  ['manager', { status: 'open', needsReview: false }],
  ['inspector', { status: 'dismissed', needsReview: true }],
])("keeps the bay of a reopened High blocked, from the %s's device", async (role, expected) => {
  const warehouse = await warehouseOn(server);
  const { tabletOf, manager, record, edit, isBlocked, storedFinding } = warehouse;
  const [judge, device] = [await tabletOf(manager), await tabletOf(warehouse[role])];
  const id = await record(judge, { priority: 'high' });
  await edit(judge, id, { status: 'dismissed', dismissReason: 'Only paint' });
  await judge.atRest();
  const restore = await backUp();
  await edit(judge, id, { status: 'open', reopenReason: 'Cracked under the paint' });
  await judge.atRest();
  await device.sync();

  await restore();
  await device.sync();
  expect(await storedFinding(id)).toMatchObject(expected);
  expect([isBlocked(device), device.queue()]).toEqual([true, []]);
});

it('gets a draft assessment back, so that the findings recorded in it can follow', async () => {
  const { tabletOf, inspector, record, siteId, rowId, stored } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  const restore = await backUp();
  const assessment = newInspection(siteId);
  const inspectionId = assessment.entityId;
  await device.save(siteId, assessment, newCheck(inspectionId, bayIdOf(rowId, 1)));
  await record(device, { inspectionId, bay: 2 });
  await device.atRest();
  await device.setNetwork(false);
  await record(device, { inspectionId, bay: 3, priority: 'high' });

  await restore();
  await device.setNetwork(true);
  expect(device.queue()).toEqual([]);
  const row = contentOf(await stored(), rowId);
  expect([...row.findings.values()]).toMatchObject([{ inspectionId }, { inspectionId }]);
  const results = [1, 2, 3, 4].map((bay) => checkResultOf(row, inspectionId, bay));
  expect(results).toEqual(['ok', 'deficient', 'deficient', null]);
});

it("gets a completed assessment back from its inspector's device alone", async () => {
  const { tabletOf, inspector, manager, siteId, stored } = await warehouseOn(server);
  const [author, reader] = [await tabletOf(inspector), await tabletOf(manager)];
  const restore = await backUp();
  const ending = { state: 'completed', skippedReason: 'The aisle was closed' };
  await author.save(siteId, newInspection(siteId, ending));
  await author.atRest();
  await reader.sync();

  await restore();
  await reader.sync();
  await author.sync();
  const { inspections } = await stored();
  expect([...inspections.values()]).toMatchObject([{ ...ending, inspectorId: inspector.user.id }]);
  expect(author.queue()).toEqual([]);
});
