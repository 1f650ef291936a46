import sharp from 'sharp';

import { rowSafety } from '@shared/rules/blocking';
import { bayIdOf } from '@shared/rules/ids';
import { unpackSite } from '@shared/rules/packing';
import { contentOf, findFinding } from '@shared/rules/siteData';

import { fakeClock } from '../support/fakeClock';
import { change, newDeficiency, newRow, newSite } from '../support/intents';
import { memoryBackend } from '../support/memoryBackend';
import { testDevice } from '../support/testDevice';

export const JPEG = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'orange' },
})
  .jpeg()
  .toBuffer();

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

function plannedSite() {
  const site = newSite();
  const siteId = site.entityId;
  const row = newRow(siteId);
  const rowId = row.entityId;
  return {
    siteId,
    rowId,
    layout: [site, row],
    async record(device, { photos = 0, bay = 2, ...fields } = {}) {
      const finding = newDeficiency(siteId, bayIdOf(rowId, bay), fields);
      const shots = Array.from({ length: photos }, () =>
        device.photograph(siteId, finding.entityId, JPEG),
      );
      await device.save(siteId, finding, ...(await Promise.all(shots)));
      return finding.entityId;
    },
    edit: (device, id, payload, baseVersion = device.finding(siteId, id).version) =>
      device.save(siteId, change('deficiency', id, payload, baseVersion)),
    isBlocked: (device, bay = 2) =>
      rowSafety(contentOf(device.state.siteData[siteId], rowId).findings).blockedBy.has(bay),
    async open(device, session) {
      await device.signIn(session);
      await device.workspace.copies.open(siteId);
      await device.atRest();
      return device;
    },
  };
}

/** A site with one row on the real server, and a user of each role. */
export async function warehouseOn(server) {
  const site = plannedSite();
  const org = await server.createOrganization();
  const { admin } = org;
  await admin.post('/sync/push', site.layout);
  const inspector = await org.addUser('inspector', { siteIds: [site.siteId] });
  async function stored() {
    const reader = await server.signIn(admin.user);
    return unpackSite((await reader.get(`/sites/${site.siteId}/bundle`)).body);
  }
  return {
    ...site,
    org,
    admin,
    inspector,
    manager: await org.addUser('manager'),
    stored,
    storedFinding: async (id) => findFinding(await stored(), id),
    tabletOf: async (session) =>
      site.open(await testDevice({ serverUrl: server.url, fetch }), session),
  };
}

/** The same site on the in-memory backend, open on a manager's tablet. */
export async function warehouseInMemory(options = {}) {
  const site = plannedSite();
  const clock = fakeClock();
  const backend = memoryBackend(clock);
  backend.push('admin', ...site.layout);
  const { serverUrl, fetch, sessions } = backend;
  const device = await testDevice({ serverUrl, fetch, clock, ...options });
  return { ...site, backend, device: await site.open(device, sessions.manager) };
}

export const refusal = (status, code) =>
  Response.json({ error: { code, message: code } }, { status });

export function noAnswer() {
  throw new TypeError('Network request failed');
}
