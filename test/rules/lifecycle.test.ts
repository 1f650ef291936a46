import { describe, expect, it } from 'vitest';

import { rowSafety } from '@shared/rules/blocking';
import { dueAt, isOverdue, takeMostUrgent } from '@shared/rules/lifecycle';

import { newDeficiency, newPhoto, removal } from '../support/intents';
import { inspector, ledger, manager, minute, person, START } from './ledger';

const DAY = 86_400_000;

describe('recording', () => {
  it.each([
    ['  ab ', 'invalid'],
    ['abc', 'applied'],
    ['🔧'.repeat(500), 'applied'],
    ['x'.repeat(501), 'invalid'],
  ])('counts a trimmed description in characters (%#)', (description, result) => {
    const book = ledger();
    const operation = newDeficiency(book.siteId, book.bayId(1), { description });
    expect(book.apply(inspector, operation)).toBe(result);
  });

  it('drops control characters and half emoji, and keeps the rest', () => {
    const book = ledger();
    const id = book.record(1, { description: 'Bent\u0000 \ud83dbadly\n🔧' });
    expect(book.finding(id).description).toBe('Bent badly\n🔧');
  });

  it('refuses a bay that the row never had, and a location of another bay', () => {
    const book = ledger();
    const record = (bayId, fields) =>
      book.apply(inspector, newDeficiency(book.siteId, bayId, fields));
    expect(record(book.bayId(5))).toBe('not_found');
    expect(record(book.bayId(0))).toBe('not_found');
    expect(record(book.locationId(1, 1, 1))).toBe('not_found');
    expect(record(book.bayId(1), { locationId: book.locationId(2, 1, 1) })).toBe('not_found');
  });

  it('takes the author from the sign-in, whatever the payload says', () => {
    const book = ledger();
    const id = book.record(1, { createdBy: manager.id, needsReview: true, version: 9 });
    expect(book.finding(id)).toMatchObject({
      createdBy: inspector.id,
      needsReview: false,
      version: 1,
    });
  });
});

describe('blocking', () => {
  it('lasts through a scheduled repair and ends with the repair', () => {
    const book = ledger();
    const id = book.record(2, { priority: 'high' });
    book.edit(inspector, id, { status: 'repair_scheduled' });
    expect(book.blockedBays()).toEqual([2]);
    expect(book.location(2, 3, 2).blocked).toBe(true);
    book.addRepairPhoto(id);
    book.edit(inspector, id, { status: 'repaired' });
    expect(book.blockedBays()).toEqual([]);
  });

  it.each([
    ['upright', 'level:1 side:left', [1, 2]],
    ['anchor', 'side:right face:rear', [2, 3]],
    ['bracing', 'Level 2, Right side', [2, 3]],
    ['safety_lock', 'level:1 side:left', [2]],
  ])('a High on %s at "%s" blocks bays %j', (componentType, componentPosition, bays) => {
    const book = ledger();
    book.record(2, { priority: 'high', componentType, componentPosition });
    expect(book.blockedBays()).toEqual(bays);
    expect([...rowSafety(book.content().findings).worst]).toEqual([[2, 'high']]);
  });

  it('follows a finding that moves, with its photos', () => {
    const book = ledger();
    const id = book.record(2, { priority: 'high', locationId: book.locationId(2, 1, 1) });
    book.apply(inspector, newPhoto(id));
    book.edit(inspector, id, { bayId: book.bayId(4) });
    expect(book.blockedBays()).toEqual([4]);
    expect(book.finding(id)).toMatchObject({ locationId: null, photos: [{ kind: 'finding' }] });
  });
});

