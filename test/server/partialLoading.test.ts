import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { HeldBack } from '@shared/rules/dependencies';
import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { withoutArchivedInspections } from '@shared/rules/inspections';
import { absentSite, contentOf } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import { summarizeSite } from '@shared/rules/summary';
import { PRIORITIES, STATUSES } from '@shared/schema/deficiency';

import { createDice } from '../../dev/seed/dice';
import { validateAndApply } from '../support/validateAndApply';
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
import { catchUp, download, verdicts } from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const now = Date.now();
const server = await startTestServer({ now: () => now });
afterAll(() => server.stop());

/** Gives a function that words one more operation on the records that `applied` has made. */
function randomWork({ pick, between }, siteId, applied) {
  const any = (entity) =>
    pick(applied.filter((one) => one.entity === entity).slice(-4))?.entityId ?? randomUUID();
  const bay = () => bayIdOf(any('rackRow'), between(1, 3));
  const location = () =>
    locationIdOf(any('rackRow'), {
      bay: between(1, 3),
      level: between(1, 3),
      position: between(1, 2),
    });
  const edit = (entity, id, ...choices) => change(entity, id, pick(choices), between(1, 3));
  const rating = () => ({ ratedCapacityKg: between(1, 9) * 100.5 });
  const code = () => ({ code: pick([...'ABC']) });
  const levels = () => ({ levelCount: between(1, 4) });
  const kinds = [
    () => edit('site', siteId, { widthM: between(5, 30) }),
    () => pick([removal('site', siteId), newInspection(siteId)]),
    () => newRow(siteId, code()),
    () =>
      edit(
        'rackRow',
        any('rackRow'),
        code(),
        rating(),
        levels(),
        { bayCount: between(1, 4) },
        { positionCount: between(1, 2) },
        { x: between(0, 9) },
      ),
    () => removal('rackRow', any('rackRow')),
    () => edit('bay', bay(), rating(), levels()),
    () => edit('palletLocation', location(), rating()),
    () => edit('palletLocation', location(), { declaredLoadKg: between(0, 900) }),
    () => edit('inspection', any('inspection'), { state: 'completed', skippedReason: 'Shut' }),
    () => ({ ...newCheck(any('inspection'), bay()), op: pick(['upsert', 'upsert', 'delete']) }),
    () =>
      newDeficiency(siteId, bay(), {
        priority: pick(PRIORITIES),
        inspectionId: pick([null, any('inspection')]),
      }),
    () =>
      edit(
        'deficiency',
        any('deficiency'),
        { bayId: bay() },
        { locationId: location() },
        { priority: pick(PRIORITIES) },
        { review: 'confirmed' },
      ),
    () =>
      edit('deficiency', any('deficiency'), {
        status: pick(STATUSES),
        dismissReason: 'Paint',
        reopenReason: 'Back',
      }),
    () => edit('deficiency', any('deficiency'), { status: 'dismissed', dismissReason: 'Paint' }),
    () => newPhoto(any('deficiency'), { kind: 'repair' }),
  ];
  return () => {
    const operation = pick(kinds)();
    const updatedAt = new Date(now - between(0, 1e6)).toISOString();
    return { ...operation, payload: { ...operation.payload, siteId, updatedAt } };
  };
}

/** Without what differs by chance: the ids of conflicts, and whether an empty row is listed. */
function comparable(data) {
  return {
    ...data,
    contents: new Map([...data.rows.keys()].map((key) => [key, contentOf(data, key)])),
    conflicts: new Set([...data.conflicts.values()].map((conflict) => ({ ...conflict, id: '' }))),
  };
}

it.each([1, 2, 3, 4, 5, 6])(
  'loads only part of a site, yet ends where the rules do with all of it (seed %i)',
  async (seed) => {
    const dice = createDice(seed);
    const { admin } = await server.createOrganization();
    const site = newSite();
    const applied = [];
    const next = randomWork(dice, site.entityId, applied);
    const context = {
      actor: admin.user,
      now,
      clockOffsetMs: 0,
      server: { stamps: new Map(), newId: randomUUID },
    };
    let whole = absentSite(site.entityId);

    async function pushToBoth(batch) {
      const deviceId = dice.pick(['tablet', 'desk']);
      const [draft, heldBack] = [new SiteDraft(whole), new HeldBack()];
      const expected = batch.map((operation) => {
        const { result, refusal } = heldBack.holds(operation)
          ? { refusal: { code: 'held_back' } }
          : validateAndApply(draft, operation, { ...context, deviceId });
        if (!refusal) applied.push(operation);
        else if (refusal.code !== 'invalid') heldBack.add(operation);
        return refusal?.code ?? result;
      });
      whole = draft.data;
      expect(await verdicts(admin, batch, { 'X-Device-Id': deviceId })).toEqual(expected);
    }

    await pushToBoth([site]);
    let pulled = await download(admin, site.entityId);
    for (let round = 1; round <= 120; round += 1) {
      await pushToBoth(Array.from({ length: dice.between(1, 4) }, next));
      if (round % 4 > 0 || whole.site.deleted) continue;
      pulled = await catchUp(admin, pulled);
      const expected = comparable(withoutArchivedInspections(whole));
      expect(comparable(pulled.data)).toEqual(expected);
      expect(comparable((await download(admin, site.entityId)).data)).toEqual(expected);
      expect((await admin.get('/sites')).body.sites).toMatchObject([summarizeSite(whole)]);
    }
  },
);
