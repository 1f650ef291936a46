import { expect, test } from './support';
import { siteCard } from './support/sites';

const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();
const selectedTab = (page) => page.getByRole('tab', { selected: true });

test('Back leads from a deep link up to the site list', async ({ org, device }) => {
  const site = await org.addSite();
  const bayPath = `/app/sites/${site.id}/bays/${site.bayId('A', 2)}`;
  const { page } = await device(org.admin);
  await page.goto(`${bayPath}/record`);
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeVisible();
  await expect(page).toHaveTitle('Record deficiency · Rackwalk');

  for (const path of [bayPath, `/app/sites/${site.id}/layout`, '/app/sites']) {
    await goBack(page);
    await expect(page).toHaveURL(path);
  }
  await expect(siteCard(page, site.name)).toBeVisible();
});

test('each tab has an address that the browser’s Back and a reload return to', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const { page } = await device(org.admin);
  await siteCard(page, site.name).getByRole('button').first().click();

  for (const name of ['Layout', 'Deficiencies', 'Inspections', 'Capacity', 'Dashboard']) {
    await page.getByRole('tab', { name }).press('Space');
    await expect(page).toHaveURL(`/app/sites/${site.id}/${name.toLowerCase()}`);
    await expect(page).toHaveTitle(`${name} · Rackwalk`);
  }
  await page.goBack();
  await expect(selectedTab(page)).toContainText('Capacity');
  await page.reload();
  await expect(selectedTab(page)).toContainText('Capacity');
  await goBack(page);
  await expect(page).toHaveURL('/app/sites');
});

test('a long list keeps its place and its few drawn rows under another screen', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{ bayCount: 10, levelCount: 15, positionCount: 4 }] });
  const { page } = await device(org.admin);
  await page.goto(`/app/sites/${site.id}/capacity`);
  const rows = page.getByTestId('location-row');
  const table = page.getByTestId('location-table');
  await expect(rows.first()).toBeVisible();
  await expect
    .poll(() => table.evaluate((list) => list.scrollHeight - list.clientHeight))
    .toBeGreaterThan(3000);
  await table.evaluate((list) => (list.scrollTop = 3000));

  await page.getByRole('button', { name: /^Sync center/ }).click();
  await page.getByRole('button', { name: 'Sync now' }).click();
  expect(await rows.count()).toBeLessThan(60);
  await goBack(page);
  await expect(table).toHaveJSProperty('scrollTop', 3000);
});

test('an address that leads nowhere offers the way back', async ({ org, device }) => {
  const site = await org.addSite();
  const { page } = await device(await org.invite('inspector'));
  for (const siteId of [site.id, 'not-a-site']) {
    await page.goto(`/app/sites/${siteId}/layout`);
    await expect(page.getByText('This site is no longer available')).toBeVisible();
  }
  await page.getByRole('button', { name: 'All sites' }).click();
  await expect(page).toHaveURL('/app/sites');

  await page.goto('/app/nothing/here');
  await expect(page.getByText('No warehouses yet')).toBeVisible();
});

test('a site closes under an inspector whose access ends', async ({ org, device }) => {
  const site = await org.addSite();
  const inspector = await org.invite('inspector', { siteIds: [site.id] });
  const tablet = await device(inspector);
  const { page } = tablet;
  await siteCard(page, site.name).getByRole('button').first().click();
  await page.getByRole('tab', { name: 'Capacity' }).click();
  await tablet.goOffline();
  await org.api.patch(`/users/${inspector.id}`, { siteIds: [] });

  await tablet.goOnline();
  await expect(page.getByText('This site is no longer available')).toBeVisible();
});
