import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  changedFacets,
  countUnresolved,
  countUnresolvedByComponent,
  filterFindings,
  FLAGS,
  UNRESOLVED_FILTER,
} from '@shared/rules/findingFilter';
import { listFindings } from '@shared/rules/findingList';
import { searchFindings } from '@shared/rules/findingSearch';
import { bayIdOf } from '@shared/rules/ids';
import { placeCode, placeOfFinding, rowsInWalkingOrder } from '@shared/rules/layout';
import { rowOf } from '@shared/rules/siteData';
import { COMPONENT_TYPES, PRIORITIES, STATUSES } from '@shared/schema/deficiency';

import { change, newRow } from '../support/intents';
import { admin, inspector, ledger, manager, minute, START } from './ledger';

const DAY_MS = 86_400_000;
const DISMISSAL = { status: 'dismissed', dismissReason: 'Within tolerance' };

function siteWithRows(...codes) {
  const book = ledger({ bayCount: 20 });
  const rowIds = { A: book.rowId };
  for (const code of codes) {
    const row = newRow(book.siteId, { code, bayCount: 20 });
    book.apply(admin, row);
    rowIds[code] = row.entityId;
  }
  const record = (row, bay, fields = {}) =>
    book.record(bay, { bayId: bayIdOf(rowIds[row], bay), ...fields });
  const codesOf = (entries) =>
    entries.map(({ finding }) =>
      placeCode(rowOf(book.data, finding.bayId).code, placeOfFinding(finding)),
    );
  return { book, record, codesOf };
}

function matchingIds(book, groups, context = { now: START }) {
  const filter = { ...UNRESOLVED_FILTER, ...groups };
  return filterFindings(listFindings(book.data, 'walking'), filter, context).matches.map(
    ({ id }) => id,
  );
}

describe('filtering findings', () => {
  test('is OR within a group and AND between groups', () => {
    const book = ledger();
    const highUpright = book.record(1, { priority: 'high', componentType: 'upright' });
    const lowBeam = book.record(2, { priority: 'low' });
    book.record(3);
    const priorities = ['high', 'low'];
    expect(matchingIds(book, { priorities })).toEqual([highUpright, lowBeam]);
    expect(matchingIds(book, { priorities, components: ['beam'] })).toEqual([lowBeam]);
  });

  test('opens on unresolved findings, among them a closed one that needs review', () => {
    const book = ledger();
    const [scheduled, dismissed, disputed] = [1, 2, 3].map((bay) => book.record(bay));
    book.edit(manager, scheduled, { status: 'repair_scheduled' });
    book.edit(manager, dismissed, DISMISSAL);
    book.edit(inspector, disputed, { priority: 'high' });
    book.edit(manager, disputed, DISMISSAL, 1);

    expect(matchingIds(book, {})).toEqual([scheduled, disputed]);
    expect(matchingIds(book, { priorities: ['high'], flags: ['needsReview'] })).toEqual([disputed]);
  });

  test('finds a High overdue at once, and a Medium after the site’s period', () => {
    const book = ledger();
    for (const priority of PRIORITIES) book.record(1, { priority });
    const overdueAfter = (days) =>
      countUnresolved(book.data, {}, START + days * DAY_MS).flags.overdue;
    expect([-0.001, 27, 28].map(overdueAfter)).toEqual([1, 1, 2]);

    book.apply(admin, change('site', book.siteId, { mediumDueDays: 7 }));
    expect(overdueAfter(7)).toBe(2);
  });

  test('counts unresolved findings by component and priority', () => {
    const book = ledger();
    book.record(1, { componentType: 'beam', priority: 'high' });
    book.record(2, { componentType: 'beam', priority: 'low' });
    book.record(3, { componentType: 'beam', priority: 'low' });
    book.edit(manager, book.record(4, { componentType: 'beam', priority: 'medium' }), DISMISSAL);

    const counts = countUnresolvedByComponent(book.data);

    expect(counts[COMPONENT_TYPES.indexOf('beam')]).toEqual([1, 0, 2]);
    expect(counts[COMPONENT_TYPES.indexOf('upright')]).toEqual([0, 0, 0]);
  });

  test('takes the opening statuses in any order for no filter', () => {
    expect(changedFacets({ ...UNRESOLVED_FILTER, statuses: ['repair_scheduled', 'open'] })).toEqual(
      [],
    );
    expect(changedFacets({ ...UNRESOLVED_FILTER, statuses: [] })).toEqual(['statuses']);
  });

  test('gives each chip the count that it would show as the only one on in its group', () => {
    const { book, record } = siteWithRows('B', 'C');
    const unsentIds = new Set();
    for (let at = 0; at < 70; at += 1) {
      const fields = { priority: PRIORITIES[at % 3], componentType: COMPONENT_TYPES[at % 10] };
      const id = record('AABC'[at % 4], 1, fields);
      if (at % 7 === 0) book.edit(manager, id, DISMISSAL);
      if (at % 11 < 3) unsentIds.add(id);
    }
    const values = {
      priorities: PRIORITIES,
      components: COMPONENT_TYPES,
      statuses: STATUSES,
      flags: FLAGS,
      rows: [...book.data.rows.keys()],
    };
    const groups = Object.entries(values).map(([facet, all]) => [facet, fc.subarray([...all])]);
    const context = { now: START, unsentIds };

    const holds = fc.property(fc.record(Object.fromEntries(groups)), (filter) => {
      const { counts } = filterFindings(listFindings(book.data, 'priority'), filter, context);
      for (const [facet, all] of Object.entries(values)) {
        for (const value of all) {
          const shown = facet === 'rows' ? (counts.rows.get(value) ?? 0) : counts[facet][value];
          expect(matchingIds(book, { ...filter, [facet]: [value] }, context)).toHaveLength(shown);
        }
      }
    });
    fc.assert(holds, { seed: 1, numRuns: 60 });
  });
});

