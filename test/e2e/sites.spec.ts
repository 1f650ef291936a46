import { newSite } from '../support/intents';
import { expect, expectAccessible, test } from './support';
import { downloadSite, renameSite, siteCard } from './support/sites';

const DAY_MS = 24 * 3600 * 1000;

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });
const openCard = (page, name) => siteCard(page, name).getByRole('button').first().click();

test('a manager sees totals across sites, with the worst site first', async ({ org, device }) => {
  const findings = { Alder: ['low', 'low', 'medium'], Birch: ['high'], Cedar: [] };
  for (const [name, priorities] of Object.entries(findings)) {
    const site = await org.addSite({ name });
    for (const priority of priorities)
      await org.addDeficiency(site.id, site.bayId('A', 1), { priority });
  }
  const { page } = await device(await org.invite('manager'));

  await expect(page.getByRole('group')).toHaveText([
    /^Birch/,
    /^Alder.*0High1Medium2Low/,
    /^Cedar/,
  ]);
  await expect(page.getByRole('region', { name: 'across all sites' })).toHaveText(
    /1.High1.Medium2.Low/,
  );
});

test('two hundred sites render a screenful at a time, and search ignores accents', async ({
  org,
  device,
}) => {
  const depots = Array.from({ length: 199 }, (_, index) => newSite({ name: `Depot ${index}` }));
  await org.push(...depots, newSite({ name: 'West Hall', city: 'Orléans' }));
  const { page } = await device(org.admin);
  await expect(page.getByText('200 warehouses')).toBeVisible();
  await expect(siteCard(page, 'Depot 0')).toBeVisible();
  expect(await page.getByRole('group').count()).toBeLessThan(50);

  await page.getByRole('searchbox').pressSequentially(' ORLEANS');
  await expect(page.getByRole('group')).toHaveText([/^West Hall/]);
});

test('an inspector sees only assigned sites and no admin actions', async ({ org, device }) => {
  const assigned = await org.addSite({ name: 'Assigned' });
  await org.addSite({ name: 'Elsewhere' });
  const { page } = await device(await org.invite('inspector', { siteIds: [assigned.id] }));

  await expect(page.getByRole('group')).toHaveText([/^Assigned/]);
  await expect(page.getByRole('button', { name: /New site|Users|Edit/ })).toHaveCount(0);
  await page.goto('/app/site-details');
  await expect(page).toHaveURL('/app/sites');
});

test('a copy goes out of date after a week offline, and can be removed', async ({
  org,
  device,
}) => {
  const { name } = await org.addSite();
  const tablet = await device(org.admin);
  await downloadSite(tablet.page, name);
  await tablet.goOffline();
  await tablet.context.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  const page = await tablet.reopen();
  await expect(siteCard(page, name)).toContainText('Out of date');

  await button(page, `Remove copy of ${name}`).click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(siteCard(page, name)).toContainText('Not downloaded');
});

test('under 200 MB of free space, both downloading and opening a site warn first', async ({
  org,
  device,
}) => {
  const { name } = await org.addSite();
  const { page } = await device(org.admin);
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 500e6, usage: 350e6 });
  });
  const warning = page.getByRole('dialog').filter({ hasText: 'less than 200 MB free' });

  await openCard(page, name);
  await button(warning, 'Cancel').click();
  await expect(siteCard(page, name)).toContainText('Not downloaded');

  await button(page, `Download ${name}`).click();
  await button(warning, 'Download anyway').click();
  await expect(siteCard(page, name)).toContainText('Available offline');
});

test('a site that was never downloaded says so offline, and opens on reconnecting', async ({
  org,
  device,
}) => {
  const { name } = await org.addSite();
  const tablet = await device(org.admin);
  const { page } = tablet;
  await expect(siteCard(page, name)).toBeVisible();
  await tablet.goOffline();
  await openCard(page, name);
  await expect(page.getByText('This site is not available offline')).toBeVisible();

  await tablet.goOnline();
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});

