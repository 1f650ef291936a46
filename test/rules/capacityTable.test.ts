import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { viewBayLocations } from '@shared/rules/capacity';
import { capacityCounts } from '@shared/rules/capacityCounts';
import { matchLocations } from '@shared/rules/capacityTable';
import { placeOfSlot } from '@shared/rules/ids';
import { placeCode } from '@shared/rules/layout';

import { change, newRow, removal } from '../support/intents';
import { admin, ledger } from './ledger';

const NO_FILTER = { over: false, blocked: false, search: '' };

const load = (book, place, declaredLoadKg) =>
  book.apply(admin, change('palletLocation', book.locationId(...place), { declaredLoadKg }, 0));

function codes({ data }, filter, limit = Infinity) {
  const listed = matchLocations(data, { ...NO_FILTER, ...filter }).first(limit);
  return listed.map(({ row, slot }) => placeCode(row.code, placeOfSlot(slot)));
}

describe('counting locations', () => {
  test('counts one that is both blocked and over capacity once', () => {
    const book = ledger({ ratedCapacityKg: 1000 });
    load(book, [1, 1, 1], 1050);
    load(book, [2, 1, 1], 1000);
    book.record(1, { priority: 'high' });
    expect(capacityCounts(book.data)).toEqual({ total: 24, over: 2, blocked: 6, overOrBlocked: 7 });
  });

  test('leaves out the loads of locations that a shrunken row has lost', () => {
    const book = ledger({ ratedCapacityKg: 1000 });
    for (const place of [
      [4, 1, 1],
      [1, 3, 1],
      [1, 1, 2],
    ])
      load(book, place, 2000);
    expect(capacityCounts(book.data).over).toBe(3);
    book.editRow(admin, { bayCount: 3, levelCount: 2, positionCount: 1 });
    expect(capacityCounts(book.data)).toMatchObject({ total: 6, over: 0 });
  });

  test('blocks nothing beyond the end of a row', () => {
    const book = ledger();
    book.record(1, { priority: 'high', componentType: 'upright', componentPosition: 'side:left' });
    book.record(4, { priority: 'high', componentType: 'upright', componentPosition: 'side:right' });
    expect(capacityCounts(book.data).blocked).toBe(12);
  });

  test('leaves out a deleted row', () => {
    const book = ledger();
    book.apply(admin, removal('rackRow', book.rowId));
    expect(capacityCounts(book.data).total).toBe(0);
  });
});

describe('searching by code', () => {
  const book = ledger({ bayCount: 12, levelCount: 2 });
  for (const code of ['R1', 'R11']) {
    book.apply(admin, newRow(book.siteId, { code, bayCount: 2, levelCount: 1, positionCount: 1 }));
  }
  const bayThree = ['A-03-1-1', 'A-03-1-2', 'A-03-2-1', 'A-03-2-2'];

  test.each([
    ['a3', bayThree],
    [' A-03- ', bayThree],
    ['a-03-2', ['A-03-2-1', 'A-03-2-2']],
    ['a 3 2 1', ['A-03-2-1']],
    ['A03.2.2', ['A-03-2-2']],
    ['r1-2-1', ['R1-02-1-1']],
    ['r11', ['R11-01-1-1', 'R11-02-1-1', 'R1-01-1-1']],
    ['R11-01-1-1', ['R11-01-1-1']],
    ['a-03-9', []],
    ['a13', []],
    ['(.*', []],
  ])('reads %j', (search, expected) => {
    expect(codes(book, { search })).toEqual(expected);
  });

  test('lists a page that runs on into the next row', () => {
    expect(codes(book, {}, 49).slice(-2)).toEqual(['A-12-2-2', 'R1-01-1-1']);
  });
});

test('the filtered table agrees with viewing every location, whatever was edited', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  const weight = fc.constantFrom(500, 999.6, 1000, 2000);
  const bayEdit = fc.oneof(
    fc.record({ levelCount: upTo(4) }),
    fc.record({ ratedCapacityKg: weight }),
  );
  const step = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(fc.tuple(upTo(4), upTo(3), upTo(2)), weight)
        .map((args) => (book) => load(book, ...args)),
    },
    fc.tuple(upTo(4), bayEdit).map(
      ([bay, fields]) =>
        (book) =>
          book.apply(admin, change('bay', book.bayId(bay), fields, 0)),
    ),
    fc
      .record({ bayCount: upTo(4), positionCount: upTo(2) })
      .map((fields) => (book) => book.editRow(admin, fields)),
    upTo(4).map(
      (bay) => (book) =>
        book.record(bay, {
          priority: 'high',
          componentType: 'upright',
          componentPosition: 'side:left',
        }),
    ),
  );

  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 20 }),
      fc.boolean(),
      fc.boolean(),
      fc.constantFrom('', 'A-02'),
      (steps, over, blocked, search) => {
        const book = ledger({ ratedCapacityKg: 1000 });
        const filter = { over, blocked, search };
        for (const take of steps) {
          take(book);
          const expected = Array.from({ length: book.row().bayCount }, (_, at) =>
            viewBayLocations(book.row(), book.content(), at + 1),
          )
            .flat()
            .filter(
              (view) =>
                (!over && !blocked) ||
                (over && view.status === 'over') ||
                (blocked && view.blocked),
            )
            .map(({ code }) => code)
            .filter((code) => code.startsWith(search));
          expect(codes(book, filter)).toEqual(expected);
          expect(matchLocations(book.data, filter).count).toBe(expected.length);
        }
      },
    ),
    { seed: 22, numRuns: 100 },
  );
});
