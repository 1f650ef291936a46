import { afterAll, describe, expect, it } from 'vitest';

import { withDependents } from '@/sync/queueView';
import { bayIdOf } from '@shared/rules/ids';
import { summarizeSite } from '@shared/rules/summary';

import { change, newDeficiency, newRow, newSite, removal } from '../support/intents';
import { startTestServer } from '../support/testServer';
import { JPEG, MINUTE, noAnswer, SECOND, warehouseOn } from './warehouse';

const YEAR = 365 * 24 * 60 * MINUTE;

const server = await startTestServer();
afterAll(() => server.stop());

it('lands everything once and in order when a reply is lost and the token then expires', async () => {
  const { tabletOf, inspector, record, edit, storedFinding } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  await device.setNetwork(false);
  const id = await record(device, { photos: 1 });
  await edit(device, id, { description: 'Second' });
  const recover = device.intercept(({ pass }) => pass().then(noAnswer));
  await device.setNetwork(true);
  server.advanceClock(60 * MINUTE);
  recover();
  await edit(device, id, { description: 'Third' });
  await device.atRest();
  const { version, history, photos } = await storedFinding(id);
  expect(history.map(({ changes }) => changes.description[1])).toEqual(['Second', 'Third']);
  expect([version, photos.length, device.queue()]).toEqual([3, 1, []]);
});

it('keeps showing an accepted change until a pull has stored it', async () => {
  const { tabletOf, inspector, record, isBlocked } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  device.intercept(({ path, pass }) => (path === '/sync/pull' ? noAnswer() : pass()));
  await record(device, { priority: 'high' });
  await device.atRest();
  expect([device.queue(), isBlocked(device)]).toEqual([[], true]);
  await device.setNetwork(false);
  await device.relaunch();
  expect(isBlocked(device)).toBe(true);
});

it('gets 2,000 operations through a proxy with a small body limit', async () => {
  const { tabletOf, inspector, record, stored } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  await device.setNetwork(false);
  for (let count = 0; count < 2000; count += 1) await record(device);
  device.intercept(({ init, pass }) =>
    init.body?.length > 64_000 ? new Response('<h1>Too large</h1>', { status: 413 }) : pass(),
  );
  await device.setNetwork(true);
  expect(device.queue()).toEqual([]);
  expect(summarizeSite(await stored()).openCounts.medium).toBe(2000);
});

it('uploads pending work after the copy is downloaded again and then removed', async () => {
  const { tabletOf, inspector, record, siteId, storedFinding } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  const recover = device.intercept(({ path, pass }) =>
    path === '/sync/push' ? noAnswer() : pass(),
  );
  const id = await record(device, { photos: 2 });
  const { copies } = device.workspace;
  await copies.remove(siteId);
  await copies.open(siteId);
  expect(device.finding(siteId, id).photos).toHaveLength(2);
  await copies.remove(siteId);
  recover();
  await device.sync();
  expect((await storedFinding(id)).photos.filter((photo) => photo.remoteKey)).toHaveLength(2);
  expect(device.state).toMatchObject({ queue: [], sites: [{ copy: null }] });
  expect(device.tablet.files.size).toBe(0);
});

it('counts a site made offline as downloaded, before and after it is sent', async () => {
  const { tabletOf, admin } = await warehouseOn(server);
  const device = await tabletOf(admin);
  await device.setNetwork(false);
  const site = newSite({ name: 'Annex' });
  await device.save(site.entityId, site, newRow(site.entityId));
  await device.relaunch();
  const entry = () => device.state.sites.find(({ card }) => card.name === 'Annex');
  expect(entry().copy).toEqual({ syncedAt: null });
  await device.setNetwork(true);
  expect(entry()).toMatchObject({ card: { version: 1 }, copy: { syncedAt: expect.any(Number) } });
  await device.save(site.entityId, removal('site', site.entityId));
  await device.atRest();
  expect([entry(), device.queue()]).toEqual([undefined, []]);
});