describe('status', () => {
  it('needs a repair photo for Repaired, and a new one after each reopening', () => {
    const book = ledger();
    const id = book.record(1);
    book.apply(inspector, newPhoto(id));
    expect(book.edit(inspector, id, { status: 'repaired' })).toBe('repair_photo_required');
    book.addRepairPhoto(id);
    expect(book.edit(inspector, id, { status: 'repaired' })).toBe('applied');
    book.edit(manager, id, { status: 'open', reopenReason: 'Weld cracked' });
    expect(book.edit(inspector, id, { status: 'repaired' })).toBe('repair_photo_required');
    book.addRepairPhoto(id);
    expect(book.edit(inspector, id, { status: 'repaired' })).toBe('applied');
  });

  it('leaves dismissing and reopening to managers, each with a reason', () => {
    const book = ledger();
    const id = book.record(1);
    const dismiss = { status: 'dismissed', dismissReason: 'Paint only' };
    expect(book.edit(inspector, id, dismiss)).toBe('forbidden');
    expect(book.edit(manager, id, { ...dismiss, dismissReason: ' ' })).toBe('reason_required');
    expect(book.edit(manager, id, dismiss)).toBe('applied');
    expect(book.edit(manager, id, { status: 'repair_scheduled' })).toBe('status_not_allowed');
    expect(book.edit(manager, id, { priority: 'low' })).toBe('deficiency_closed');
    const reopen = { status: 'open', reopenReason: 'It is a dent' };
    expect(book.edit(inspector, id, reopen)).toBe('forbidden');
    expect(book.edit(manager, id, { status: 'open' })).toBe('reason_required');
    expect(book.edit(manager, id, reopen)).toBe('applied');
    expect(book.finding(id)).toMatchObject({ status: 'open', dismissReason: null });
  });

  it('keeps every change in the history, with who and when', () => {
    const book = ledger();
    const id = book.record(1);
    book.edit(manager, id, { priority: 'high', recheck: 'worse', updatedAt: minute(5) });
    book.edit(inspector, id, { recheck: 'still_there' });
    expect(book.finding(id).history).toMatchObject([
      { userName: 'The manager', updatedAt: minute(5), changes: { priority: ['medium', 'high'] } },
      { userName: 'The inspector', action: 'still_there', changes: {} },
    ]);
  });
});

describe('photos', () => {
  it('are removed by their author or a manager, but never the last proof of a repair', () => {
    const book = ledger();
    const id = book.record(1);
    const [first, second] = [book.addRepairPhoto(id), book.addRepairPhoto(id)];
    book.edit(inspector, id, { status: 'repaired' });
    const remove = (who, photoId) =>
      book.apply(who, removal('photo', photoId, { deficiencyId: id }));
    expect(remove(person('inspector'), first)).toBe('forbidden');
    expect(remove(manager, first)).toBe('applied');
    expect(remove(inspector, second)).toBe('repair_photo_required');
  });
});

describe('due dates', () => {
  it('run from when a deficiency became Medium; High is due at once and Low never', () => {
    const book = ledger();
    const id = book.record(1, { priority: 'low' });
    expect(dueAt(book.finding(id), 28)).toBeNull();
    book.edit(inspector, id, { priority: 'medium', updatedAt: minute(60) });
    expect(isOverdue(book.finding(id), 28, START + 28 * DAY)).toBe(false);
    expect(isOverdue(book.finding(id), 28, START + 29 * DAY)).toBe(true);
    book.edit(inspector, id, { priority: 'high', updatedAt: minute(90) });
    expect(dueAt(book.finding(id), 28)).toBe(Date.parse(minute(90)));
  });
});

describe('takeMostUrgent', () => {
  it('keeps the unresolved findings of the highest priorities, in their original order', () => {
    const repairedHigh = { priority: 'high', status: 'repaired' };
    const openLow = { priority: 'low', status: 'open' };
    const openMedium = { priority: 'medium', status: 'open' };
    const openHigh = { priority: 'high', status: 'open' };

    const mostUrgent = takeMostUrgent([repairedHigh, openLow, openMedium, openHigh], 2);

    expect(mostUrgent).toEqual([openMedium, openHigh]);
  });
});
