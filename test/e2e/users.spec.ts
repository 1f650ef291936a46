import type { Page } from '@playwright/test';

import { uniqueEmail } from '../support/testServer';
import { expect, expectAccessible, test } from './support';
import { button } from './support/recording';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const userRow = (page: Page, name: string) =>
  page.getByTestId('user-row').filter({ hasText: name });

async function openUsers({ page }: { page: Page }) {
  await button(page, 'Users').click();
  await expect(userRow(page, 'Test admin')).toBeVisible();
  return page;
}

test('an invited inspector gets a mail, and sees only the assigned site', async ({
  org,
  device,
  server,
}) => {
  await org.addSite({ name: 'North Hall' });
  await org.addSite({ name: 'South Hall' });
  const email = uniqueEmail('ines');
  const page = await openUsers(await device(org.admin));

  await button(page, 'Invite user').click();
  await field(page, 'Name').fill(' Inés Roca ');
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await page.getByRole('checkbox', { name: 'South Hall' }).click();
  await button(page, 'Send invitation').click();
  await expect(userRow(page, email)).toContainText(/Inés Roca.*Inspector.*South Hall/);
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(1);
  await page.getByRole('searchbox').fill('ines r');
  await expect(page.getByTestId('user-row')).toHaveCount(1);

  const tablet = await device({ email });
  await expect(tablet.page.getByRole('group', { name: 'South Hall' })).toBeVisible();
  await expect(tablet.page.getByText('North Hall')).toHaveCount(0);
});

test('a bad or taken address is named at its field, and Cancel asks before dropping the form', async ({
  org,
  device,
}) => {
  const page = await openUsers(await device(org.admin));
  await button(page, 'Invite user').click();
  await field(page, 'Email').fill('ines');
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toHaveText([/Fill in/, /Enter an email address/]);

  await field(page, 'Name').fill('Inés Roca');
  await field(page, 'Email').fill(org.admin.email);
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toContainText('already uses this email');
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');

  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Inés Roca');
});

test('a change of sites, role or account takes effect on the user’s next request', async ({
  org,
  device,
}) => {
  const north = await org.addSite({ name: 'North Hall' });
  await org.addSite({ name: 'South Hall' });
  const { api } = await org.as(
    await org.invite('inspector', { name: 'Sam Reed', siteIds: [north.id] }),
  );
  const siteNames = async () => (await api.get('/sites')).body.sites.map(({ name }) => name).sort();
  const page = await openUsers(await device(org.admin));
  const sam = userRow(page, 'Sam Reed');

  await sam.click();
  for (const name of ['North Hall', 'South Hall'])
    await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(sam).toContainText('South Hall');
  expect(await siteNames()).toEqual(['South Hall']);

  await sam.click();
  await choose(page, 'Manager');
  await button(page, 'Save').click();
  await expect(sam).toContainText(/Manager.*All sites/);
  expect(await siteNames()).toEqual(['North Hall', 'South Hall']);

  await sam.click();
  await choose(page, 'Disabled');
  await button(page, 'Save').click();
  await expect(sam).toContainText('Disabled');
  expect((await api.get('/sites')).status).toBe(401);
});

test('the last admin can step down only after naming another', async ({ org, device }) => {
  await org.invite('manager');
  const page = await openUsers(await device(org.admin));
  async function change(name: string, choice: string) {
    await userRow(page, name).click();
    await choose(page, choice);
    await button(page, 'Save').click();
  }

  for (const choice of ['Manager', 'Disabled']) {
    await change('Test admin', choice);
    await expect(page.getByRole('alert')).toContainText('at least one active admin');
    await button(page, 'Cancel').click();
    await button(page, 'Discard').click();
  }

  await change('Test manager', 'Admin');
  await change('Test admin', 'Manager');
  await expect(page.getByText('No warehouses yet')).toBeVisible();
  await expect(button(page, 'Users')).toHaveCount(0);
});

test('offline, Users says that it needs a connection and loads once there is one', async ({
  org,
  device,
}) => {
  const tablet = await device(org.admin);
  await tablet.goOffline();
  await button(tablet.page, 'Users').click();
  await expect(tablet.page.getByText('Managing users needs a connection')).toBeVisible();
  await expect(button(tablet.page, 'Invite user')).toHaveCount(0);

  await tablet.goOnline();
  await expect(userRow(tablet.page, 'Test admin')).toBeVisible();
});

for (const role of ['inspector', 'manager'] as const) {
  test(`Users is out of the ${role}’s reach, even by its address`, async ({ org, device }) => {
    const { page } = await device(await org.invite(role));
    await page.goto('/app/users');
    await expect(page.getByText('No warehouses yet')).toBeVisible();
    await expect(button(page, 'Users')).toHaveCount(0);
    await expect(page.getByText(org.admin.email)).toHaveCount(0);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Users and its form are accessible in ${colorScheme}`, async ({ org, device }) => {
    await org.addSite();
    await org.invite('inspector', { disabled: true });
    const page = await openUsers(await device(org.admin, { colorScheme }));
    await expectAccessible(page);
    await userRow(page, 'Test inspector').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
  });
}
