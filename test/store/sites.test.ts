import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { openSite, preloadLastOpenedSite, removeCopy } from '@/store/sites';

import { warehouseInMemory } from '../sync/warehouse';

it('preloads the last opened site after a restart', async () => {
  const { device, siteId } = await warehouseInMemory();
  await device.dispatch(openSite(siteId));
  await device.relaunch();
  expect(device.state.siteData[siteId]).toBeUndefined();

  await device.dispatch(preloadLastOpenedSite());

  expect(device.state.siteData[siteId].site.id).toBe(siteId);
});

it('does not download the last opened site again after its copy was removed', async () => {
  const { device, siteId } = await warehouseInMemory();
  await device.dispatch(openSite(siteId));
  await device.dispatch(removeCopy(siteId));

  await device.dispatch(preloadLastOpenedSite());

  expect(device.state.siteData[siteId]).toBeUndefined();
});

it('opens a site although storage is too full to remember it', async () => {
  const { device, siteId } = await warehouseInMemory();
  await device.relaunch();
  device.tablet.beforeAccess = (kind) => {
    if (kind === 'write') throw new Error('QuotaExceededError');
  };

  await device.dispatch(openSite(siteId));

  expect(device.state.siteData[siteId].site.id).toBe(siteId);
});

it('does not preload once the user has asked for another site', async () => {
  const { device, siteId } = await warehouseInMemory();
  await device.dispatch(openSite(siteId));
  await device.relaunch();
  await device.workspace.copies.open(randomUUID()).catch(() => {});

  await device.dispatch(preloadLastOpenedSite());

  expect(device.state.siteData[siteId]).toBeUndefined();
});
