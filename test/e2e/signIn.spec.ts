import { latestSignInCode } from '../../dev/mailCatcher';
import { expect, test } from './support';
import { downloadSite, renameSite, siteCard } from './support/sites';

const BLOCKED = "Your organization's subscription is inactive";

async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('Check 10: an inactive subscription shows the block message and opens no site', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  await org.setSubscription('inactive');
  const { page } = await device(org.admin);
  await expect(page.getByText(BLOCKED)).toBeVisible();

  await page.goto(`/app/sites/${site.id}/dashboard`);
  await expect(page.getByText(BLOCKED)).toBeVisible();
  await expect(page.getByText(site.name)).toHaveCount(0);
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByText('Nothing has changed yet')).toBeVisible();

  await org.setSubscription('active');
  await page.reload();
  await expect(siteCard(page, site.name)).toBeVisible();
});

test('pending work uploads before an inactive subscription blocks the app', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const tablet = await device(org.admin);
  await downloadSite(tablet.page, site.name);
  await tablet.goOffline();
  await renameSite(tablet.page, site.name, 'Renamed offline');
  await org.setSubscription('inactive');

  await tablet.goOnline();
  await expect(tablet.page.getByText(BLOCKED)).toBeVisible();

  await tablet.goOffline();
  await org.setSubscription('active');
  expect((await org.api.get('/sites')).body.sites).toMatchObject([{ name: 'Renamed offline' }]);
  await expect((await tablet.reopen()).getByText(BLOCKED)).toBeVisible();
});

test('a mistyped address, a short code and a wrong code are each named', async ({
  org,
  server,
  device,
}) => {
  const { page } = await device(null);
  await askForCode(page, 'nobody');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expect(page.getByRole('button', { name: 'SSO' })).toHaveCount(0);

  await askForCode(page, ` ${org.admin.email.toUpperCase()} `);
  await enterCode(page, '123');
  await expect(page.getByRole('alert')).toContainText('The code has 6 digits');

  const code = latestSignInCode(server.mails, org.admin.email);
  const wrongCode = code === '000000' ? '111111' : '000000';
  await enterCode(page, wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue(wrongCode);

  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('No warehouses yet')).toBeVisible();
});

test('a code that was asked for again signs in', async ({ org, server, device }) => {
  const { page } = await device(null);
  await askForCode(page, org.admin.email);
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, latestSignInCode(server.mails, org.admin.email));
  await expect(page).toHaveURL('/app/sites');
});

test('a silent server and a missing network are told apart, and the address stays', async ({
  org,
  server,
  device,
}) => {
  const tablet = await device(null);
  const { page } = tablet;
  await tablet.goOffline();
  await askForCode(page, org.admin.email);
  await expect(page.getByRole('alert')).toContainText('This device has no connection');

  await tablet.goOnline();
  await server.whileDown(async () => {
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByRole('alert')).toContainText('The server did not answer');
  });
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(org.admin.email);
});

test('storage that cannot be read is left alone, and opens on a retry', async ({ org, device }) => {
  const site = await org.addSite();
  const { page } = await device(org.admin);
  await downloadSite(page, site.name);
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    window.mendStorage = () => void (IDBDatabase.prototype.transaction = transaction);
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('The disk is not ready', 'UnknownError');
    };
  });
  await page.reload();
  await expect(page.getByText('storage could not be read')).toBeVisible();

  await page.evaluate(() => window.mendStorage());
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(siteCard(page, site.name)).toContainText('Available offline');
});

test('a browser that wrongly says it is offline still signs in and syncs', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const tablet = await device(null);
  await tablet.context.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await tablet.page.reload();
  await tablet.signIn(org.admin);
  await expect(tablet.page.getByText(site.name)).toBeVisible();
});
