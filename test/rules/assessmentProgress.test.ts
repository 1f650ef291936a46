import { expect, test } from 'vitest';

import {
  baysCovered,
  inspectionCounts,
  nextRowToCheck,
  passableBays,
  rowsCovered,
  wasSeenIn,
} from '@shared/rules/assessment';
import { rowOf } from '@shared/rules/siteData';

import { change, newCheck, newInspection, newRow, removal } from '../support/intents';
import { admin, inspector, ledger, manager, minute } from './ledger';

function walk() {
  const book = ledger();
  const start = newInspection(book.siteId, { startedAt: minute(10) });
  const id = start.entityId;
  book.apply(inspector, start);
  const inspection = () => book.data.inspections.get(id);
  return {
    book,
    id,
    inspection,
    counts: () => inspectionCounts(book.data, inspection()),
    pass: (...bays) => bays.forEach((bay) => book.apply(inspector, newCheck(id, book.bayId(bay)))),
    complete: () =>
      book.apply(
        inspector,
        change('inspection', id, {
          state: 'completed',
          completedAt: minute(20),
          skippedReason: 'Aisle closed',
        }),
      ),
  };
}

test('a draft counts its bays by result, and only the deficiencies recorded from it', () => {
  const { book, id, counts, pass } = walk();
  pass(1);
  book.record(2, { inspectionId: id });
  book.record(2, { inspectionId: id });
  book.record(3);
  expect(counts()).toEqual({
    ok: 1,
    deficient: 1,
    skipped: 0,
    checked: 2,
    unchecked: 2,
    total: 4,
    recorded: 2,
  });
});

test('a draft follows a row that shrinks', () => {
  const { book, counts, pass } = walk();
  pass(1, 4);
  book.editRow(admin, { bayCount: 2 });
  expect(counts()).toMatchObject({ ok: 1, unchecked: 1, total: 2 });
});

test('a completed inspection keeps its rows, bays and counts through later layout changes', () => {
  const { book, counts, pass, complete, inspection } = walk();
  pass(1, 2, 3);
  complete();
  book.editRow(admin, { bayCount: 9 });
  book.apply(admin, removal('rackRow', book.rowId));
  book.apply(admin, newRow(book.siteId, { code: 'B' }));

  expect(counts()).toMatchObject({ ok: 3, skipped: 1, unchecked: 0, total: 4 });
  expect(rowsCovered(book.data, inspection()).map(({ code }) => code)).toEqual(['A']);
  expect(baysCovered(book.data, inspection(), book.row())).toEqual([1, 2, 3, 4]);
});

test('a bay can be passed only while it is unchecked and has nothing unresolved', () => {
  const { book, id, pass } = walk();
  pass(1);
  book.edit(manager, book.record(2, { priority: 'low' }), { status: 'repair_scheduled' });
  book.edit(manager, book.record(3), { status: 'dismissed', dismissReason: 'Paint only' });
  expect(passableBays(book.data, id, book.row())).toEqual([3, 4]);
});

test('the next row goes round to the start, and passes over finished rows', () => {
  const { book, pass, inspection } = walk();
  const added = newRow(book.siteId, { code: 'B' });
  book.apply(admin, added);
  const rowB = rowOf(book.data, added.entityId);
  const next = (after) => nextRowToCheck(book.data, inspection(), after)?.code;

  expect([next(undefined), next(book.row()), next(rowB)]).toEqual(['A', 'B', 'A']);
  pass(1, 2, 3, 4);
  expect([next(undefined), next(rowB)]).toEqual(['B', undefined]);
});

test('an older deficiency shows in an inspection only if it was rechecked during it', () => {
  const { book, complete, inspection } = walk();
  complete();
  const seen = [5, 15, 25].map((at) => {
    const id = book.record(1);
    book.edit(inspector, id, { recheck: 'still_there', updatedAt: minute(at) });
    return wasSeenIn(inspection(), book.finding(id));
  });
  expect(seen).toEqual([false, true, false]);
});