describe('two devices', () => {
  async function bothOffline() {
    const warehouse = await warehouseOn(server);
    const first = await warehouse.tabletOf(warehouse.inspector);
    const id = await warehouse.record(first);
    await first.atRest();
    const second = await warehouse.tabletOf(warehouse.manager);
    for (const device of [first, second]) await device.setNetwork(false);
    async function reconnect(...devices) {
      for (const device of devices) await device.setNetwork(true);
      await devices[0].sync();
    }
    return { ...warehouse, first, second, id, reconnect };
  }

  it('both see a conflict until each has cleared it', async () => {
    const { first, second, id, siteId, edit, reconnect } = await bothOffline();
    const proof = await first.photograph(siteId, id, JPEG, 'repair');
    await first.save(siteId, proof, change('deficiency', id, { status: 'repaired' }));
    await edit(second, id, { status: 'dismissed', dismissReason: 'Paint only' });
    await reconnect(second, first);
    expect(second.finding(siteId, id).status).toBe('repaired');
    await first.save(siteId, removal('conflict', first.state.conflicts[0].conflict.id));
    await first.atRest();
    await second.relaunch();
    await second.atRest();
    expect(first.state.conflicts).toEqual([]);
    expect(second.state.conflicts).toMatchObject([
      { conflict: { lost: { value: 'dismissed' } }, subject: { code: 'A-02-2' } },
    ]);
  });

  it.each([YEAR, -YEAR])(
    'give the truly later edit when a clock is off by %i ms',
    async (error) => {
      const { first, second, id, siteId, edit, reconnect } = await bothOffline();
      first.tablet.clockErrorMs = error;
      second.tablet.clockErrorMs = -error;
      await edit(first, id, { description: 'Earlier' });
      for (const device of [first, second]) await device.wait(5 * MINUTE);
      await edit(second, id, { description: 'Later' });
      await reconnect(second, first);
      expect([first, second].map((d) => d.finding(siteId, id).description)).toEqual([
        'Later',
        'Later',
      ]);
    },
  );

  it('keep a bay blocked when a form that was opened before its High is saved as Dismissed', async () => {
    const { first, second, id, edit, reconnect, isBlocked } = await bothOffline();
    await edit(first, id, { priority: 'high' });
    await reconnect(second, first);
    await second.setNetwork(false);
    await edit(second, id, { status: 'dismissed', dismissReason: 'Paint only' }, 1);
    expect(isBlocked(second)).toBe(true);
  });
});

it('holds back only what depends on a rejected item, and discards the same', async () => {
  const { tabletOf, admin, siteId, record, storedFinding } = await warehouseOn(server);
  const device = await tabletOf(admin);
  await device.setNetwork(false);
  const row = newRow(siteId, { code: 'B' });
  const onRow = newDeficiency(siteId, bayIdOf(row.entityId, 1));
  await device.save(siteId, row, onRow, await device.photograph(siteId, onRow.entityId, JPEG));
  const elsewhere = await record(device);
  await admin.post('/sync/push', [newRow(siteId, { code: 'b' })]);
  await device.setNetwork(true);
  await device.wait(10 * SECOND);
  expect(device.state.queue.map(({ state }) => state)).toEqual(['rejected', 'held', 'held']);
  expect(await storedFinding(elsewhere)).toBeDefined();
  const rejectedId = device.state.queue[0].operation.id;
  expect(withDependents(device.state.queue, rejectedId)).toHaveLength(3);
  await device.workspace.work.discard(rejectedId);
  await device.relaunch();
  expect([device.queue(), device.tablet.files.size]).toEqual([[], 0]);
  await device.atRest();
});

it('tells an admin that a finding brought back the site that they deleted', async () => {
  const { tabletOf, admin, inspector, record, siteId } = await warehouseOn(server);
  const [desk, aisle] = [await tabletOf(admin), await tabletOf(inspector)];
  await aisle.setNetwork(false);
  const id = await record(aisle, { priority: 'high' });
  await desk.save(siteId, removal('site', siteId));
  await desk.sync();
  expect(desk.state.sites).toEqual([]);

  await aisle.setNetwork(true);
  await desk.sync();
  expect(desk.state.conflicts).toMatchObject([{ conflict: { entity: 'site', restoredFor: id } }]);

  await desk.workspace.copies.remove(siteId);
  await desk.sync();
  expect(desk.state.sites).toMatchObject([{ copy: null }]);
});
