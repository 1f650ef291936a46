import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeServiceWorker } from '../../scripts/serviceWorker';
import { test as base, expect } from './support';
import { startProductionServer } from './support/productionServer';

const test = base.extend({
  server: [
    async ({ sso }, provide) => {
      const webDir = await mkdtemp(join(tmpdir(), 'rackwalk-web-'));
      await cp('dist/web', webDir, { recursive: true });
      const server = await startProductionServer({ sso, webDir });
      async function release(name: string) {
        await appendFile(join(webDir, 'index.html'), `<template id="${name}"></template>`);
        await writeServiceWorker(webDir);
      }
      await provide({ ...server, release });
      await server.stop();
      await rm(webDir, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test('an update reaches an open copy and keeps its unsent work', async ({
  org,
  device,
  server,
}) => {
  const tablet = await device(org.admin);
  const { page, context } = tablet;
  await expect(page.getByText('No warehouses yet')).toBeVisible();
  await tablet.goOffline();
  await page.getByRole('button', { name: 'New site' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Unsent Hall');
  await page.getByRole('textbox', { name: 'Width' }).fill('40');
  await page.getByRole('textbox', { name: 'Depth' }).fill('20');
  await page.getByRole('button', { name: /^(Create|Save)/ }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  await page.goto('/app/sites');
  await expect(page.getByText('Unsent Hall')).toBeVisible();

  await server.release('second-version');
  await context.route('**/sync/push', (route) => route.abort());
  await tablet.goOnline();
  await expect(page.getByText('A new version of Rackwalk is ready')).toBeVisible();
  await expect(page.locator('#second-version')).not.toBeAttached();
  await page.getByRole('button', { name: 'Update now' }).click();
  await expect(page.locator('#second-version')).toBeAttached();
  await expect(page.getByText('Unsent Hall')).toBeVisible();

  const sitesOnServer = async () => (await org.api.get('/sites')).body.sites;
  expect(await sitesOnServer()).toEqual([]);
  await context.unrouteAll();
  await page.reload();
  await expect.poll(sitesOnServer).toMatchObject([{ name: 'Unsent Hall' }]);
});
