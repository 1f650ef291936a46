import { afterAll, expect, it } from 'vitest';

import { removal } from '../support/intents';
import { startTestServer } from '../support/testServer';
import { JPEG, MINUTE, warehouseOn } from './warehouse';

const server = await startTestServer();
afterAll(() => server.stop());

async function offlineInspector() {
  const warehouse = await warehouseOn(server);
  const device = await warehouse.tabletOf(warehouse.inspector);
  await device.setNetwork(false);
  const about = { siteId: warehouse.siteId, kind: 'finding' };
  const shoot = () => device.workspace.photos.add(device.tablet.shoot(JPEG), about, 'standard');
  return { ...warehouse, device, shoot };
}

it('uploads after the cache is emptied, and a second device holds the thumbnails offline', async () => {
  const { device, record, tabletOf, manager, siteId } = await offlineInspector();
  const second = await tabletOf(manager);
  const id = await record(device, { photos: 2 });
  device.tablet.cache.clear();
  await device.relaunch();
  await device.setNetwork(true);
  await second.sync();
  await second.setNetwork(false);
  const { photos } = second.finding(siteId, id);
  const shown = await Promise.all(photos.map((p) => second.workspace.photos.show(p, 'thumb')));
  expect(shown.map(Boolean)).toEqual([true, true]);
});

it('drains when a photo is removed before it was sent', async () => {
  const { device, record, siteId, storedFinding } = await offlineInspector();
  const id = await record(device, { photos: 2 });
  const [removed, kept] = device.finding(siteId, id).photos;
  await device.save(siteId, removal('photo', removed.id, { deficiencyId: id }, 0));
  await device.setNetwork(true);
  expect(device.queue()).toEqual([]);
  expect((await storedFinding(id)).photos).toMatchObject([{ remoteKey: kept.id }]);
});

it('fails only the photo whose file has vanished, which can then be discarded', async () => {
  const { device, record, siteId, storedFinding } = await offlineInspector();
  const id = await record(device, { photos: 2 });
  const [lost, kept] = device.finding(siteId, id).photos;
  for (const path of device.tablet.files.keys()) {
    if (path.includes(lost.id)) device.tablet.files.delete(path);
  }
  await device.setNetwork(true);
  expect(device.queue()).toEqual(['rejected: photo_lost']);
  await device.workspace.work.discard(device.state.queue[0].operation.id);
  await device.atRest();
  expect(device.queue()).toEqual([]);
  expect((await storedFinding(id)).photos).toMatchObject([{ remoteKey: kept.id }]);
});

it("brings back a killed app's draft with its photo, queues nothing and sweeps the stray", async () => {
  const { device, shoot, siteId } = await offlineInspector();
  const draft = { values: { description: 'Half typed' }, photos: [await shoot()] };
  await device.workspace.work.setDraft('bay', draft);
  await shoot();
  await device.relaunch();
  expect(device.state).toMatchObject({ drafts: { bay: draft }, queue: [] });
  await device.workspace.copies.open(siteId);
  await device.setNetwork(true);
  await device.wait(MINUTE);
  const areDrafted = () =>
    [...device.tablet.files.keys()].map((path) => path.includes(draft.photos[0].id));
  await expect.poll(areDrafted).toEqual([true, true]);
});

it('leaves no file of a discarded draft', async () => {
  const { device, shoot } = await offlineInspector();
  await device.workspace.work.setDraft('bay', { values: {}, photos: [await shoot()] });
  await device.workspace.work.setDraft('bay', null);
  expect([device.tablet.files.size, device.tablet.cache.size]).toEqual([0, 0]);
});

it('never evicts an unsent photo, and shrinks one to its thumbnail long after it was sent', async () => {
  const { device, record, siteId } = await offlineInspector();
  const restartAMonthLater = async () => {
    device.tablet.clockErrorMs += 30 * 24 * 60 * MINUTE;
    await device.relaunch();
    await device.workspace.copies.open(siteId);
    await device.workspace.photos.sweep(siteId);
    return [...device.tablet.files.keys()].map((path) => path.split('.').at(-2));
  };
  await record(device, { photos: 1 });
  expect(await restartAMonthLater()).toEqual(['full', 'thumb']);
  await device.setNetwork(true);
  await device.setNetwork(false);
  expect(await restartAMonthLater()).toEqual(['thumb']);
});
