import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { standingRows } from '@shared/rules/layout';
import { freshRepairPhotos, isUnresolved, nextStatusesFor } from '@shared/rules/lifecycle';
import { PRIORITIES } from '@shared/schema/deficiency';
import { deletion, upsert } from '@shared/schema/operations';

import { newCheck, newDeficiency, newRow } from '../support/intents';

const FIELD_WORK = {
  record: 12,
  describe: 12,
  prioritize: 14,
  recheck: 8,
  setStatus: 18,
  move: 3,
  photograph: 1,
  removePhoto: 3,
  assess: 10,
};
const DESK_WORK = { load: 8, rate: 3, review: 6 };
const LAYOUT_WORK = { addRow: 4, removeRow: 6, resize: 8, rename: 2 };

export const WORK_BY_ROLE = {
  inspector: FIELD_WORK,
  manager: { ...FIELD_WORK, ...DESK_WORK },
  admin: { ...FIELD_WORK, ...DESK_WORK, ...LAYOUT_WORK },
};

const byId = (a, b) => (a.id < b.id ? -1 : 1);

export function findingsOf(data) {
  return [...data.contents.values()].flatMap((row) => [...row.findings.values()]).sort(byId);
}

/** What a user might save from the site as they see it. Each gives the intents of one Save. */
export function actionsOn(data, { dice, role, now, photograph }) {
  const { site } = data;
  const row = dice.pick(standingRows(data.rows));
  const bay = row && dice.between(1, row.bayCount);
  const bayId = row && bayIdOf(row.id, bay);
  // Everyone works on the same few findings, so that they collide.
  const finding = dice.pick(findingsOf(data).slice(0, 4));
  const edit = (payload, on = finding) => upsert('deficiency', on.id, on.version, payload);
  const editRow = (payload) => upsert('rackRow', row.id, row.version, payload);
  const text = `Bent by ${dice.between(1, 1e9)}`;
  const kg = dice.between(1, 99_999);
  const priority = dice.pick(PRIORITIES);
  const drafts = [...data.inspections.values()].filter(({ state }) => state === 'draft');
  const draft = dice.pick(drafts.sort(byId));

  const onRow = row && {
    async record() {
      const inspectionId = dice.chance(30) ? draft?.id : undefined;
      const fields = { priority, description: text, createdAt: now, inspectionId };
      const id = dice.uuid();
      const intents = [upsert('deficiency', id, 0, newDeficiency(site.id, bayId, fields).payload)];
      for (let left = dice.chance(20) ? dice.between(1, 2) : 0; left > 0; left -= 1)
        intents.push(await photograph(id, 'finding'));
      return intents;
    },
    assess() {
      if (!draft) return [upsert('inspection', dice.uuid(), 0, { startedAt: now })];
      const completion = { state: 'completed', skippedReason: text };
      if (dice.chance(25)) return [upsert('inspection', draft.id, draft.version, completion)];
      return [{ ...newCheck(draft.id, bayId), op: dice.chance(25) ? 'delete' : 'upsert' }];
    },
    load() {
      const id = locationIdOf(row.id, { bay, level: 1, position: 1 });
      return [
        upsert('palletLocation', id, 0, { [dice.pick(['declaredLoadKg', 'ratedCapacityKg'])]: kg }),
      ];
    },
    rate: () => [
      dice.chance(50)
        ? editRow({ ratedCapacityKg: kg })
        : upsert('bay', bayId, 0, { ratedCapacityKg: kg }),
    ],
    removeRow: () => [deletion('rackRow', row.id, row.version, {})],
    resize: () => [
      dice.chance(75)
        ? editRow({
            [dice.pick(['bayCount', 'levelCount', 'positionCount'])]: dice.between(1, 4),
            x: kg / 2000,
          })
        : upsert('bay', bayId, 0, { levelCount: dice.between(1, 4) }),
    ],
  };

  const onFinding = finding && {
    describe: () => [edit({ description: text })],
    prioritize: () => (priority === finding.priority ? [] : [edit({ priority })]),
    recheck: () =>
      isUnresolved(finding) ? [edit({ recheck: dice.pick(['worse', 'still_there']) })] : [],
    move: () => (row ? [edit({ bayId })] : []),
    photograph: async () => [await photograph(finding.id, 'finding')],
    removePhoto: () =>
      finding.photos
        .slice(0, 1)
        .map(({ id, version }) => deletion('photo', id, version, { deficiencyId: finding.id })),
    async setStatus() {
      const status = dice.pick(nextStatusesFor(role, finding.status));
      const needsProof = status === 'repaired' && freshRepairPhotos(finding).length === 0;
      const proof = needsProof ? [await photograph(finding.id, 'repair')] : [];
      return status ? [...proof, edit({ status, dismissReason: text, reopenReason: text })] : [];
    },
    review: () =>
      findingsOf(data)
        .filter(({ needsReview }) => needsReview)
        .slice(0, 1)
        .map((marked) => edit({ review: dice.pick(['confirmed', 'restored']) }, marked)),
  };

  return {
    ...onRow,
    ...onFinding,
    addRow: () => [
      upsert(
        'rackRow',
        dice.uuid(),
        0,
        newRow(site.id, { code: dice.pick([...'ABCDEF']) }).payload,
      ),
    ],
    rename: () => [upsert('site', site.id, site.version, { city: text })],
  };
}
