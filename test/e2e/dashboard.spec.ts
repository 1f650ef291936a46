import type { Page } from '@playwright/test';

import { locationIdOf } from '@shared/rules/ids';

import { change, newCheck, newDeficiency, newInspection } from '../support/intents';
import { expect, expectAccessible, test } from './support';
import { openDashboard } from './support/dashboard';
import { chip, daysAgo, expectListed, tab } from './support/lists';
import { button, shown } from './support/recording';

/** A-01 is blocked, with one location over capacity; another is over capacity in A-02. */
async function inspectedSite(org) {
  const site = await org.addSite({ rows: [{ ratedCapacityKg: 1000 }] });
  const inspection = newInspection(site.id);
  const inspectionId = inspection.entityId;
  const finding = (bay, fields) => newDeficiency(site.id, site.bayId('A', bay), fields);
  const overload = (bay) => {
    const id = locationIdOf(site.rowId('A'), { bay, level: 1, position: 1 });
    return change('palletLocation', id, { siteId: site.id, declaredLoadKg: 1200 }, 0);
  };
  await org.push(
    inspection,
    finding(1, { priority: 'high', inspectionId }),
    finding(2, { createdAt: daysAgo(40), inspectionId }),
    finding(3, { priority: 'low', componentType: 'safety_lock', inspectionId }),
    newCheck(inspectionId, site.bayId('A', 4)),
    change('inspection', inspectionId, { state: 'completed' }),
    overload(1),
    overload(2),
  );
  return site;
}

/** Uses `click()`, because `tap()` can resolve before the handler sets aria-busy. */
async function refreshUntilIdle(page: Page) {
  await button(page, 'Refresh').click();
  await expect(button(page, 'Refresh')).toHaveAttribute('aria-busy', 'false');
}

test('each segment, bar and tile opens the list that it counted', async ({ org, device }) => {
  const site = await inspectedSite(org);
  const { page } = await device(await org.invite('manager'));
  await openDashboard(page, site);
  const ring = page.getByRole('img', { name: '3 deficiencies' });

  const drillDowns = [
    [() => ring.tap({ position: { x: 94, y: 174 } }), ['A-02-2']],
    [() => button(page, 'High 1').tap(), ['A-01-2']],
    [() => button(page, 'Safety lock 1, Low 1').tap(), ['A-03-2']],
    [() => button(page, '2 Overdue').tap(), ['A-01-2', 'A-02-2']],
    [() => button(page, '0 Needs review').tap(), []],
    [() => ring.tap(), ['A-01-2', 'A-02-2', 'A-03-2']],
  ];
  for (const [tap, codes] of drillDowns) {
    await tap();
    await expect(shown(page, `${codes.length} of 3`)).toBeVisible();
    await expectListed(page, codes);
    await tab(page, 'Dashboard').tap();
  }
});

test('a location both blocked and over capacity counts once, and the cards lead on', async ({
  org,
  device,
}) => {
  const site = await inspectedSite(org);
  const { page } = await device(await org.invite('manager'));
  await openDashboard(page, site);

  await expect(button(page, '7 of 24 Over capacity or blocked')).toBeVisible();
  await expect(button(page, 'Blocked 6')).toBeVisible();
  await button(page, 'Over capacity 2').tap();
  await expect(chip(page, 'Over capacity', 2)).toBeChecked();
  await expect(chip(page, 'Blocked')).not.toBeChecked();

  await tab(page, 'Dashboard').tap();
  const inspection = page.getByRole('button', { name: /^Latest inspection/ });
  await expect(inspection).toContainText(/Test admin.*Completed.*4 of 4 bays/);
  await inspection.tap();
  await expect(page).toHaveURL(/\/inspections$/);

  await tab(page, 'Dashboard').tap();
  await button(page, 'See the layout').tap();
  await expect(page).toHaveURL(/\/layout$/);
});

test('the dashboard refreshes every 60 s online, and shows local data under a banner offline', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const tablet = await device(await org.invite('manager'));
  const { page } = tablet;
  await page.clock.install();
  await openDashboard(page, site);
  await expect(shown(page, 'No open deficiencies')).toBeVisible();

  for (const bay of [1, 2]) {
    // fastForward would fire the timeout of any request that is still in flight.
    await refreshUntilIdle(page);
    await org.addDeficiency(site.id, site.bayId('A', bay), { priority: 'high' });
    await page.clock.fastForward(60_000);
    await expect(button(page, `High ${bay}`)).toBeVisible();
  }

  await tablet.goOffline();
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(shown(page, '2 High deficiencies')).toBeVisible();
  await page.clock.fastForward(3 * 3_600_000);
  await expect(shown(page, 'Last synced 3 hours ago')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the dashboard passes axe in ${colorScheme}`, async ({ org, device }) => {
    const sites = [await inspectedSite(org), await org.addSite()];
    const { page } = await device(org.admin, { colorScheme });
    for (const site of sites) {
      await openDashboard(page, site);
      await expectAccessible(page);
    }
  });
}
