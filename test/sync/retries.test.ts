import { expect, it, vi } from 'vitest';

import { change } from '../support/intents';
import { settableSubscription } from '../support/memoryBackend';
import { hang } from '../support/testDevice';
import { MINUTE, noAnswer, refusal, SECOND, warehouseInMemory } from './warehouse';

it('makes and counts no attempt without a network, and sends at once when it returns', async () => {
  const { device, record } = await warehouseInMemory();
  await device.setNetwork(false);
  const requests = vi.fn(({ pass }) => pass());
  device.intercept(requests);
  await record(device, { photos: 2 });
  await device.wait(180 * MINUTE);
  expect(requests).not.toHaveBeenCalled();
  expect(device.queue()).toEqual(['pending', 'pending', 'pending']);
  await device.setNetwork(true);
  expect(device.queue()).toEqual([]);
});

it('waits 5 s, 30 s, 2 min and then 10 min, and shows Failed after 10 attempts', async () => {
  const { device, record } = await warehouseInMemory();
  const recover = device.intercept(noAnswer);
  await record(device);
  await device.atRest();
  const waits = [];
  while (device.state.queue[0].state === 'retrying') {
    waits.push((device.state.queue[0].nextAt - device.tablet.clock.now()) / SECOND);
    await device.wait(waits.at(-1) * SECOND);
  }
  expect(waits).toEqual([5, 30, 120, 600, 600, 600, 600, 600, 600]);
  expect(device.state.queue).toMatchObject([{ state: 'failed', attempts: 10 }]);

  recover();
  await device.sync();
  expect(device.queue()).toEqual([]);
});

it('keeps backing off when only one route gets no answer', async () => {
  const { device, record } = await warehouseInMemory();
  const push = vi.fn(noAnswer);
  device.intercept(({ path, pass }) => (path === '/sync/push' ? push() : pass()));
  await record(device);
  await device.atRest();
  await device.wait(4 * MINUTE);
  expect(push).toHaveBeenCalledTimes(4);
});

it('does not use up attempts on the syncs that Saves start', async () => {
  const { device, record } = await warehouseInMemory();
  device.intercept(noAnswer);
  for (let count = 0; count < 12; count += 1) {
    await record(device);
    await device.atRest();
  }
  expect(device.state.queue[0]).toMatchObject({ state: 'retrying', attempts: 1 });
});

it('drains within 30 s when the server comes back without a connectivity event', async () => {
  const { device, record } = await warehouseInMemory();
  const recover = device.intercept(noAnswer);
  await record(device, { photos: 2 });
  await device.wait(120 * MINUTE);
  expect(device.queue()).toEqual(Array(3).fill('failed: unreachable'));
  recover();
  await device.wait(30 * SECOND);
  expect(device.queue()).toEqual([]);
});

it.each(['/sync/push', '/photos'])('retries 5 s after one 503 from %s', async (failing) => {
  const { device, record } = await warehouseInMemory();
  const recover = device.intercept(({ path, pass }) => {
    if (path !== failing) return pass();
    recover();
    return refusal(503, 'unavailable');
  });
  await record(device, { photos: 1 });
  await device.atRest();
  await device.wait(4 * SECOND);
  expect(device.queue()).toContain('retrying: unavailable');
  await device.wait(SECOND);
  expect(device.queue()).toEqual([]);
});

it('sends a Failed photo by itself once the server has room again', async () => {
  const { device, record } = await warehouseInMemory();
  const recover = device.intercept(({ path, pass }) =>
    path === '/photos' ? refusal(507, 'photo_storage_full') : pass(),
  );
  await record(device, { photos: 1 });
  await device.wait(120 * MINUTE);
  expect(device.queue()).toEqual(['failed: photo_storage_full']);
  recover();
  await device.wait(5 * MINUTE);
  expect(device.queue()).toEqual([]);
});

it.each([200, 302, 401, 403])("takes a Wi-Fi portal's %i for no answer", async (status) => {
  const { device, record, siteId } = await warehouseInMemory();
  const leavePortal = device.intercept(() => new Response('<html>Accept our terms', { status }));
  await record(device, { photos: 1 });
  await device.sync();
  expect(device.queue()).toEqual(Array(2).fill('retrying: unreachable'));
  expect(device.state).toMatchObject({ phase: 'signedIn', siteData: { [siteId]: {} } });
  leavePortal();
  await device.wait(10 * SECOND);
  expect(device.queue()).toEqual([]);
});

it('lets photos, findings and pulls pass an upload that hangs, which then times out', async () => {
  const { device, backend, record, siteId } = await warehouseInMemory();
  const release = device.intercept(({ path, init, pass }) => {
    if (path !== '/photos') return pass();
    release();
    return hang(init);
  });
  await record(device, { photos: 3 });
  backend.push('admin', change('site', siteId, { city: 'York' }));
  await record(device);
  await expect.poll(device.queue).toEqual(['sending']);
  await expect.poll(() => device.state.siteData[siteId].site.city).toBe('York');
  await device.tablet.clock.advance(2 * MINUTE);
  await device.wait(10 * SECOND);
  expect(device.queue()).toEqual([]);
});

it('uploads two photos at a time', async () => {
  const { device, record } = await warehouseInMemory();
  device.intercept(({ path, init, pass }) => (path === '/photos' ? hang(init) : pass()));
  await record(device, { photos: 4 });
  await expect.poll(device.queue).toEqual(['sending', 'sending', 'pending', 'pending']);
});

it('pulls every 5 minutes and on return to the foreground', async () => {
  const { device, backend, siteId } = await warehouseInMemory();
  const city = () => device.state.sites[0].card.city;
  backend.push('admin', change('site', siteId, { city: 'York' }));
  await device.wait(4 * MINUTE);
  expect(city()).toBe('Leeds');
  await device.wait(MINUTE);
  expect(city()).toBe('York');
  backend.push('admin', change('site', siteId, { city: 'Hull' }));
  device.tablet.comeToForeground();
  await device.atRest();
  expect(city()).toBe('Hull');
});

it('uploads pending work before an inactive subscription blocks, and remembers it offline', async () => {
  const subscription = settableSubscription();
  const { device, record } = await warehouseInMemory({ subscription });
  await device.setNetwork(false);
  await record(device, { photos: 2 });
  subscription.status = 'inactive';
  await device.relaunch();
  expect(device.state.account.subscription).toBe('active');

  const pendingWhileBlocked = new Set();
  device.engine.subscribe(({ account, queue }) => {
    if (account.subscription === 'inactive') pendingWhileBlocked.add(queue.length);
  });
  await device.setNetwork(true);
  expect([...pendingWhileBlocked]).toEqual([0]);
  await device.setNetwork(false);
  await device.relaunch();
  expect(device.state.account.subscription).toBe('inactive');
});
