import type { Page } from '@playwright/test';

import { locationIdOf } from '@shared/rules/ids';

import { change } from '../support/intents';
import { expect, expectAccessible, test, type TestSite } from './support';
import { getRowTexts } from './support/lists';
import { bayPath, button, expectPending, shown } from './support/recording';

const rows = (page: Page) => page.getByTestId('location-row');
const rowOf = (page: Page, code: string) => rows(page).filter({ hasText: code });
const dialog = (page: Page) => page.getByRole('dialog');
const save = (page: Page) => dialog(page).getByRole('button', { name: 'Save' }).click();

function setLocation(site: TestSite, [bay, level, position]: number[], fields: object) {
  const id = locationIdOf(site.rowId('A'), { bay, level, position });
  return change('palletLocation', id, { siteId: site.id, ...fields }, 0);
}

async function openCapacity({ page }: { page: Page }, site: TestSite) {
  await page.goto(`/app/sites/${site.id}/capacity`);
  await expect(rows(page).first()).toBeVisible();
  return page;
}

async function edit(page: Page, code: string, fields: Record<string, string>, target?: string) {
  await rowOf(page, code).click();
  if (target) await page.getByRole('radio', { name: target }).click();
  for (const [label, text] of Object.entries(fields))
    await dialog(page).getByLabel(label).fill(text);
}

test('Check 5: set rated 1000 kg and declared 1050 kg on a location. It shows 105.0% and "Over capacity"', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const page = await openCapacity(await device(await org.invite('manager')), site);
  await expect(rowOf(page, 'A-01-2-1')).toContainText('Not rated');

  await edit(page, 'A-01-2-1', { 'Rated capacity': '1000', 'Declared load': '1050' });
  await save(page);
  await expect(rowOf(page, 'A-01-2-1')).toContainText('105.0%');
  await expect(rowOf(page, 'A-01-2-1')).toContainText('Over capacity');

  await expectPending(page, 0);
  const other = await openCapacity(await device(org.admin), site);
  await expect(rowOf(other, 'A-01-2-1')).toContainText('105.0%');
});

test('a load typed with a decimal comma gives the right number or a question, never a wrong one', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{ ratedCapacityKg: 2000 }] });
  const page = await openCapacity(await device(org.admin), site);
  const field = dialog(page).getByLabel('Declared load');

  await rowOf(page, 'A-01-1-1').click();
  for (const [typed, message] of [
    ['1,050', 'two ways'],
    ['-5', 'from 0 to 100,000'],
    ['1.050', 'two ways'],
    ['heavy', 'digits only'],
  ]) {
    await field.fill(typed);
    await save(page);
    await expect(dialog(page).getByRole('alert')).toContainText(message);
    await expect(field).toHaveValue(typed);
  }
  await dialog(page).getByRole('button', { name: 'Cancel' }).click();

  for (const [typed, shown] of [
    ['1050,5', '1,050.5 kg'],
    ['0', '0.0%'],
    [' 1 050,5 kg', '1,050.5 kg'],
    ['', 'Load not declared'],
  ]) {
    await edit(page, 'A-01-1-1', { 'Declared load': typed });
    await save(page);
    await expect(rowOf(page, 'A-01-1-1')).toContainText(shown);
  }
});

test('editing only a load sends no rating, so the location still follows its row', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{ ratedCapacityKg: 1000 }] });
  const page = await openCapacity(await device(org.admin), site);

  await edit(page, 'A-01-1-1', { 'Declared load': '900' });
  await expect(dialog(page).getByLabel('Rated capacity')).toHaveValue('1000');
  const pushed = page.waitForRequest('**/sync/push');
  await save(page);

  const [{ payload }] = (await pushed).postDataJSON();
  expect(payload).toMatchObject({ declaredLoadKg: 900 });
  expect(payload).not.toHaveProperty('ratedCapacityKg');
  await expect(rowOf(page, 'A-01-1-1')).toContainText('Near capacity');
});

