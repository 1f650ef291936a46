import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { bayIdOf } from '@shared/rules/ids';
import { findFinding, rowOf } from '@shared/rules/siteData';

import {
  change,
  newCheck,
  newDeficiency,
  newInspection,
  newPhoto,
  newRow,
  newSite,
  removal,
} from '../support/intents';
import { createWarehouse, download, push, pushAll, verdicts } from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

describe('a push', () => {
  it('builds a whole site in one batch, finding each site from the parents', async () => {
    const { admin } = await server.createOrganization();
    const site = newSite();
    const row = newRow(site.entityId);
    const bayId = bayIdOf(row.entityId, 2);
    const inspection = newInspection(site.entityId);
    const finding = newDeficiency(undefined, bayId, { inspectionId: inspection.entityId });
    const batch = [
      site,
      row,
      change('bay', bayId, { levelCount: 2 }, 0),
      inspection,
      newCheck(inspection.entityId, bayIdOf(row.entityId, 1)),
      finding,
      newPhoto(finding.entityId),
    ];

    expect(await push(admin, batch)).toMatchObject(
      batch.map(({ id, entityId }) => ({
        id,
        result: 'applied',
        record: { id: entityId, siteId: site.entityId, version: 1 },
      })),
    );
  });

  it('takes the author and the organization from the token, never from the payload', async () => {
    const { admin, inspector, siteId, bay } = await createWarehouse(server);
    const forged = { createdBy: inspector.user.id, orgId: randomUUID(), version: 9 };
    const [site, finding] = await push(admin, [
      newSite(forged),
      newDeficiency(siteId, bay(1), forged),
    ]);
    expect(site.record).toMatchObject({ orgId: admin.user.orgId, version: 1 });
    expect(finding.record).toMatchObject({ createdBy: admin.user.id, version: 1 });
  });

  it('leaves the records out when asked for a minimal reply', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    expect(await push(inspector, [finding], { Prefer: 'return=minimal' })).toEqual([
      { id: finding.id, result: 'applied' },
    ]);
  });

  it('still takes work when the subscription is inactive, but gives no data back', async () => {
    const { org, inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    await org.setSubscription('inactive');
    expect(await push(inspector, [finding])).toEqual([{ id: finding.id, result: 'applied' }]);
    await org.setSubscription('active');
    expect(findFinding((await download(inspector, siteId)).data, finding.entityId)).toBeDefined();
  });

  it('rejects malformed operations one by one, with the cause', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const good = newDeficiency(siteId, bay(1));
    const short = newDeficiency(siteId, bay(1), { description: 'x' });
    expect(await push(inspector, [null, { ...good, id: 'seven' }, short, good])).toMatchObject([
      { id: '', result: 'rejected', code: 'invalid' },
      { id: 'seven', result: 'rejected', code: 'invalid' },
      { id: short.id, code: 'invalid', reason: 'description: Must be 3 to 500 characters' },
      { id: good.id, result: 'applied' },
    ]);
  });

  it('refuses a body that is no list, too long a list and an unreadable clock', async () => {
    const { admin } = await server.createOrganization();
    expect((await admin.post('/sync/push', { length: 5000 })).status).toBe(400);
    expect((await admin.post('/sync/push', Array(1001).fill({}))).status).toBe(413);
    expect((await admin.post('/sync/push', [], { 'X-Device-Time': 'noon' })).status).toBe(400);
    expect(await push(admin, [])).toEqual([]);
  });

  it('keeps emoji and quotes, and drops only what cannot be stored', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const description = 'Bent \u0000\u0007🚧 "beam" \\u0000 \'); --\n$1\ud83d';
    const [{ record }] = await push(inspector, [newDeficiency(siteId, bay(1), { description })]);
    expect(record.description).toBe('Bent 🚧 "beam" \\u0000 \'); --\n$1');
  });

  it('holds back what depends on a rejected operation, and nothing else', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    const refused = newDeficiency(siteId, bay(9));
    const edit = (fields) => change('deficiency', finding.entityId, fields);
    expect(
      await verdicts(inspector, [
        finding,
        edit({ status: 'repaired' }),
        edit({ status: 'repair_scheduled' }),
        edit({ description: 'Bent further' }),
        refused,
        newPhoto(refused.entityId),
      ]),
    ).toEqual([
      'applied',
      'repair_photo_required',
      'held_back',
      'applied',
      'not_found',
      'held_back',
    ]);
  });
});

