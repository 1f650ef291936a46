import fc from 'fast-check';
import { expect, it } from 'vitest';

import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { packRows, packSite, unpackRows, unpackSite } from '@shared/rules/packing';
import { findFinding } from '@shared/rules/siteData';
import { packedSiteSchema } from '@shared/schema/packed';

import { change, newCheck, newInspection, newPhoto, newRow } from '../support/intents';
import { admin, ledger, manager, START } from './ledger';

const upTo = (max) => fc.integer({ min: 1, max });
const kg = fc.option(fc.double({ min: 0.1, max: 100_000, noNaN: true }));
const step = fc.record({
  kind: fc.constantFrom('location', 'bay', 'check', 'finding'),
  place: fc.tuple(upTo(200), upTo(15), upTo(4)),
  ratedCapacityKg: kg,
  declaredLoadKg: kg,
  text: fc.string({ unit: 'binary' }).map((text) => `Bent ${text}`),
  photoCount: fc.nat(3),
  rowIndex: fc.nat(2),
  offsetMs: fc.integer({ min: -86_400_000, max: 86_400_000 }),
  hasLocation: fc.boolean(),
});

function siteAfter(steps) {
  const rowShape = { bayCount: 200, levelCount: 15, positionCount: 4 };
  const book = ledger(rowShape);
  const otherRows = ['B', 'C'].map((code) => newRow(book.siteId, { code, ...rowShape }));
  for (const row of otherRows) book.apply(admin, row);
  const rowIds = [book.rowId, ...otherRows.map((row) => row.entityId)];
  const inspection = newInspection(book.siteId);
  book.apply(admin, inspection);
  for (const {
    kind,
    place,
    text,
    photoCount,
    rowIndex,
    offsetMs,
    hasLocation,
    ...capacity
  } of steps) {
    const [bay, level, position] = place;
    const bayId = bayIdOf(rowIds[rowIndex], bay);
    if (kind === 'bay') book.apply(admin, change('bay', bayId, capacity));
    if (kind === 'check') book.apply(admin, newCheck(inspection.entityId, bayId));
    if (kind === 'location') {
      book.apply(admin, change('palletLocation', book.locationId(...place), capacity));
      expect(book.location(...place).declaredLoadKg).toBe(capacity.declaredLoadKg);
    }
    if (kind === 'finding') {
      const id = book.record(bay, {
        bayId,
        locationId: hasLocation ? locationIdOf(bayId, { bay, level, position }) : null,
        description: text,
        createdAt: new Date(START + offsetMs).toISOString(),
      });
      for (let count = 0; count < photoCount; count += 1) book.apply(admin, newPhoto(id));
      book.edit(admin, id, { recommendedAction: text }, 1);
      book.edit(manager, id, { recommendedAction: 'Replace' }, 1);
    }
  }
  return book.data;
}

it('round-trips any site through its downloaded form', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const data = siteAfter(steps);
      const sent = JSON.stringify(packSite(data));
      expect(unpackSite(packedSiteSchema.parse(JSON.parse(sent)))).toEqual(data);
    }),
    { seed: 208043, numRuns: 100 },
  );
});

it('round-trips any rows through their stored form', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const { site, contents } = siteAfter(steps);
      const stored = JSON.stringify(packRows([...contents]));
      expect(unpackRows(JSON.parse(stored), site.id)).toEqual([...contents]);
    }),
    { seed: 208043, numRuns: 100 },
  );
});

it('leaves a site as it was when a later edit is made over it', () => {
  const book = ledger();
  const id = book.record(1);
  const load = (declaredLoadKg) =>
    book.apply(admin, change('palletLocation', book.locationId(1, 1, 1), { declaredLoadKg }));
  load(100);
  const earlier = book.data;
  const copy = structuredClone(earlier);
  load(200);
  book.edit(admin, id, { bayId: book.bayId(2) });
  book.addRepairPhoto(id);
  expect(earlier).toEqual(copy);
});

it('finds a finding where each version of the site has it', () => {
  const book = ledger();
  const otherRow = newRow(book.siteId, { code: 'Z', y: 20 });
  book.apply(admin, otherRow);
  const otherBayId = bayIdOf(otherRow.entityId, 1);
  const without = book.data;
  const id = book.record(1);
  const recorded = book.data;
  book.edit(admin, id, { bayId: otherBayId });
  const bayIds = [without, recorded, book.data].map((data) => findFinding(data, id)?.bayId);
  expect(bayIds).toEqual([undefined, book.bayId(1), otherBayId]);
});