test('rating a bay or row offline says that it replaces the ratings beneath, and does', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  await org.push(setLocation(site, [1, 1, 1], { ratedCapacityKg: 500, declaredLoadKg: 400 }));
  const tablet = await device(await org.invite('manager'));
  const page = await openCapacity(tablet, site);
  await tablet.goOffline();

  await edit(page, 'A-01-1-2', {}, 'Whole bay');
  await expect(dialog(page)).toContainText('replaces the rating of every location in bay A-01');
  await save(page);
  await expect(dialog(page).getByRole('alert')).toHaveText('Enter a number');
  await dialog(page).getByLabel('Rated capacity').fill('800');
  await save(page);
  await expect(rowOf(page, 'A-01-1-1')).toContainText('50.0%');
  await expect(rowOf(page, 'A-02-1-1')).toContainText('Not rated');

  await edit(page, 'A-02-1-1', { 'Rated capacity': '1600' }, 'Whole row');
  await expect(dialog(page)).toContainText('row A (24 locations in all)');
  await save(page);
  await expect(rowOf(page, 'A-01-1-1')).toContainText('25.0%');
  await expect(rowOf(page, 'A-02-1-1')).toContainText('1,600 kg');
});

test('the filters and the search narrow the table, and a load on a blocked location is flagged', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{ ratedCapacityKg: 1000 }] });
  await org.addDeficiency(site.id, site.bayId('A', 2), { priority: 'high' });
  await org.push(
    setLocation(site, [2, 1, 1], { declaredLoadKg: 1200 }),
    setLocation(site, [2, 1, 2], { declaredLoadKg: 0 }),
    setLocation(site, [4, 3, 2], { declaredLoadKg: 999.6 }),
  );
  const page = await openCapacity(await device(org.admin), site);

  await page.getByRole('checkbox', { name: 'Over capacity 2' }).click();
  await expect(rows(page)).toHaveCount(2);
  await expect(rowOf(page, 'A-04-3-2')).toContainText('100.0%');
  await page.getByRole('checkbox', { name: 'Blocked 6' }).click();
  await expect(page.getByText('7 locations')).toBeVisible();
  await expect(rows(page).filter({ hasText: 'Load on a blocked location' })).toContainText(
    'A-02-1-1',
  );

  await page.getByRole('searchbox').fill('a3');
  await expect(page.getByText('No locations match these filters')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('searchbox').fill('a-03-2');
  await expect
    .poll(() => getRowTexts(rows(page)))
    .toEqual([expect.stringContaining('A-03-2-1'), expect.stringContaining('A-03-2-2')]);
});

test('scrolling reaches the last of a thousand locations while drawing only a few', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{ bayCount: 200 }] });
  const page = await openCapacity(await device(org.admin), site);

  await expect(async () => {
    await page
      .getByTestId('location-table')
      .evaluate((table) => (table.scrollTop = table.scrollHeight));
    await expect(rowOf(page, 'A-200-3-2')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await rows(page).count()).toBeLessThan(100);

  await page.getByRole('searchbox').fill('a');
  await expect(rowOf(page, 'A-01-1-1')).toBeInViewport();
});

test('a manager edits a location from Bay detail', async ({ org, device }) => {
  const site = await org.addSite({ rows: [{ ratedCapacityKg: 2000 }] });
  const { page } = await device(await org.invite('manager'));
  await page.goto(bayPath(site, 3));

  await button(page, 'Edit capacity').click();
  await dialog(page).getByRole('combobox').selectOption({ label: 'A-03-2-2' });
  await dialog(page).getByLabel('Declared load').fill('1701');
  await save(page);
  await expect(dialog(page)).toBeHidden();
  await expect(shown(page, '85.1%').first()).toBeVisible();

  await openCapacity({ page }, site);
  await page.getByRole('searchbox').fill('a3');
  await expect(rowOf(page, '85.1%')).toContainText('A-03-2-2');
});

test('an inspector reads capacities but is offered no edit', async ({ org, device }) => {
  const site = await org.addSite({ rows: [{ ratedCapacityKg: 1000 }] });
  const inspector = await org.invite('inspector', { siteIds: [site.id] });
  const page = await openCapacity(await device(inspector), site);

  await expect(rowOf(page, 'A-01-1-1')).toContainText('1,000 kg');
  await expect(page.getByTestId('location-table').getByRole('button')).toHaveCount(0);
  await expectAccessible(page);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Capacity and its dialog are accessible in ${colorScheme}`, async ({ org, device }) => {
    const site = await org.addSite({ rows: [{ ratedCapacityKg: 1000, levelCount: 1 }] });
    await org.addDeficiency(site.id, site.bayId('A', 1), { priority: 'high' });
    await org.push(
      ...[1200, 950, 300].map((declaredLoadKg, at) =>
        setLocation(site, [at + 1, 1, 1], { declaredLoadKg }),
      ),
    );
    const page = await openCapacity(await device(org.admin, { colorScheme }), site);
    await expectAccessible(page);

    await rowOf(page, 'A-01-1-1').click();
    await expect(dialog(page)).toContainText('Unload it');
    await expectAccessible(page);
  });
}
