import { describe, expect, test } from 'vitest';

import { LOCALES } from '@/i18n';
import { isNamedField, valueText } from '@/screens/syncCenter/fieldText';
import { operationLines, subjectText } from '@/screens/syncCenter/itemText';
import { subjectOf } from '@/sync/subject';
import { deficiencyActions, deficiencyFields } from '@shared/schema/deficiency';
import { bayFields, palletLocationFields, rackRowFields, siteFields } from '@shared/schema/layout';

import { ledger } from '../rules/ledger';
import { change, newCheck, newInspection, newPhoto, removal } from '../support/intents';

const book = ledger();
const id = book.record(3, { priority: 'high' });
const inspection = newInspection(book.siteId);
const wording = { ...LOCALES.en, rows: book.data.rows };

describe('a queued change', () => {
  test.each([
    ['High · Beam · A-03-2 / Photo of the repair', newPhoto(id, { kind: 'repair' })],
    ['High · Beam · A-03-2 / Photo removed', removal('photo', id, { deficiencyId: id })],
    [
      'High · Beam · A-03-2 / Status: Repair scheduled',
      change('deficiency', id, {
        status: 'repair_scheduled',
        dismissReason: null,
        siteId: book.siteId,
      }),
    ],
    [
      'High · Beam · A-03-2 / Re-check: Still there',
      change('deficiency', id, { recheck: 'still_there' }),
    ],
    [
      'High · Beam · A-03-2 / Bay: A-04 / Position: Level 1, left',
      change('deficiency', id, { bayId: book.bayId(4), componentPosition: 'level:1 side:left' }),
    ],
    [
      'Site North Hall / Time to repair a Medium: 14 days',
      change('site', book.siteId, { mediumDueDays: 14 }),
    ],
    [
      'Row A / Distance from the left: 0 m / Rotation: 90°',
      change('rackRow', book.rowId, { x: 0, rotationDeg: 90 }),
    ],
    ['Row A / Row deleted', removal('rackRow', book.rowId)],
    [
      'Location A-01-2-1 / Declared load: 1,050.5 kg',
      change('palletLocation', book.locationId(1, 2, 1), { declaredLoadKg: 1050.5 }),
    ],
    ['Assessment / Started', inspection],
    ['Bay A-02 / Checked – OK', newCheck(inspection.entityId, book.bayId(2))],
  ])('reads "%s"', (text, operation) => {
    const subject = subjectText(wording.t, operation.entity, subjectOf(book.data, operation));
    expect([subject, ...operationLines(wording, operation)].join(' / ').replace(/\s/g, ' ')).toBe(
      text,
    );
  });

  test('has a name for every field that a user can change', () => {
    const schemas = [
      siteFields,
      rackRowFields,
      bayFields,
      palletLocationFields,
      deficiencyFields,
      deficiencyActions,
    ];
    const fields = schemas.flatMap(({ shape }) => Object.keys(shape));
    expect(fields.filter((field) => !isNamedField(field))).toEqual([]);
  });

  test('says what a missing rating means for a row, a bay and a location', () => {
    const texts = ['rackRow', 'bay', 'palletLocation'].map((entity) =>
      valueText(wording, entity, 'ratedCapacityKg', null),
    );
    expect(texts).toEqual(['Not rated', 'Same as the row', 'Same as the bay']);
  });

  test('shows no id once its site has left the device', () => {
    expect(valueText({ ...wording, rows: undefined }, 'deficiency', 'bayId', book.bayId(4))).toBe(
      'Changed',
    );
  });
});
