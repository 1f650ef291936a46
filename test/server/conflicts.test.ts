import { afterAll, describe, expect, it } from 'vitest';

import { findFinding, rowOf } from '@shared/rules/siteData';

import { change, newDeficiency, newPhoto, newRow, removal } from '../support/intents';
import {
  catchUp,
  createWarehouse,
  deviceHeaders,
  download,
  push,
  pushAll,
  verdicts,
} from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;
const hoursAgo = (hours, clock = Date.now()) => new Date(clock - hours * HOUR).toISOString();

async function recordFinding() {
  const warehouse = await createWarehouse(server);
  const { inspector, manager, siteId, bay } = warehouse;
  const finding = newDeficiency(siteId, bay(1), { updatedAt: hoursAgo(9) });
  await pushAll(inspector, [finding]);
  return {
    ...warehouse,
    id: finding.entityId,
    edit: (fields) => change('deficiency', finding.entityId, fields),
    async seenBy(user = manager) {
      const { data } = await download(user, siteId);
      return { ...findFinding(data, finding.entityId), conflicts: [...data.conflicts.values()] };
    },
  };
}

describe.each(['as written', 'the other way round'])('two devices that sync %s', (order) => {
  async function arrive(...pushes) {
    const results = [];
    for (const send of order === 'as written' ? pushes : pushes.reverse())
      results.push(await send());
    return results;
  }

  it('keep Repaired over Dismissed, and only the two authors hear of it', async () => {
    const { admin, manager, inspector, siteId, id, edit, seenBy } = await recordFinding();
    const start = await download(admin, siteId);
    const [, second] = await arrive(
      () => push(inspector, [newPhoto(id, { kind: 'repair' }), edit({ status: 'repaired' })]),
      () => push(manager, [edit({ status: 'dismissed', dismissReason: 'Only paint' })]),
    );

    expect(second.at(-1)).toMatchObject({
      result: 'conflict',
      record: { status: 'repaired', dismissReason: null },
    });
    const listed = [{ field: 'status', kept: { value: 'repaired' }, lost: { value: 'dismissed' } }];
    for (const [user, conflicts] of [
      [inspector, listed],
      [manager, listed],
      [admin, []],
    ]) {
      expect((await seenBy(user)).conflicts).toMatchObject(conflicts);
      expect([...(await catchUp(user, start)).data.conflicts.values()]).toMatchObject(conflicts);
    }
  });

  it('both keep their edits of different fields', async () => {
    const { manager, inspector, edit, seenBy } = await recordFinding();
    await arrive(
      () => push(inspector, [edit({ description: 'Beam is cracked' })]),
      () => push(manager, [edit({ priority: 'high' })]),
    );
    expect(await seenBy()).toMatchObject({
      description: 'Beam is cracked',
      priority: 'high',
      conflicts: [],
    });
  });

  it.each([
    ['the earlier one is a year fast', YEAR, 0],
    ['the later one is a year slow', 0, -YEAR],
  ])('keep the truly later edit when %s', async (_, earlierError, laterError) => {
    const { manager, inspector, edit, seenBy } = await recordFinding();
    const describes = (user, description, hours, clockError) => () => {
      const clock = Date.now() + clockError;
      return push(
        user,
        [edit({ description, updatedAt: hoursAgo(hours, clock) })],
        deviceHeaders(clock),
      );
    };
    await arrive(
      describes(inspector, 'Earlier', 2, earlierError),
      describes(manager, 'Later', 1, laterError),
    );
    expect(await seenBy()).toMatchObject({
      description: 'Later',
      conflicts: [{ lost: { value: 'Earlier' } }],
    });
  });

  it('keep a deleted row that has gained a High', async () => {
    const { admin, inspector, siteId, rowId, bay } = await createWarehouse(server);
    const high = newDeficiency(siteId, bay(3), { priority: 'high' });
    await arrive(
      () => push(admin, [removal('rackRow', rowId)]),
      () => pushAll(inspector, [high]),
    );
    const { data } = await download(admin, siteId);
    expect(rowOf(data, rowId).deleted).toBe(false);
    expect(findFinding(data, high.entityId).status).toBe('open');
  });
});

it('brings a deleted site and row back under a free code, and tells who deleted them', async () => {
  const { admin, inspector, siteId, rowId, bay } = await createWarehouse(server);
  await pushAll(admin, [removal('rackRow', rowId), newRow(siteId), removal('site', siteId)]);
  await pushAll(inspector, [newDeficiency(siteId, bay(1))]);
  const { data } = await download(admin, siteId);
  expect(rowOf(data, rowId)).toMatchObject({ code: 'A(2)', deleted: false });
  expect([...data.conflicts.values()].map(({ entity }) => entity).sort()).toEqual([
    'rackRow',
    'site',
  ]);
});

it("counts a device's own earlier edit as no conflict, but an unnamed device's as one", async () => {
  const { inspector, edit } = await recordFinding();
  const tablet = { 'X-Device-Id': 'tablet' };
  expect(await verdicts(inspector, [edit({ description: 'One' })], tablet)).toEqual(['applied']);
  expect(await verdicts(inspector, [edit({ description: 'Two' })], tablet)).toEqual(['applied']);
  const unnamed = edit({ description: 'Three' });
  expect(await verdicts(inspector, [unnamed])).toEqual(['conflict']);
  expect(await verdicts(inspector, [unnamed])).toEqual(['conflict']);
});

it('lets only its parties clear a conflict, each for themselves', async () => {
  const { admin, manager, inspector, edit, seenBy } = await recordFinding();
  await pushAll(inspector, [edit({ description: 'Mine' })]);
  await pushAll(manager, [edit({ description: 'No, mine' })]);
  const [{ id }] = (await seenBy()).conflicts;
  expect(await verdicts(admin, [removal('conflict', id)])).toEqual(['forbidden']);
  await pushAll(inspector, [removal('conflict', id)]);
  expect((await seenBy()).conflicts).toMatchObject([{ clearedBy: [inspector.user.id] }]);
});
