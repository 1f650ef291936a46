import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { contentOf, findFinding } from '@shared/rules/siteData';
import { sitesReplySchema } from '@shared/schema/sync';

import { CHANGES_PER_PAGE } from '../../server/services/sync/pull';
import {
  change,
  newCheck,
  newDeficiency,
  newInspection,
  newPhoto,
  newSite,
  removal,
} from '../support/intents';
import {
  catchUp,
  createWarehouse,
  download,
  pullPage,
  pullPath,
  pushAll,
} from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const cardsOf = async (user) => sitesReplySchema.parse((await user.get('/sites')).body).sites;
const codeOf = async (reply) => (await reply).body.error?.code;
const completedOn = (siteId, day) =>
  newInspection(siteId, {
    state: 'completed',
    skippedReason: 'Aisle closed',
    completedAt: `2025-03-0${day}T10:00:00.000Z`,
  });

describe('the site list', () => {
  it('counts unresolved deficiencies and names the latest inspection', async () => {
    const { manager, siteId, bay } = await createWarehouse(server);
    const findings = ['high', 'high', 'medium', 'low'].map((priority) =>
      newDeficiency(siteId, bay(1), { priority }),
    );
    await pushAll(manager, [...findings, completedOn(siteId, 5)]);
    await pushAll(manager, [
      change('deficiency', findings[0].entityId, { status: 'repair_scheduled' }),
      change('deficiency', findings[1].entityId, { priority: 'low' }),
      change('deficiency', findings[2].entityId, { status: 'dismissed', dismissReason: 'Paint' }),
      completedOn(siteId, 2),
    ]);
    expect(await cardsOf(manager)).toMatchObject([
      {
        id: siteId,
        name: 'North Hall',
        openCounts: { high: 1, medium: 0, low: 2 },
        lastInspectionAt: '2025-03-05T10:00:00.000Z',
      },
    ]);
  });

  it('brings an old site and all its records to an inspector who is assigned to it', async () => {
    const { org, admin, siteId, bay } = await createWarehouse(server);
    await pushAll(admin, [newDeficiency(siteId, bay(1)), newSite()]);
    const newcomer = await org.addUser('inspector');
    expect(await cardsOf(newcomer)).toEqual([]);
    await admin.patch(`/users/${newcomer.user.id}`, { siteIds: [siteId] });
    expect(await cardsOf(newcomer)).toMatchObject([{ id: siteId, openCounts: { medium: 1 } }]);
    expect(await download(newcomer, siteId)).toEqual(await download(admin, siteId));
  });
});

describe('the bundle', () => {
  it('holds what each device pushed before asking, also when many ask together', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    async function saveAndDownload() {
      const finding = newDeficiency(siteId, bay(1));
      await pushAll(inspector, [finding]);
      expect(findFinding((await download(inspector, siteId)).data, finding.entityId)).toBeDefined();
    }
    await Promise.all(Array.from({ length: 20 }, saveAndDownload));
  });

  it('holds all drafts and the latest three completed inspections', async () => {
    const { inspector, siteId, rowId, bay } = await createWarehouse(server);
    const empty = await download(inspector, siteId);
    const draft = newInspection(siteId, { startedAt: '2020-01-01T00:00:00Z' });
    const completed = [4, 1, 5, 2, 3].map((day) => completedOn(siteId, day));
    await pushAll(inspector, [draft, newCheck(draft.entityId, bay(2)), ...completed]);

    const { data } = await download(inspector, siteId);
    const kept = new Set(
      [draft, completed[0], completed[2], completed[4]].map((one) => one.entityId),
    );
    expect(new Set(data.inspections.keys())).toEqual(kept);
    expect(new Set(contentOf(data, rowId).checks.keys())).toEqual(kept);
    expect((await catchUp(inspector, empty)).data).toEqual(data);
  });
});

