import { describe, expect, test } from 'vitest';

import { LOCALES } from '@/i18n';
import { describeProblem } from '@/i18n/describeProblem';
import { messages } from '@/i18n/messages';
import { readEmail, readNumber, readOptionalNumber, readText } from '@/i18n/readInput';
import { LIMITS } from '@shared/schema/limits';

function placeholdersByKey(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${[...new Set(value.match(/%\{\w+\}/g))].sort().join(' ')}`]
      : placeholdersByKey(value, `${prefix}${key}.`),
  );
}

const { en, fr, es } = LOCALES;
const plainSpaces = (text) => text.replace(/\s/g, ' ');

describe.each(Object.entries(messages))('the %s messages', (_, feature) => {
  test.each(['fr', 'es'])('have the same keys and placeholders in %s as in English', (language) => {
    expect(placeholdersByKey(feature[language]).sort()).toEqual(
      placeholdersByKey(feature.en).sort(),
    );
  });
});

describe('translating', () => {
  test('counts zero as singular in French only', () => {
    expect(en.t('common.waitingToSync', { count: 0 })).toBe('0 items waiting to sync');
    expect(en.t('common.waitingToSync', { count: 1 })).toBe('1 item waiting to sync');
    expect(fr.t('common.waitingToSync', { count: 0 })).toBe('0 élément à synchroniser');
    expect(es.t('common.waitingToSync', { count: 0 })).toBe('0 elementos por sincronizar');
  });

  test('words a known problem, and passes on the server’s words for an unknown one', () => {
    expect(describeProblem(fr.t, { code: 'reason_required', message: '' })).toBe(
      'Un motif est requis',
    );
    expect(describeProblem(fr.t, { code: 'from_the_future', message: 'No way' })).toBe('No way');
  });

  test('writes numbers as the language does', () => {
    expect(es.t('common.waitingToSync', { count: 12000 })).toBe('12.000 elementos por sincronizar');
  });

  test('leaves placeholders and replacement patterns in a value as they were typed', () => {
    expect(en.t('problems.text.length', { min: '%{max} $& _#$#_', max: '{{min}}' })).toBe(
      'Use %{max} $& _#$#_ to {{min}} characters',
    );
  });
});

describe('formatting', () => {
  test('gives a percentage one decimal', () => {
    expect(en.format.percent(105)).toBe('105.0%');
    expect(plainSpaces(fr.format.percent(105))).toBe('105,0 %');
  });

  test('groups the digits of a weight', () => {
    expect(plainSpaces(en.format.kg(1050.5))).toBe('1,050.5 kg');
    expect(plainSpaces(fr.format.kg(1050.5))).toBe('1 050,5 kg');
  });

  test('words an age', () => {
    const now = Date.parse('2026-03-10T12:00:00Z');
    expect(en.format.relative('2026-03-07T12:00:00Z', now)).toBe('3 days ago');
    expect(es.format.relative('2026-03-07T12:00:00Z', now)).toBe('hace 3 días');
    expect(fr.format.relative(now - 5000, now)).toBe('à l’instant');
  });
});

describe('reading a field', () => {
  test('takes a decimal comma, and asks about a number that reads two ways', () => {
    expect(readNumber(en.t, ' 80,5 ', LIMITS.siteSizeM)).toEqual({ value: 80.5 });
    expect(readNumber(en.t, '1,050', LIMITS.siteSizeM).error).toMatch(/two ways/);
  });

  test.each([1.125, 80.5, 1050, 4999.999])('reads %d back from its starting text', (value) => {
    for (const { t, format } of [en, fr, es]) {
      expect(readNumber(t, format.typed(value), LIMITS.siteSizeM)).toEqual({ value });
    }
  });

  test('names the range', () => {
    expect(readNumber(en.t, '0', LIMITS.siteSizeM).error).toBe('Enter a number from 1 to 5,000');
  });

  test('allows a blank number only where it is optional', () => {
    expect(readOptionalNumber(en.t, ' ', LIMITS.declaredLoadKg)).toEqual({ value: null });
    expect(readNumber(en.t, ' ', LIMITS.declaredLoadKg).error).toBe('Enter a number');
  });

  test('counts text in characters after trimming', () => {
    expect(readText(en.t, ' 🔧🔧 ', LIMITS.description).error).toBe('Use 3 to 500 characters');
    expect(readText(en.t, '🔧'.repeat(100), LIMITS.name).error).toBeUndefined();
    expect(readText(en.t, '  ', LIMITS.name).error).toBe('Fill in this field');
  });

  test('ignores the case and outer spaces of an email address', () => {
    expect(readEmail(en.t, ' Ana@Example.com ')).toEqual({ value: 'ana@example.com' });
    expect(readEmail(en.t, 'ana').error).toMatch(/email address/);
  });
});
