import type { Page } from '@playwright/test';

import { inspectionCounts } from '@shared/rules/assessment';
import { unpackSite } from '@shared/rules/packing';

import { uniqueEmail } from '../support/testServer';
import { expect, test } from './support';
import { addRows, fillFields } from './support/plan';
import { button, expectPending, shown } from './support/recording';

const ROWS = 40;
const BAYS_PER_ROW = 50;

/** Counts in the page itself: each tap, each Enter, and each field that is typed in. */
async function countEffort(page: Page) {
  const steps = await page.evaluateHandle(() => {
    const seen = new Set<unknown>();
    addEventListener('pointerdown', (event) => seen.add(event), true);
    addEventListener('keydown', (event) => event.key === 'Enter' && seen.add(event), true);
    addEventListener('input', (event) => seen.add(event.target), true);
    return seen;
  });
  return () => steps.evaluate(({ size }) => size);
}

test('a new organization has a rated 20,000-location site and an inspector within 40 steps, who then assesses it offline', async ({
  org,
  device,
}) => {
  test.slow();
  const email = uniqueEmail('inspector');
  const desk = await device(null);
  const office = desk.page;
  const effort = await countEffort(office);

  await desk.signIn(org.admin);
  await button(office, 'New site').click();
  await fillFields(office, { Name: 'Central', City: 'Leeds', Width: '140', Depth: '120' });
  await button(office, 'Create site').click();
  await addRows(office, {
    'Number of rows': String(ROWS),
    'Bays per row': String(BAYS_PER_ROW),
    'Levels per bay': '5',
    'Rated capacity per location': '1200',
  });
  await office.getByRole('tab', { name: 'Capacity' }).click();
  await expect(shown(office, '20,000 locations')).toBeVisible();
  await expect(office.getByTestId('location-row').first()).toContainText('1,200 kg');
  await button(office, 'Back').click();
  await button(office, 'Users').click();
  await button(office, 'Invite user').click();
  await fillFields(office, { Name: 'Sam Reed', Email: email });
  await office.getByRole('checkbox', { name: 'Central' }).click();
  await button(office, 'Send invitation').click();
  await expect(office.getByTestId('user-row').first()).toContainText('Sam Reed');
  const steps = await effort();
  test.info().annotations.push({ type: 'steps', description: String(steps) });
  expect(steps).toBeGreaterThan(20);
  expect(steps).toBeLessThanOrEqual(40);

  const onServer = async () => {
    const [site] = (await org.api.get('/sites')).body.sites;
    return unpackSite((await org.api.get(`/sites/${site.id}/bundle`)).body);
  };
  await expect(async () => expect((await onServer()).rows.size).toBe(ROWS)).toPass();

  const tablet = await device({ email }, { viewport: 'portrait' });
  const { page } = tablet;
  await button(page, 'Download Central').click();
  await expect(shown(page, 'Available offline')).toBeVisible();
  await tablet.goOffline();
  await page.getByRole('group', { name: 'Central' }).getByRole('button').first().click();
  await page.getByRole('tab', { name: 'Inspections' }).click();
  await button(page, 'Start assessment').click();
  for (let row = 1; row <= ROWS; row += 1) {
    await expect(page.getByRole('button', { name: /^Open bay .*-01$/ })).toBeInViewport();
    await button(page, 'Rest of this row OK').click();
    await expect(button(page, 'Undo')).toBeVisible();
    if (row < ROWS) await button(page, 'Next row').click();
  }
  await button(page, 'Complete').click();
  await button(page, 'Complete assessment').click();
  await expect(page.getByTestId('assessment-summary')).toContainText(/Completed.*2,000 OK/);

  await tablet.goOnline();
  await expectPending(page, 0, 60_000);
  const data = await onServer();
  const [inspection] = data.inspections.values();
  expect(inspection).toMatchObject({ state: 'completed', inspectorName: 'Sam Reed' });
  expect(inspectionCounts(data, inspection)).toMatchObject({ ok: ROWS * BAYS_PER_ROW, skipped: 0 });
});