describe('a pull', () => {
  it('returns the same cursor and nothing else while nothing is new', async () => {
    const { inspector, siteId } = await createWarehouse(server);
    const { cursor } = await download(inspector, siteId);
    await createWarehouse(server);
    expect(await pullPage(inspector, cursor)).toEqual({ changes: [], cursor, hasMore: false });
  });

  it('carries removed photos and checks as tombstones', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    const inspection = newInspection(siteId);
    const removable = [newCheck(inspection.entityId, bay(2)), newPhoto(finding.entityId)];
    await pushAll(inspector, [finding, inspection, ...removable]);
    const before = await download(inspector, siteId);
    await pushAll(
      inspector,
      removable.map(({ entity, entityId }) => removal(entity, entityId)),
    );

    const { pages, data } = await catchUp(inspector, before);
    expect(pages[0].changes).toMatchObject(
      removable.map(({ entity, entityId }) => ({
        entity,
        record: { id: entityId, deleted: true },
      })),
    );
    expect(data).toEqual((await download(inspector, siteId)).data);
  });

  it('comes in bounded pages that add up to the site, even as it changes between them', async () => {
    const { admin, siteId, bay } = await createWarehouse(server, { bayCount: 200 });
    const empty = await download(admin, siteId);
    const finding = newDeficiency(siteId, bay(1));
    const edit = (description) =>
      pushAll(admin, [change('deficiency', finding.entityId, { description }, 99)]);
    await pushAll(admin, [finding, newPhoto(finding.entityId)]);
    await pushAll(
      admin,
      Array.from({ length: 23 }, () => completedOn(siteId, 1)),
    );
    await edit('Now after its own photo');

    const { pages, data, cursor } = await catchUp(admin, empty, () => edit('Edited between pages'));
    expect(pages.map(({ changes }) => changes.length === CHANGES_PER_PAGE)).toEqual([
      true,
      true,
      false,
    ]);
    expect({ data, cursor }).toEqual(await download(admin, siteId));
  });

  it('misses nothing when a slow push commits after a quicker one was sent', async () => {
    const { inspector, manager, admin, siteId, bay } = await createWarehouse(server);
    const [slow, quick] = [newInspection(siteId), newDeficiency(siteId, bay(2))];
    const start = await download(admin, siteId);
    const pool = server.db.$client;
    const waiting = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
    const countWaiting = async () => (await pool.query(waiting, [server.database.name])).rowCount;
    const patience = { timeout: 60_000 };

    const obstacle = await pool.connect();
    await obstacle.query('begin; lock table inspections in share mode');
    const slowPush = pushAll(inspector, [slow]);
    await vi.waitUntil(async () => (await countWaiting()) === 1, patience);
    let isQuickDone = false;
    const quickPush = pushAll(manager, [quick]).then(() => (isQuickDone = true));
    await vi.waitUntil(async () => isQuickDone || (await countWaiting()) === 2, patience);
    const between = await catchUp(admin, start);
    obstacle.release(true);
    await Promise.all([slowPush, quickPush]);

    const { data } = await catchUp(admin, between);
    expect(data.inspections.has(slow.entityId)).toBe(true);
    expect(findFinding(data, quick.entityId)).toBeDefined();
  });

  it('refuses a cursor that this database never gave out', async () => {
    const { inspector, siteId } = await createWarehouse(server);
    const [, seen, commitId] = (await download(inspector, siteId)).cursor.split('.');
    const unknown = [
      'yesterday',
      `${siteId}.${seen}.${randomUUID()}`,
      `${siteId}.${seen}0.${commitId}`,
      `${randomUUID()}.${seen}.${commitId}`,
    ];
    for (const cursor of unknown)
      expect(await codeOf(inspector.get(pullPath(cursor)))).toBe('cursor_unknown');
    expect(await codeOf(inspector.get(`/sites/${randomUUID()}/bundle`))).toBe('not_found');
    expect(await codeOf(inspector.get('/sync/pull'))).toBe('invalid_request');
  });

  it('ends with the deletion of the site', async () => {
    const { admin, siteId } = await createWarehouse(server);
    const { cursor } = await download(admin, siteId);
    await pushAll(admin, [removal('site', siteId)]);
    expect(await codeOf(admin.get(pullPath(cursor)))).toBe('site_forbidden');
    expect(await codeOf(admin.get(`/sites/${siteId}/bundle`))).toBe('site_forbidden');
    expect(await cardsOf(admin)).toEqual([]);
  });
});
