import { expect, it } from 'vitest';

import { bayIdOf } from '@shared/rules/ids';
import { SiteDraft } from '@shared/rules/siteDraft';
import { summarizeDraft, summarizeSite } from '@shared/rules/summary';

import { newRow } from '../support/intents';
import { admin, ledger } from './ledger';

it('counts a finding once when a draft raises it and moves it to another row', () => {
  const site = ledger();
  const otherRow = newRow(site.siteId, { code: 'Z', y: 20 });
  site.apply(admin, otherRow);
  site.record(1, { priority: 'low' });
  const finding = site.finding(site.record(2, { priority: 'medium' }));

  const draft = new SiteDraft(site.data);
  const bayId = bayIdOf(otherRow.entityId, 1);
  draft.put({ entity: 'deficiency', record: { ...finding, bayId, priority: 'high' } });

  const { openCounts } = summarizeDraft(draft, summarizeSite(site.data).openCounts);
  expect(openCounts).toEqual({ high: 1, medium: 0, low: 1 });
});
