import { describe, expect, test } from 'vitest';

import { LOCALES } from '@/i18n';
import { readForm } from '@/screens/record/readForm';
import { formOf } from '@/store/findingForms';
import { bayIdOf } from '@shared/rules/ids';

const bayId = bayIdOf(crypto.randomUUID(), 3);
const BENT_UPRIGHT = { componentType: 'upright', damages: ['bent'], priority: 'medium' };
const SAVED = {
  bayId,
  locationId: null,
  componentType: 'beam',
  componentPosition: 'level:2',
  priority: 'medium',
  description: 'Beam is bent',
  recommendedAction: '',
  status: 'open',
  dismissReason: null,
  photos: [],
  history: [],
};

function read(edits, finding?, language = 'en') {
  const form = formOf({ values: { bayId, edits }, photos: [] }, 'editing');
  return readForm(LOCALES[language].t, form, finding);
}

describe('a new finding', () => {
  test.each([
    ['en', 'Upright: bent, 4.5 mm gap over 1 m across the aisle.'],
    ['fr', 'Montant\u00a0: déformation, écart de 4,5 mm sur 1 m en travers de l’allée.'],
    ['es', 'Puntal: deformación, holgura de 4,5 mm en 1 m transversal al pasillo.'],
  ])('is described from its chips and gap in %s', (language, description) => {
    expect(read({ ...BENT_UPRIGHT, gap: ' 4,5 mm' }, undefined, language).fields).toMatchObject({
      description,
    });
  });

  test('gets a suggested priority but never a chosen one', () => {
    expect(read({ componentType: 'upright', gap: '12' })).toMatchObject({
      suggestedPriority: 'high',
      entries: { priority: null },
      fields: null,
    });
  });

  test('leaves out the damage and gap of a component that was chosen earlier', () => {
    const { fields } = read({
      ...BENT_UPRIGHT,
      componentType: 'beam',
      damages: ['bent', 'leaning'],
      gap: 'x',
    });
    expect(fields.description).toBe('Beam: bent.');
  });

  test.each([
    [' ab ', 'Use 3 to 500 characters'],
    ['x'.repeat(501), 'Use 3 to 500 characters'],
    ['🚧'.repeat(500), undefined],
  ])('has its description measured in characters (%#)', (description, error) => {
    expect(read({ ...BENT_UPRIGHT, description }).errors.description).toBe(error);
  });

  test('is refused with a gap that can be read two ways', () => {
    expect(read({ ...BENT_UPRIGHT, gap: '1,050' }).errors.gap).toMatch(/two ways/);
  });
});

describe('an edit', () => {
  test('sends only what the user changed, and shows what others changed', () => {
    const { entries, fields } = read(
      { description: ' Cracked too ' },
      { ...SAVED, priority: 'high' },
    );
    expect(entries.priority).toBe('high');
    expect(fields).toEqual({ description: 'Cracked too' });
  });

  test('needs a reason to dismiss, and sends none with another status', () => {
    expect(read({ status: 'dismissed', dismissReason: ' ' }, SAVED).fields).toBeNull();
    expect(read({ status: 'repair_scheduled', dismissReason: 'Paint' }, SAVED).fields).toEqual({
      status: 'repair_scheduled',
    });
  });

  test('cannot prove a second repair with the photo of the first', () => {
    const photographed = { ...SAVED, photos: [{ id: 'old', kind: 'repair' }] };
    const reopened = { ...photographed, history: [{ spentPhotoIds: ['old'] }] };
    expect(read({ status: 'repaired' }, photographed).fields).toEqual({ status: 'repaired' });
    expect(read({ status: 'repaired' }, reopened).fields).toBeNull();
  });
});
