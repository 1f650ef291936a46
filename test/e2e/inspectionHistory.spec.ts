import { change, newCheck, newInspection } from '../support/intents';
import { expect, test } from './support';
import { button } from './support/recording';

/** Four completed inspections. Only the oldest has a bay marked OK. */
async function openInspections({ org, device }) {
  const site = await org.addSite();
  for (const dayOfMonth of [1, 2, 3, 4]) {
    const start = newInspection(site.id);
    const checks = dayOfMonth === 1 ? [newCheck(start.entityId, site.bayId('A', 1))] : [];
    const completion = change('inspection', start.entityId, {
      state: 'completed',
      skippedReason: 'Aisle closed',
      completedAt: new Date(Date.UTC(2025, 2, dayOfMonth)).toISOString(),
    });
    await org.push(start, ...checks, completion);
  }
  const tablet = await device(await org.invite('inspector', { siteIds: [site.id] }));
  await tablet.page.goto(`/app/sites/${site.id}/inspections`);
  const cards = tablet.page.getByTestId('inspection-card');
  await expect(cards).toHaveCount(3);
  return { tablet, page: tablet.page, cards };
}

test('an inspection older than the offline copy opens with its bay results', async ({
  org,
  device,
}) => {
  const { page, cards } = await openInspections({ org, device });

  await button(page, 'Show older inspections').click();
  await expect(cards).toHaveCount(4);
  await cards.last().click();

  await expect(page.getByTestId('bay-line').filter({ hasText: 'A-01' })).toContainText('OK');
  await expect(page.getByTestId('bay-line').filter({ hasText: 'A-02' })).toContainText('Skipped');
});

test('older inspections fail with a message offline, and load after reconnecting', async ({
  org,
  device,
}) => {
  const { tablet, page, cards } = await openInspections({ org, device });
  await tablet.goOffline();

  await button(page, 'Show older inspections').click();
  await expect(page.getByRole('alert')).toContainText('connection');

  await tablet.goOnline();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toHaveCount(0);
  await button(page, 'Show older inspections').click();
  await expect(cards).toHaveCount(4);
});
