import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { adjacentBay, searchBays } from '@shared/rules/baySearch';
import { bayCode } from '@shared/rules/layout';

const rowsCoded = (...codes) => codes.map((code) => ({ id: code, code, bayCount: 20 }));
const codeOf = (address) => address && bayCode(address.row.code, address.bay);

describe('searchBays', () => {
  test.each(['a3', 'A-03', 'a 3', ' A–3 ', 'a.003', 'A-03-2-1'])('reads %j as A-03', (typed) => {
    expect(codeOf(searchBays(rowsCoded('A', 'AA', 'B'), typed).certain)).toBe('A-03');
  });

  test.each(['r01-03', 'r1 3', 'R0103', 'r13'])('reads %j as R01-03', (typed) => {
    expect(codeOf(searchBays(rowsCoded('R01', 'R02', 'R10'), typed).certain)).toBe('R01-03');
  });

  test('ignores accents and spaces in a row code', () => {
    expect(codeOf(searchBays(rowsCoded('Allée 2'), 'allee2 5').certain)).toBe('Allée 2-05');
  });

  test('offers every reading of digits that run together, and settles on none', () => {
    const { bays, certain } = searchBays(rowsCoded('R1', 'R11'), 'r112');
    expect(bays.map(codeOf)).toEqual(['R1-12', 'R11-02']);
    expect(certain).toBeUndefined();
  });

  test('is not certain of a bay when the text is also a row code', () => {
    const { bays, rows, certain } = searchBays(rowsCoded('R01', 'R13'), 'r13');
    expect(bays.map(codeOf)).toEqual(['R01-03']);
    expect(rows.map(({ code }) => code)).toEqual(['R13']);
    expect(certain).toBeUndefined();
  });

  test('prefers a bay code to a location code of another row', () => {
    expect(codeOf(searchBays(rowsCoded('A', 'A1'), 'A1-03').certain)).toBe('A1-03');
  });

  test.each(['a0', 'a21', 'z3', 'a3x', '(', '.*'])('finds nothing for %j', (typed) => {
    expect(searchBays(rowsCoded('A'), typed)).toMatchObject({ bays: [], rows: [] });
  });

  test('finds any bay by the code that the app shows for it', () => {
    const codes = fc.uniqueArray(fc.stringMatching(/^[AB01][AB01 é-]{0,4}$/), { minLength: 1 });
    fc.assert(
      fc.property(codes, fc.integer({ min: 1, max: 20 }), (rowCodes, bay) => {
        const shown = bayCode(rowCodes[0], bay);
        expect(searchBays(rowsCoded(...rowCodes), shown).bays.map(codeOf)).toContain(shown);
      }),
      { seed: 1 },
    );
  });
});

describe('adjacentBay', () => {
  const rows = rowsCoded('A', 'B');
  test.each([
    [0, 1, 1, 'A-02'],
    [0, 20, 1, 'B-01'],
    [1, 1, -1, 'A-20'],
    [0, 1, -1, undefined],
    [1, 20, 1, undefined],
  ])('from row %i bay %i, a step of %i reaches %s', (row, bay, step, reached) => {
    expect(codeOf(adjacentBay(rows, { row: rows[row], bay }, step))).toBe(reached);
  });
});
