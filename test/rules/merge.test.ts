import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { change } from '../support/intents';
import { inspector, ledger, manager, minute, person } from './ledger';

const DISMISS = { status: 'dismissed', dismissReason: 'Paint only' };

/** Two people edit the same version, and the check runs for each order of arrival. */
function inBothOrders(setUp, first, second, check) {
  const edits = [
    [person('manager'), first],
    [person('manager'), second],
  ];
  for (const order of [edits, [...edits].reverse()]) {
    const book = ledger();
    const id = setUp(book);
    const { version } = book.finding(id);
    const results = order.map(([who, payload]) => book.edit(who, id, payload, version));
    check(book, id, results);
  }
}

const repairable = (priority) => (book) => {
  const id = book.record(2, { priority });
  book.addRepairPhoto(id);
  return id;
};

describe('two unaware edits', () => {
  it('give Repaired over a later Dismissed, and list the loser', () => {
    const later = { ...DISMISS, updatedAt: minute(9) };
    inBothOrders(repairable('high'), { status: 'repaired' }, later, (book, id, results) => {
      expect(results).toEqual(['applied', 'conflict']);
      expect(book.finding(id)).toMatchObject({
        status: 'repaired',
        dismissReason: null,
        needsReview: false,
      });
      expect(book.conflicts()).toMatchObject([
        { field: 'status', kept: { value: 'repaired' }, lost: { value: 'dismissed' } },
      ]);
    });
  });

  it('give the later text, and list the loser', () => {
    const earlier = { description: 'Earlier', updatedAt: minute(1) };
    const later = { description: 'Later', updatedAt: minute(2) };
    inBothOrders(repairable('low'), earlier, later, (book, id) => {
      expect(book.finding(id).description).toBe('Later');
      expect(book.conflicts()).toMatchObject([{ lost: { value: 'Earlier', at: minute(1) } }]);
    });
  });

  it('are no conflict on different fields or with equal values', () => {
    const first = { description: 'Bent twice', priority: 'medium' };
    const second = { recommendedAction: 'Replace', priority: 'medium' };
    inBothOrders(repairable('low'), first, second, (book, id, results) => {
      expect(results).toEqual(['applied', 'applied']);
      expect(book.finding(id)).toMatchObject({ ...first, ...second });
    });
  });

  it("are no conflict when both are one device's, even with its clock set back", () => {
    const book = ledger();
    const id = book.record(1);
    book.edit(manager, id, { description: 'First', updatedAt: minute(9) }, 1);
    expect(book.edit(manager, id, { description: 'Second', updatedAt: minute(2) }, 1)).toBe(
      'applied',
    );
    expect(book.finding(id).description).toBe('Second');
  });
});

describe('a High closed or lowered by someone who had not seen it', () => {
  const reopenedOnce = (book) => {
    const id = repairable('high')(book);
    book.edit(manager, id, DISMISS);
    book.edit(manager, id, { status: 'open', reopenReason: 'Still bent' });
    return id;
  };

  it.each([
    ['dismissed', 'medium', { priority: 'high' }, DISMISS],
    ['repaired', 'low', { priority: 'high' }, { status: 'repaired' }],
    ['lowered', 'medium', { priority: 'high' }, { priority: 'low', updatedAt: minute(9) }],
    ['repaired while it got worse', 'high', { recheck: 'worse' }, { status: 'repaired' }],
    ['lowered while it got worse', 'high', { recheck: 'worse' }, { priority: 'medium' }],
  ])('needs review and keeps blocking when %s', (_, priority, alarm, calm) => {
    inBothOrders(repairable(priority), alarm, calm, (book, id) => {
      expect(book.finding(id).needsReview).toBe(true);
      expect(book.blockedBays()).toEqual([2]);
    });
  });

  it('needs review when its closer missed the reopening', () => {
    const book = ledger();
    const id = reopenedOnce(book);
    book.edit(inspector, id, { status: 'repaired' }, 1);
    expect(book.finding(id)).toMatchObject({ status: 'repaired', needsReview: true });
  });

  it.each([
    ['confirmed', { status: 'dismissed', needsReview: false }, []],
    ['restored', { status: 'open', priority: 'high', needsReview: false }, [2]],
  ])('can be %s by a manager alone', (review, outcome, blocked) => {
    inBothOrders(repairable('medium'), { priority: 'high' }, DISMISS, (book, id) => {
      expect(book.edit(inspector, id, { review })).toBe('forbidden');
      book.edit(manager, id, { review });
      expect(book.finding(id)).toMatchObject(outcome);
      expect(book.blockedBays()).toEqual(blocked);
    });
  });

  it('is judged as closed by an author whose own reopening has lost', () => {
    const book = ledger();
    const id = book.record(2, { priority: 'high' });
    book.edit(person('manager'), id, DISMISS, 1);
    book.edit(manager, id, DISMISS, 1);
    book.edit(manager, id, { status: 'open', reopenReason: 'Still bent' }, 1);
    expect(book.edit(manager, id, { priority: 'medium' }, 3)).toBe('deficiency_closed');
    book.edit(manager, id, { review: 'restored' }, 3);
    expect(book.finding(id)).toMatchObject({ status: 'open', needsReview: false });
  });

  it('still needs review after an inspector repairs it', () => {
    const lower = { priority: 'low', updatedAt: minute(9) };
    inBothOrders(repairable('medium'), { priority: 'high' }, lower, (book, id) => {
      book.edit(inspector, id, { status: 'repaired' });
      expect(book.finding(id).needsReview).toBe(true);
    });
  });
});

describe('any edits by three devices', () => {
  const payload = fc.oneof(
    fc.record({ priority: fc.constantFrom('high', 'medium', 'low') }),
    fc.record({ description: fc.constantFrom('Bent', 'Torn', 'Twisted') }),
    fc.record({ recheck: fc.constantFrom('worse', 'still_there') }),
    fc.record({
      status: fc.constantFrom('open', 'repair_scheduled', 'dismissed', 'repaired'),
      dismissReason: fc.constantFrom('Paint only', 'Duplicate'),
      reopenReason: fc.constant('Still bent'),
    }),
  );
  const edit = fc.record({ device: fc.nat(2), payload });

  function outcome(priority, edits, arrival) {
    const book = ledger();
    const id = repairable(priority)(book);
    const people = [0, 1, 2].map(() => person('manager'));
    const unsent = edits.map((made, at) => ({ ...made, updatedAt: minute(at + 1) }));
    for (const device of arrival) {
      const next = unsent.findIndex((made) => made.device === device);
      const [{ payload, updatedAt }] = unsent.splice(next, 1);
      book.apply(people[device], change('deficiency', id, { ...payload, updatedAt }));
    }
    const { status, dismissReason, description, needsReview, ...finding } = book.finding(id);
    return { status, dismissReason, description, needsReview, priority: finding.priority };
  }

  it('give the same deficiency in any order of arrival', () => {
    const story = fc.array(edit, { minLength: 2, maxLength: 8 }).chain((edits) => {
      const devices = edits.map(({ device }) => device);
      const arrival = fc.shuffledSubarray(devices, { minLength: devices.length });
      return fc.tuple(fc.constant(edits), arrival, arrival);
    });
    fc.assert(
      fc.property(fc.constantFrom('high', 'medium'), story, (priority, [edits, one, other]) => {
        expect(outcome(priority, edits, one)).toEqual(outcome(priority, edits, other));
      }),
      { seed: 15635, numRuns: 500 },
    );
  });
});
