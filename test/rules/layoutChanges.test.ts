import { describe, expect, it } from 'vitest';

import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { standingRows } from '@shared/rules/layout';

import { change, newRow, removal } from '../support/intents';
import { admin, inspector, ledger, manager, minute } from './ledger';

describe('rows', () => {
  it('name their bays and locations from their own id', () => {
    const rowId = '3f2b8c1e-7d4a-4e6f-9b1c-2a5d8e7f6c3b';
    expect(bayIdOf(rowId, 200)).toBe('3f2b8c1e-7d4a-8e6f-9b1c-2a5d8e7fc800');
    const place = { bay: 3, level: 15, position: 2 };
    expect(locationIdOf(rowId, place)).toBe('3f2b8c1e-7d4a-8e6f-9b1c-2a5d8e7f03f2');
  });

  it('are refused with a taken code, a taken id, or outside the site', () => {
    const book = ledger();
    const add = (fields) => book.apply(admin, newRow(book.siteId, fields));
    expect(add({ code: ' a ' })).toBe('row_code_taken');
    expect(add({ code: 'B', x: 95 })).toBe('row_outside_site');
    expect(add({ code: 'B', x: 95, rotationDeg: 90 })).toBe('applied');
    const twin = { ...newRow(book.siteId, { code: 'C' }), entityId: book.bayId(1) };
    expect(book.apply(admin, twin)).toBe('id_taken');
    expect(book.apply(admin, change('site', book.siteId, { widthM: 50 }))).toBe('row_outside_site');
  });

  it('are walked in the order of their codes', () => {
    const book = ledger();
    for (const code of ['AA', 'r10', 'Z', 'R2']) book.apply(admin, newRow(book.siteId, { code }));
    const codes = standingRows(book.data.rows).map(({ code }) => code);
    expect(codes).toEqual(['A', 'R2', 'r10', 'Z', 'AA']);
  });
});

describe.each([
  ['site', (book) => removal('site', book.siteId)],
  ['row', (book) => removal('rackRow', book.rowId)],
  ['bay', (book) => change('rackRow', book.rowId, { bayCount: 3 })],
  ["row's level", (book) => change('rackRow', book.rowId, { levelCount: 2 })],
  ["bay's level", (book) => change('bay', book.bayId(4), { levelCount: 2 })],
  ['position', (book) => change('rackRow', book.rowId, { positionCount: 1 })],
])('removing a %s', (_, remove) => {
  const high = { priority: 'high', componentPosition: 'level:3 pallet:2' };

  it('is refused while a deficiency there is unresolved', () => {
    const book = ledger();
    const id = book.record(4, high);
    book.edit(inspector, id, { status: 'repair_scheduled' });
    expect(book.apply(admin, remove(book))).toBe('has_unresolved');
    book.edit(manager, id, { status: 'dismissed', dismissReason: 'Rack is scrapped' });
    expect(book.apply(admin, remove(book))).toBe('applied');
  });

  it('is undone by a deficiency that arrives later, and the admin is told', () => {
    const book = ledger();
    book.apply(admin, remove(book));
    const id = book.record(4, high);
    expect(book.data.site.deleted).toBe(false);
    expect(book.row()).toMatchObject({ deleted: false, bayCount: 4, positionCount: 2 });
    expect(book.content().bays.get(4)?.levelCount ?? book.row().levelCount).toBe(3);
    expect(book.conflicts()).toMatchObject([
      { restoredFor: id, lost: { userId: admin.id }, clearedBy: [inspector.id] },
    ]);
  });
});

it('gives a row that comes back a suffix when its code is taken', () => {
  const book = ledger();
  book.apply(admin, removal('rackRow', book.rowId));
  book.apply(admin, newRow(book.siteId));
  book.record(1);
  expect(book.row().code).toBe('A(2)');
});

describe('ratings', () => {
  const rate = (book, who, fields) =>
    book.apply(who, change('palletLocation', book.locationId(4, 3, 2), fields, 0));

  it('are never invented', () => {
    const book = ledger();
    rate(book, manager, { declaredLoadKg: 500 });
    expect(book.location(4, 3, 2)).toMatchObject({ ratedCapacityKg: null, status: 'not_rated' });
    expect(rate(book, manager, { ratedCapacityKg: 0 })).toBe('invalid');
    expect(rate(book, inspector, { ratedCapacityKg: 900 })).toBe('forbidden');
  });

  it('of a bay or row replace those beneath, and leave the loads', () => {
    const book = ledger({ ratedCapacityKg: 1000 });
    rate(book, manager, { ratedCapacityKg: 600, declaredLoadKg: 500 });
    book.apply(manager, change('bay', book.bayId(4), { ratedCapacityKg: 800 }, 0));
    expect(book.location(4, 3, 2)).toMatchObject({ ratedCapacityKg: 800, declaredLoadKg: 500 });
    expect(book.location(3, 3, 2).ratedCapacityKg).toBe(1000);
    book.editRow(manager, { ratedCapacityKg: 1000 });
    expect(book.location(4, 3, 2).ratedCapacityKg).toBe(1000);
    expect(book.editRow(manager, { bayCount: 5 })).toBe('forbidden');
  });

  it.each([
    [1, 800],
    [3, 1500],
  ])('of a location at minute %i and its row at minute 2 give %i kg in either order', (at, kg) => {
    const steps = [
      (book) => rate(book, manager, { ratedCapacityKg: 1500, updatedAt: minute(at) }),
      (book) => book.editRow(admin, { ratedCapacityKg: 800, updatedAt: minute(2) }),
    ];
    for (const order of [steps, [...steps].reverse()]) {
      const book = ledger({ ratedCapacityKg: 1000 });
      for (const step of order) step(book);
      expect(book.location(4, 3, 2).ratedCapacityKg).toBe(kg);
    }
  });

  it.each(['bayCount', 'levelCount', 'positionCount'])(
    'start afresh when %s grows back',
    (count) => {
      const book = ledger();
      const full = book.row()[count];
      rate(book, manager, { ratedCapacityKg: 600, declaredLoadKg: 500 });
      book.editRow(admin, { [count]: full - 1 });
      expect(rate(book, manager, { declaredLoadKg: 1 })).toBe('not_found');
      book.editRow(admin, { [count]: full });
      expect(book.location(4, 3, 2)).toMatchObject({ ratedCapacityKg: null, declaredLoadKg: null });
    },
  );
});