describe('sorting findings', () => {
  const { book, record, codesOf } = siteWithRows('R10', 'R2');
  record('R10', 1, { priority: 'high', createdAt: minute(1) });
  record('R2', 12, { priority: 'low', createdAt: minute(4) });
  record('R2', 3, { priority: 'low', createdAt: minute(2) });
  book.edit(manager, record('A', 1, { priority: 'high', createdAt: minute(3) }), DISMISSAL);

  test.each([
    ['priority', ['R10-01-2', 'R2-12-2', 'R2-03-2', 'A-01-2']],
    ['newest', ['R2-12-2', 'A-01-2', 'R2-03-2', 'R10-01-2']],
    ['walking', ['A-01-2', 'R2-03-2', 'R2-12-2', 'R10-01-2']],
  ])('by %s', (sort, codes) => {
    expect(codesOf(listFindings(book.data, sort))).toEqual(codes);
  });
});

describe('searching findings', () => {
  const { book, record, codesOf } = siteWithRows('B', 'M', 'R1', 'R12');
  record('A', 3, { description: 'Lisse déformée près de l’allée' });
  record('A', 3, { componentType: 'upright', componentPosition: 'level:1', description: 'Bent' });
  record('A', 13, { description: 'Bent', recommendedAction: 'Replace (urgent)' });
  record('B', 3, { description: 'Hit by a forklift, dent of 3 mm' });
  record('R1', 2, { componentPosition: 'level:3 pallet:1', description: 'M12 bolt loose' });
  record('R12', 3, { description: 'Rust' });

  test.each([
    ['a3', ['A-03-1', 'A-03-2']],
    [' A-03 ', ['A-03-1', 'A-03-2']],
    ['a 3', ['A-03-1', 'A-03-2']],
    ['a-03-2', ['A-03-2']],
    ['a', ['A-03-1', 'A-03-2', 'A-13-2']],
    ['a-0', ['A-03-1', 'A-03-2', 'A-13-2']],
    ['r12', ['R12-03-2']],
    ['r12 3', ['R12-03-2']],
    ['R1-02-3-1', ['R1-02-3-1']],
    ['R1-02-3-2', []],
    ['bent a3', ['A-03-1']],
    ['a3 upright', ['A-03-1']],
    ['DEFORMEE', ['A-03-2']],
    ["l'allee", ['A-03-2']],
    ['(urgent', ['A-13-2']],
    ['dent forklift', ['B-03-2']],
    ['hit by a forklift', ['B-03-2']],
    ['m12', ['R1-02-3-1']],
    ['loose m12', ['R1-02-3-1']],
    ['.*', []],
  ])('%j finds %j', (typed, codes) => {
    const vocabulary = { rows: rowsInWalkingOrder(book.data.rows), nameOf: (type) => type };
    expect(codesOf(searchFindings(listFindings(book.data, 'walking'), typed, vocabulary))).toEqual(
      codes,
    );
  });
});
