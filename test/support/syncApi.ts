/** Talks to the sync routes as a device would, without a device's engine. */
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { withoutArchivedInspections } from '@shared/rules/inspections';
import { unpackSite } from '@shared/rules/packing';
import { withChanges } from '@shared/rules/siteDraft';
import { bundleSchema, pullReplySchema, pushReplySchema } from '@shared/schema/sync';

import { ENTITIES } from '../../server/db/records';
import { newRow, newSite } from './intents';
import type { apiClient, TestServer } from './testServer';

type Client = ReturnType<typeof apiClient>;
export type Copy = Awaited<ReturnType<typeof download>>;

export function bodyOf({ status, body }) {
  if (status !== 200) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function push(client: Client, operations: unknown[], headers = {}) {
  const reply = await client.post('/sync/push', operations, headers);
  return pushReplySchema.parse(bodyOf(reply)).results;
}

/** `applied`, `conflict` or the code of the rejection, for each operation. */
export async function verdicts(client: Client, operations: unknown[], headers = {}) {
  return (await push(client, operations, headers)).map(({ result, code }) => code ?? result);
}

/** For setting a scene: throws unless every operation goes through. */
export async function pushAll(client: Client, operations: unknown[], headers = {}) {
  const results = await push(client, operations, headers);
  const rejected = results.find(({ result }) => result === 'rejected');
  if (rejected) throw new Error(`${rejected.code}: ${rejected.reason}`);
}

export function deviceHeaders(clock = Date.now()) {
  return { 'X-Device-Id': randomUUID(), 'X-Device-Time': new Date(clock).toISOString() };
}

export async function download(client: Client, siteId: string) {
  const bundle = bundleSchema.parse(bodyOf(await client.get(`/sites/${siteId}/bundle`)));
  return { cursor: bundle.cursor, data: unpackSite(bundle) };
}

export const pullPath = (cursor: string) => `/sync/pull?cursor=${encodeURIComponent(cursor)}`;

export async function pullPage(client: Client, cursor: string) {
  return pullReplySchema.parse(bodyOf(await client.get(pullPath(cursor))));
}

export async function catchUp(client: Client, copy: Copy, betweenPages = async () => {}) {
  const pages = [await pullPage(client, copy.cursor)];
  while (pages.at(-1)!.hasMore) {
    await betweenPages();
    pages.push(await pullPage(client, pages.at(-1)!.cursor));
  }
  const changes = pages
    .flatMap((page) => page.changes)
    .sort((a, b) => ENTITIES.indexOf(a.entity) - ENTITIES.indexOf(b.entity));
  const data = withoutArchivedInspections(withChanges(copy.data, changes));
  return { cursor: pages.at(-1)!.cursor, data, pages };
}

export function plainImage(width = 640, height = 480, background = '#c60') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** `photo` is the operation that made the photo's record. */
export function photoForm(photo, bytes: Uint8Array) {
  const form = new FormData();
  form.set('id', photo.entityId);
  form.set('deficiencyId', photo.payload.deficiencyId);
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** A new organization with a user of each role, and a site with one row of 4 bays. */
export async function createWarehouse(server: TestServer, rowFields = {}) {
  const org = await server.createOrganization();
  const site = newSite();
  const row = newRow(site.entityId, rowFields);
  await pushAll(org.admin, [site, row]);
  return {
    org,
    admin: org.admin,
    manager: await org.addUser('manager'),
    inspector: await org.addUser('inspector', { siteIds: [site.entityId] }),
    siteId: site.entityId,
    rowId: row.entityId,
    bay: (index: number) => bayIdOf(row.entityId, index),
    location: (bay: number, level = 1, position = 1) =>
      locationIdOf(row.entityId, { bay, level, position }),
  };
}
