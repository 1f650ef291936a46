import { afterAll, expect, it } from 'vitest';

import { editUser, inviteUser } from '@/store/users';

import { newSite } from '../support/intents';
import { startTestServer, uniqueEmail } from '../support/testServer';
import { noAnswer, warehouseOn } from '../sync/warehouse';

const server = await startTestServer();
afterAll(() => server.stop());

it.each([
  ['an invitation', (user, siteIds) => inviteUser({ ...user, email: uniqueEmail('new'), siteIds })],
  ['an edit', (user, siteIds) => editUser(user, { ...user, siteIds })],
])('sends a new site ahead of %s that assigns it', async (_name, assigning) => {
  const { tabletOf, admin, inspector } = await warehouseOn(server);
  const device = await tabletOf(admin);
  const site = newSite();
  const recover = device.intercept(noAnswer);
  await device.save(site.entityId, site);
  await device.atRest();
  recover();

  const saved = await device.dispatch(assigning(inspector.user, [site.entityId]));
  expect(saved.siteIds).toEqual([site.entityId]);
});