test('the site form names each bad field, keeps its values, and saves offline', async ({
  org,
  device,
}) => {
  const tablet = await device(org.admin);
  const { page } = tablet;
  await button(page, 'New site').click();
  await tablet.goOffline();
  await field(page, 'Width').fill('1,050');
  await field(page, 'Depth').fill('0');
  await button(page, 'Create site').click();
  await expect(page.getByRole('alert')).toHaveText([/Fill in/, /two ways/, /from 1 to 5,000/]);
  await expect(field(page, 'Width')).toHaveValue('1,050');

  await field(page, 'Name').fill(' Dock <b>7</b> ');
  await field(page, 'Width').fill('80,5 m');
  await field(page, 'Depth').fill('40');
  await field(page, 'Time to repair').fill('14');
  await button(page, 'Create site').dblclick();
  await expect(page.getByRole('tab', { name: 'Layout', selected: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('group')).toHaveText([/^Dock <b>7<\/b>.*1 pending upload/]);

  await tablet.goOnline();
  await expect
    .poll(async () => (await org.api.get('/sites')).body.sites)
    .toMatchObject([{ name: 'Dock <b>7</b>', widthM: 80.5, depthM: 40, mediumDueDays: 14 }]);
});

test('leaving a changed site form asks first, also with the browser’s Back', async ({
  org,
  device,
}) => {
  const { page } = await device(org.admin);
  await button(page, 'New site').click();
  await field(page, 'Name').fill('Half typed');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await expect(page).toHaveURL('/app/site-details');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No warehouses yet')).toBeVisible();
});

test('a site can be deleted only once it has no open deficiency', async ({ org, device }) => {
  const damaged = await org.addSite({ name: 'Damaged' });
  await org.addDeficiency(damaged.id, damaged.bayId('A', 1));
  await org.addSite({ name: 'Sound' });
  const { page } = await device(org.admin);
  const tryDeleting = async (name) => {
    await button(page, `Edit ${name}`).click();
    await button(page, 'Delete site').click();
    await button(page, 'Delete').click();
  };

  await tryDeleting('Sound');
  await expect(page.getByRole('group')).toHaveText([/^Damaged/]);
  await tryDeleting('Damaged');
  await expect(page.getByRole('alert')).toContainText('Resolve or move its deficiencies first');
});

test('sign-out warns of pending work, which uploads when its author returns', async ({
  org,
  device,
}) => {
  const { name } = await org.addSite();
  const tablet = await device(org.admin);
  const { page } = tablet;
  await downloadSite(page, name);
  await tablet.goOffline();
  await renameSite(page, name, 'Unsent name');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not reached the server');
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/app/sign-in');

  await tablet.goOnline();
  await tablet.signIn(org.admin);
  await expect(button(page, 'Sync center, nothing waiting')).toBeVisible();
  expect((await org.api.get('/sites')).body.sites).toMatchObject([{ name: 'Unsent name' }]);
});

test('language, appearance and photo quality apply at once and outlast a restart', async ({
  org,
  device,
}) => {
  const tablet = await device(org.admin, { locale: 'es-MX' });
  await button(tablet.page, 'Ajustes').click();
  for (const name of ['Oscura', 'Alta 2400 px', 'Français']) {
    const choice = tablet.page.getByRole('radio', { name });
    await choice.click();
    await expect(choice).toBeChecked();
  }

  const page = await tablet.reopen('/app/settings');
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    'Français',
    'Sombre',
    'Haute 2400 px',
  ]);
  await expect(page).toHaveTitle('Réglages · Rackwalk');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`sign-in, sites and settings are accessible in ${colorScheme}`, async ({ org, device }) => {
    const site = await org.addSite();
    await org.addSite({ name: 'Second' });
    await org.addDeficiency(site.id, site.bayId('A', 1), { priority: 'high' });
    const tablet = await device(null, { colorScheme });
    const { page } = tablet;
    const checkOnceShown = async (buttonName) => {
      await expect(button(page, buttonName)).toBeVisible();
      await expectAccessible(page);
    };

    await checkOnceShown('Send code');
    await tablet.signIn(org.admin);
    await checkOnceShown('Download Second');
    await button(page, 'Edit Second').click();
    await checkOnceShown('Delete site');
    await button(page, 'Delete site').click();
    await checkOnceShown('Delete');
    await page.goto('/app/settings');
    await checkOnceShown('Sign out');
    await org.setSubscription('inactive');
    await page.reload();
    await checkOnceShown('Check again');
  });
}
