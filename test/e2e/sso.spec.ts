import { expect, test } from './support';

test.use({ sso: true });

async function signInThroughProvider(page, server, email) {
  server.ssoAccounts.push({ name: email, email, about: 'Test account' });
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with SSO' }).click();
  const provider = await opening;
  await provider.getByRole('button', { name: email }).click();
}

test('an invited user signs in through the identity provider', async ({ org, server, device }) => {
  const { page } = await device(null);
  await signInThroughProvider(page, server, org.admin.email);
  await expect(page.getByText('No warehouses yet')).toBeVisible();
});

test('an account that was never invited is told so', async ({ server, device }) => {
  const { page } = await device(null);
  await signInThroughProvider(page, server, 'stranger@example.com');
  await expect(page.getByRole('alert')).toContainText('has not been invited');
});
