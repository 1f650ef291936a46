import { afterAll, expect, it } from 'vitest';

import { hang } from '../support/testDevice';
import { startTestServer } from '../support/testServer';
import { MINUTE, noAnswer, SECOND, warehouseOn } from './warehouse';

const server = await startTestServer();
afterAll(() => server.stop());

async function threePending() {
  const warehouse = await warehouseOn(server);
  const device = await warehouse.tabletOf(warehouse.inspector);
  await device.setNetwork(false);
  const id = await warehouse.record(device, { photos: 2 });
  const receivedPhotos = async () =>
    (await warehouse.storedFinding(id))?.photos.filter(({ remoteKey }) => remoteKey).length;
  const editInspector = (fields) =>
    warehouse.admin.patch(`/users/${warehouse.inspector.user.id}`, fields);
  return { ...warehouse, device, id, receivedPhotos, editInspector };
}

it("neither shows nor sends one user's work for the next, and sends it when they return", async () => {
  const { device, manager, inspector, siteId, id, open, receivedPhotos } = await threePending();
  const recover = device.intercept(({ init }) => hang(init));
  device.tablet.setNetwork(true);
  const pullInFlight = device.workspace.copies.refresh(siteId).catch(({ code }) => code);
  await device.engine.signOut();
  expect(await pullInFlight).toBe('offline');
  recover();

  await open(device, manager);
  expect([device.queue(), device.finding(siteId, id)]).toEqual([[], undefined]);
  expect(await receivedPhotos()).toBeUndefined();

  await device.engine.signOut();
  expect(device.tablet.secrets.size).toBe(0);
  await open(device, await server.signIn(inspector.user));
  expect(await receivedPhotos()).toBe(2);
  expect(device.finding(siteId, id).createdBy).toBe(inspector.user.id);
});

it('refreshes once for requests refused together, and stays signed in when that reply is lost', async () => {
  const { tabletOf, inspector } = await warehouseOn(server);
  const device = await tabletOf(inspector);
  server.advanceClock(60 * MINUTE);
  const refused = [];
  let refreshes = 0;
  const recover = device.intercept(async ({ path, pass }) => {
    if (path !== '/auth/refresh') return refused[refused.push(pass()) - 1];
    refreshes += 1;
    await Promise.all(refused);
    return pass().then(noAnswer);
  });
  const { api } = device.workspace;
  await Promise.allSettled([api.me(), api.me(), api.listSites()]);
  expect(refreshes).toBe(1);
  recover();
  expect((await api.me()).user.id).toBe(inspector.user.id);
  await device.atRest();
});

it('waits, and signs nobody out, when the token cannot be read once', async () => {
  const { device, receivedPhotos } = await threePending();
  await device.relaunch();
  device.tablet.beforeAccess = (kind) => {
    if (kind !== 'secret') return;
    device.tablet.beforeAccess = () => {};
    throw new Error('The keychain is locked');
  };
  await device.setNetwork(true);
  expect([device.state.phase, device.queue()[0]]).toEqual(['signedIn', 'retrying: storage_failed']);
  await device.wait(5 * SECOND);
  expect(await receivedPhotos()).toBe(2);
});

it('keeps unsent work through a sign-in that has ended', async () => {
  const { device, inspector, open, editInspector, receivedPhotos } = await threePending();
  await editInspector({ disabled: true });
  await device.setNetwork(true);
  await expect.poll(() => device.state.problem?.code).toBe('unauthorized');
  expect(device.state.phase).toBe('signedOut');
  await editInspector({ disabled: false });
  await open(device, await server.signIn(inspector.user));
  expect(await receivedPhotos()).toBe(2);
});

it('drops the copy when access ends, and sends the failed work when it returns', async () => {
  const { device, siteId, editInspector, receivedPhotos } = await threePending();
  await editInspector({ siteIds: [] });
  await device.setNetwork(true);
  expect(device.queue()).toEqual(Array(3).fill('rejected: site_forbidden'));
  expect([device.state.sites, device.state.siteData]).toEqual([[], {}]);
  const keys = [...device.tablet.stores.values()].flatMap((store) => [...store.keys()]);
  expect(keys.filter((key) => key.startsWith('chunk:'))).toEqual([]);
  await editInspector({ siteIds: [siteId] });
  await device.wait(5 * MINUTE);
  expect([await receivedPhotos(), device.queue()]).toEqual([2, []]);
});

it('brings an old site, with all its records, to an inspector who is assigned later', async () => {
  const { device, org, admin, siteId, id } = await threePending();
  await device.setNetwork(true);
  await device.engine.signOut();
  const newcomer = await org.addUser('inspector');
  await device.signIn(newcomer);
  await device.atRest();
  expect(device.state.sites).toEqual([]);
  await admin.patch(`/users/${newcomer.user.id}`, { siteIds: [siteId] });
  await device.sync();
  expect(device.state.sites).toMatchObject([{ card: { openCounts: { medium: 1 } }, copy: null }]);
  await device.workspace.copies.open(siteId);
  expect(device.finding(siteId, id).photos).toHaveLength(2);
  await device.atRest();
});

it('blocks a bay again when its dismissal is refused, also after a restart', async () => {
  const { tabletOf, admin, manager, siteId, record, edit, isBlocked } = await warehouseOn(server);
  const device = await tabletOf(manager);
  await device.setNetwork(false);
  const id = await record(device, { priority: 'high' });
  await edit(device, id, { status: 'dismissed', dismissReason: 'Paint only' });
  expect(isBlocked(device)).toBe(false);
  await admin.patch(`/users/${manager.user.id}`, { role: 'inspector', siteIds: [siteId] });
  device.intercept(({ path, pass }) => (path === '/sync/push' ? pass() : noAnswer()));
  await device.setNetwork(true);
  await device.setNetwork(false);
  await device.relaunch();
  expect([device.queue().at(-1), isBlocked(device)]).toEqual(['rejected: forbidden', true]);
});

it('sends pending work to a server that says the subscription is inactive', async () => {
  const { device, org, receivedPhotos } = await threePending();
  await org.setSubscription('inactive');
  await device.setNetwork(true);
  expect([device.state.account.subscription, device.queue()]).toEqual(['inactive', []]);
  await org.setSubscription('active');
  expect(await receivedPhotos()).toBe(2);
  await device.sync();
  expect(device.state.account.subscription).toBe('active');
});
