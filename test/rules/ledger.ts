import { randomUUID } from 'node:crypto';

import { rowSafety } from '@shared/rules/blocking';
import { viewLocation } from '@shared/rules/capacity';
import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { absentSite, contentOf, findFinding, rowOf } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';

import { validateAndApply } from '../support/validateAndApply';
import { change, newDeficiency, newPhoto, newRow, newSite } from '../support/intents';

export const START = Date.parse('2027-01-04T08:00:00Z');
export const minute = (count) => new Date(START + count * 60_000).toISOString();

const ORG = randomUUID();

export function person(role) {
  return { id: randomUUID(), orgId: ORG, name: `The ${role}`, role, deviceId: randomUUID() };
}

export const [admin, manager, inspector] = ['admin', 'manager', 'inspector'].map(person);

/** One site with row A, under the server's rules and without a server. */
export function ledger(rowFields = {}) {
  const site = newSite();
  const siteId = site.entityId;
  const row = newRow(siteId, rowFields);
  const rowId = row.entityId;
  const stamps = new Map();
  const book = {
    siteId,
    rowId,
    data: absentSite(siteId),
    /** Gives `applied`, `conflict`, or the code of the refusal. */
    apply(who, operation, context = {}) {
      const draft = new SiteDraft(book.data);
      const dated = { ...operation, payload: { updatedAt: minute(0), ...operation.payload } };
      const outcome = validateAndApply(draft, dated, {
        actor: { siteIds: [siteId], ...who },
        deviceId: who.deviceId,
        now: START + 86_400_000,
        clockOffsetMs: 0,
        server: { stamps, newId: randomUUID },
        ...context,
      });
      book.data = draft.data;
      return outcome.result === 'rejected' ? outcome.refusal.code : outcome.result;
    },
    bayId: (bay) => bayIdOf(rowId, bay),
    locationId: (bay, level, position) => locationIdOf(rowId, { bay, level, position }),
    row: () => rowOf(book.data, rowId),
    content: () => contentOf(book.data, rowId),
    finding: (id) => findFinding(book.data, id),
    conflicts: () => [...book.data.conflicts.values()],
    blockedBays: () => [...rowSafety(book.content().findings).blockedBy.keys()].sort(),
    location: (bay, level, position) =>
      viewLocation(book.row(), book.content(), { bay, level, position }),
    record(bay, fields = {}) {
      const operation = newDeficiency(siteId, book.bayId(bay), { createdAt: minute(0), ...fields });
      book.apply(inspector, operation);
      return operation.entityId;
    },
    /** An edit by someone who has seen the latest version, unless another is given. */
    edit: (who, id, payload, baseVersion = book.finding(id).version) =>
      book.apply(who, change('deficiency', id, payload, baseVersion)),
    editRow: (who, payload) =>
      book.apply(who, change('rackRow', rowId, payload, book.row().version)),
    addRepairPhoto(id, who = inspector) {
      const operation = newPhoto(id, { kind: 'repair' });
      book.apply(who, operation);
      return operation.entityId;
    },
  };
  book.apply(admin, site);
  book.apply(admin, row);
  return book;
}
