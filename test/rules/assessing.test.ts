import { expect, it } from 'vitest';

import { checkResultOf, withoutArchivedInspections } from '@shared/rules/inspections';

import { change, newCheck, newInspection } from '../support/intents';
import { inspector, ledger, minute } from './ledger';

function assessment(book = ledger()) {
  const start = newInspection(book.siteId);
  const id = start.entityId;
  book.apply(inspector, start);
  return {
    book,
    id,
    check: (bay, result) => book.apply(inspector, newCheck(id, book.bayId(bay), result)),
    undo: (bay) => book.apply(inspector, { ...newCheck(id, book.bayId(bay)), op: 'delete' }),
    set: (payload) => book.apply(inspector, change('inspection', id, payload)),
    results: () => [1, 2, 3, 4].map((bay) => checkResultOf(book.content(), id, bay)),
  };
}

it('keeps one check per bay, where deficient beats OK and OK beats skipped', () => {
  const { book, id, check, undo, results } = assessment();
  check(1, 'ok');
  book.record(1, { inspectionId: id });
  check(1, 'ok');
  check(3, 'ok');
  check(3, 'skipped');
  check(4, 'ok');
  undo(1);
  undo(4);
  expect(results()).toEqual(['deficient', null, 'ok', null]);
});

it('completes with unchecked bays only for a reason, and never reverts', () => {
  const { book, id, check, undo, set, results } = assessment();
  for (const bay of [1, 2, 3]) check(bay, 'ok');
  expect(set({ state: 'completed', skippedReason: ' ' })).toBe('skip_reason_required');
  expect(set({ state: 'completed', skippedReason: 'Aisle closed' })).toBe('applied');
  set({ state: 'draft' });
  expect(undo(1)).toBe('inspection_completed');
  expect(book.data.inspections.get(id).state).toBe('completed');
  expect(results()).toEqual(['ok', 'ok', 'ok', 'skipped']);
});

it('keeps all drafts and the latest three completed inspections offline', () => {
  const book = ledger();
  const draft = assessment(book);
  const completed = [1, 2, 3, 4].map((at) => {
    const { id, set } = assessment(book);
    set({ state: 'completed', skippedReason: 'Closed', completedAt: minute(at) });
    return id;
  });
  book.data = withoutArchivedInspections(book.data);
  expect([...book.data.inspections.keys()]).toEqual([draft.id, ...completed.slice(1)]);
  expect([...book.content().checks.keys()]).toEqual(completed.slice(1));
});