describe('an operation that arrives again', () => {
  it('makes one record and one version, and gets the same result each time', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    const edit = change('deficiency', finding.entityId, { priority: 'high' });
    const batch = [finding, edit, edit, finding];

    const replies = await Promise.all([1, 2, 3, 4].map(() => push(inspector, batch)));
    const { cursor, data } = await download(inspector, siteId);
    for (const reply of replies) expect(reply).toEqual(await push(inspector, batch));
    expect(replies[0].map(({ result }) => result)).toEqual(Array(4).fill('applied'));
    expect(findFinding(data, finding.entityId)).toMatchObject({
      version: 2,
      history: [{ id: edit.id }],
    });
    expect((await download(inspector, siteId)).cursor).toBe(cursor);
  });

  it('is recognised while its first copy is still creating the site', async () => {
    const { admin } = await server.createOrganization();
    const site = newSite();
    const replies = await Promise.all(
      [...'ABCDEF'].map((code) => verdicts(admin, [site, newRow(site.entityId, { code })])),
    );
    expect(replies.flat()).toEqual(Array(12).fill('applied'));
    const { data } = await download(admin, site.entityId);
    expect([data.site.version, data.rows.size]).toEqual([1, 6]);
  });

  it('is refused from another user', async () => {
    const { inspector, manager, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    await pushAll(inspector, [finding]);
    expect(await verdicts(manager, [finding])).toEqual(['id_taken']);
  });

  it('goes through once the reason for its rejection is gone', async () => {
    const { org, admin, siteId, bay } = await createWarehouse(server);
    const newcomer = await org.addUser('inspector');
    const finding = newDeficiency(siteId, bay(1));
    const batch = [finding, newPhoto(finding.entityId)];
    expect(await verdicts(newcomer, batch)).toEqual(['site_forbidden', 'site_forbidden']);
    await admin.patch(`/users/${newcomer.user.id}`, { siteIds: [siteId] });
    expect(await verdicts(newcomer, batch)).toEqual(['applied', 'applied']);
  });

  it('is acknowledged without its record after its author has lost the site', async () => {
    const { admin, inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    await pushAll(inspector, [finding]);
    await admin.patch(`/users/${inspector.user.id}`, { siteIds: [] });
    expect(await push(inspector, [finding])).toEqual([{ id: finding.id, result: 'applied' }]);
  });
});

describe('a bay check', () => {
  it('keeps its first id when others check the same bay', async () => {
    const { inspector, manager, siteId, bay } = await createWarehouse(server);
    const inspection = newInspection(siteId);
    const check = (result) => ({
      ...newCheck(inspection.entityId, bay(1), result),
      entityId: randomUUID(),
    });
    const first = check('skipped');
    await pushAll(inspector, [inspection, first, check('ok')]);
    const [{ record }] = await push(manager, [check('deficient')]);
    expect(record).toMatchObject({ id: first.entityId, result: 'deficient', version: 3 });
  });

  it('can be named by its id alone once it is stored', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const inspection = newInspection(siteId);
    const check = newCheck(inspection.entityId, bay(1));
    await pushAll(inspector, [inspection, check]);
    const [{ record }] = await push(inspector, [removal('bayCheck', check.entityId)]);
    expect(record).toMatchObject({ bayId: bay(1), deleted: true });
  });
});

describe('a photo record', () => {
  it('is removed by its id alone, and stays removed when it is added again', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const finding = newDeficiency(siteId, bay(1));
    const photo = newPhoto(finding.entityId);
    const again = () => ({ ...photo, id: randomUUID() });
    await pushAll(inspector, [finding, photo, removal('photo', photo.entityId), again()]);
    expect(await push(inspector, [again()])).toMatchObject([
      { result: 'applied', record: { deleted: true, version: 2 } },
    ]);
  });

  it('cannot move to another deficiency', async () => {
    const { inspector, siteId, bay } = await createWarehouse(server);
    const [first, second] = [1, 2].map((index) => newDeficiency(siteId, bay(index)));
    const photo = newPhoto(first.entityId);
    const moved = { ...newPhoto(second.entityId), entityId: photo.entityId };
    expect((await verdicts(inspector, [first, second, photo, moved])).at(-1)).toBe('id_taken');
    expect(await verdicts(inspector, [moved])).toEqual(['id_taken']);
  });
});

describe('an id that two organizations use', () => {
  const creations = {
    site: () => newSite(),
    rackRow: ({ siteId }) => newRow(siteId, { code: randomUUID().slice(0, 8) }),
    inspection: ({ siteId }) => newInspection(siteId),
    deficiency: ({ siteId, bay }) => newDeficiency(siteId, bay(1)),
    photo: ({ findingId }) => newPhoto(findingId),
  };

  async function createRival() {
    const warehouse = await createWarehouse(server);
    const finding = newDeficiency(warehouse.siteId, warehouse.bay(1));
    await pushAll(warehouse.admin, [finding]);
    return { ...warehouse, findingId: finding.entityId };
  }

  it.each(Object.keys(creations))('goes to one %s only, even in a race', async (entity) => {
    const rivals = [await createRival(), await createRival()];
    for (let round = 0; round < 5; round += 1) {
      const entityId = randomUUID();
      const replies = await Promise.all(
        rivals.map((rival) =>
          push(rival.admin, [
            { ...creations[entity](rival), entityId },
            newInspection(rival.siteId),
          ]),
        ),
      );
      const [won, lost] = replies
        .map(([first]) => first)
        .sort((a, b) => a.result.localeCompare(b.result));
      expect(won).toMatchObject({ result: 'applied', record: { version: 1 } });
      expect(lost.code).toBe(entity === 'site' ? 'site_forbidden' : 'id_taken');
      expect(lost.record).toBeUndefined();
      expect(replies.map(([, other]) => other.result)).toEqual(['applied', 'applied']);
    }
  });

  it("is refused for a row whose bays would have another row's ids", async () => {
    const [owner, rival] = [await createWarehouse(server), await createWarehouse(server)];
    const entityId = owner.rowId.slice(0, -1) + (owner.rowId.endsWith('0') ? '1' : '0');
    for (const { admin, siteId } of [owner, rival]) {
      const twin = { ...newRow(siteId, { code: 'Z' }), entityId };
      expect(await verdicts(admin, [twin])).toEqual(['id_taken']);
    }
    const { data } = await download(owner.admin, owner.siteId);
    expect(rowOf(data, owner.rowId)).toMatchObject({ id: owner.rowId, code: 'A', version: 1 });
  });
});
