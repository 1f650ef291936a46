import { launchOptions } from './support/chromium';
import { expect, expectAccessible, test } from './support';

test('Chromium finds the app fit to install on a home screen', async ({ playwright, server }) => {
  // An ordinary test context counts as a private window, where nothing can be installed.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await profile.newPage();
  await page.goto(server.url);
  const devTools = await profile.newCDPSession(page);

  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Rackwalk' },
  });
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await profile.close();
});

test('offline, every file of the app loads from the cache', async ({ org, device }) => {
  const tablet = await device(org.admin);
  await expect(tablet.page.getByText('No warehouses yet')).toBeVisible();
  await tablet.goOffline();
  const failedPaths: string[] = [];
  tablet.context.on('page', (page) =>
    page.on('requestfailed', (request) => failedPaths.push(new URL(request.url()).pathname)),
  );

  const page = await tablet.reopen('/app/sites');

  await expect(page.getByText('No warehouses yet')).toBeVisible();
  // The app probes /health when navigator.onLine is false at startup.
  expect(failedPaths.filter((path) => path !== '/health')).toEqual([]);
});

test('the service worker caches no API response', async ({ org, device }) => {
  const tablet = await device(org.admin);
  await tablet.goOffline();
  await tablet.goOnline();
  // Only a page opened after activation sends its requests through the service worker.
  const page = await tablet.reopen('/app/sites');
  await expect(page.getByText('No warehouses yet')).toBeVisible();
  await page.evaluate(() => fetch('/health').then((response) => response.text()));
  await tablet.goOffline();

  const cachedPaths = await page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  const appFile = /\.(html|js|css|png|ico|webmanifest)$|\/(Feather|Nunito_\w+)\.\w+\.ttf$/;
  expect(cachedPaths.filter((path) => !appFile.test(path))).toEqual([]);
  await expect(page.goto('/health')).rejects.toThrow('ERR_INTERNET_DISCONNECTED');
});

test('a second tab waits, and takes over when the first closes', async ({ org, device }) => {
  const { page: first, context } = await device(org.admin);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Rackwalk is open in another tab')).toBeVisible();
  await expectAccessible(second);

  await first.close();
  await expect(second.getByText('No warehouses yet')).toBeVisible();
});

test('a page on plain HTTP says that HTTPS is needed', async ({ page, server }) => {
  // Browsers trust the loopback address, so the server's answers are handed over under a name.
  const origin = 'http://rackwalk.invalid';
  await page.route(`${origin}/**`, async (route) => {
    const url = route.request().url().replace(origin, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto(origin);

  await expect(page.getByText('Rackwalk needs HTTPS')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  // A route.fetch that is still in flight at teardown would fail the test.
  await page.context().route('**', (route) => route.abort());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
