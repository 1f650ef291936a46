import { change, removal } from '../support/intents';
import { expect, expectAccessible, test } from './support';
import { openDashboard } from './support/dashboard';
import {
  button,
  expectBay,
  field,
  fillFinding,
  findingPath,
  serverFindings,
  shown,
  startAtBay,
  takePhotos,
} from './support/recording';

const items = (page) => page.getByTestId('queue-item');
const conflicts = (page) => page.getByTestId('conflict');
const openSyncCenter = (page) => page.getByRole('button', { name: /^Sync center/ }).tap();

function expectDrained(page) {
  return expect(page.getByRole('heading', { name: /^0 pending items/ })).toBeVisible({
    timeout: 60_000,
  });
}

async function reconnect(tablet) {
  await tablet.goOnline();
  await expectDrained(tablet.page);
}

async function offlineAtFinding(tablet, site, id) {
  await tablet.page.goto(findingPath(site, id));
  await expect(button(tablet.page, 'Edit')).toBeVisible();
  await tablet.goOffline();
  return tablet;
}

async function recordWithPhoto(page) {
  await fillFinding(page);
  await takePhotos(page, 1);
  await button(page, 'Save').tap();
  await expectBay(page, 'A-02');
}

for (const first of ['Repaired', 'Dismissed']) {
  test(`Check 9: Repaired beats Dismissed and the other change is listed, when ${first} syncs first`, async ({
    org,
    device,
  }) => {
    const site = await org.addSite();
    const id = await org.addDeficiency(site.id, site.bayId('A', 2));
    const ines = await org.invite('inspector', { name: 'Ines', siteIds: [site.id] });
    const marc = await org.invite('manager', { name: 'Marc' });
    const repairer = await offlineAtFinding(await device(ines), site, id);
    const dismisser = await offlineAtFinding(await device(marc), site, id);

    await button(repairer.page, 'Repaired').tap();
    await takePhotos(repairer.page, 1, 'Add repair photo');
    await button(repairer.page, 'Save').tap();
    await expect(button(repairer.page, 'Edit')).toBeVisible();
    await openSyncCenter(repairer.page);
    await expect(items(repairer.page)).toContainText(['Photo of the repair', 'Status: Repaired']);

    await button(dismisser.page, 'Dismiss').tap();
    await field(dismisser.page, 'Reason for dismissal').fill('Within tolerance');
    await button(dismisser.page.getByRole('dialog'), 'Dismiss').tap();
    await openSyncCenter(dismisser.page);
    await expect(items(dismisser.page)).toContainText('Status: Dismissed');

    const [early, late] = first === 'Repaired' ? [repairer, dismisser] : [dismisser, repairer];
    await reconnect(early);
    await reconnect(late);
    await button(early.page, 'Sync now').tap();

    await expect(repairer.page.getByTestId('conflict-kept')).toContainText(/Repaired\s*You/);
    await expect(repairer.page.getByTestId('conflict-lost')).toContainText(/Dismissed\s*Marc/);
    await expect(dismisser.page.getByTestId('conflict-kept')).toContainText(/Repaired\s*Ines/);
    await expect(dismisser.page.getByTestId('conflict-lost')).toContainText(/Dismissed\s*You/);
    for (const { page } of [repairer, dismisser]) {
      await page.goto(`/app/sites/${site.id}/deficiencies`);
      await expect(page.getByRole('checkbox', { name: 'Repaired 1' })).toBeVisible();
      await openSyncCenter(page);
    }

    await button(dismisser.page, 'Discard my change').tap();
    await expect(conflicts(dismisser.page)).toHaveCount(0);
    await expectDrained(dismisser.page);
    await expect(button(repairer.page, 'Discard my change')).toHaveCount(0);
    await button(repairer.page, 'Got it').tap();
    await expect(conflicts(repairer.page)).toHaveCount(0);
    expect(await serverFindings(org, site)).toMatchObject([{ status: 'repaired' }]);
  });
}

/** A manager's edit of a finding, then the admin's later one, made without having seen it. */
async function loseEdit(org, mine, theirs) {
  const site = await org.addSite();
  const id = await org.addDeficiency(site.id, site.bayId('A', 2));
  const manager = await org.invite('manager');
  await (await org.as(manager)).push(change('deficiency', id, mine));
  await org.api.post('/sync/push', [change('deficiency', id, theirs)]);
  return { site, manager };
}

test('"Use mine" makes the losing text a new edit, even offline', async ({ org, device }) => {
  const { site, manager } = await loseEdit(
    org,
    { description: 'Bent 9 mm' },
    { description: 'Scratched' },
  );
  const tablet = await device(manager);
  const { page } = tablet;
  await openDashboard(page, site);
  await openSyncCenter(page);
  await expect(conflicts(page)).toContainText(/Medium · Beam · A-02-2.*Scratched.*Bent 9 mm/);

  await tablet.goOffline();
  await button(page, 'Use mine').tap();
  await expect(items(page).filter({ hasText: 'Description: Bent 9 mm' })).toBeVisible();
  await reconnect(tablet);

  await expect(conflicts(page)).toHaveCount(0);
  expect(await serverFindings(org, site)).toMatchObject([{ description: 'Bent 9 mm' }]);
});

test('"Use mine" asks before it lowers a High', async ({ org, device }) => {
  const { site, manager } = await loseEdit(org, { priority: 'low' }, { priority: 'high' });
  const { page } = await device(manager);
  await openDashboard(page, site);
  await openSyncCenter(page);

  await button(page, 'Use mine').tap();
  await expect(page.getByRole('heading', { name: 'Lower this High?' })).toBeVisible();
  expect(await serverFindings(org, site)).toMatchObject([{ priority: 'high' }]);
  await button(page, 'Lower the priority').tap();
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ priority: 'low', needsReview: false }]);
});

test('an admin is told when a finding brings back the row that they deleted', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const inspector = await org.as(
    await org.invite('inspector', { name: 'Ines', siteIds: [site.id] }),
  );
  await org.push(removal('rackRow', site.rowId('A')));
  await inspector.addDeficiency(site.id, site.bayId('A', 3));
  const { page } = await device(org.admin);
  await openDashboard(page, site);
  await openSyncCenter(page);

  await expect(conflicts(page)).toContainText(/Row A.*This row was brought back.*Ines/);
  await expect(button(page, 'Discard my change')).toHaveCount(0);
  await button(page, 'View deficiency').tap();
  await expect(shown(page, 'Beam is bent')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Got it').tap();
  await expect(conflicts(page)).toHaveCount(0);
});

test('refused work shows Failed with its reason, and discarding lists what goes with it', async ({
  org,
  device,
}) => {
  const { site, tablet, page } = await startAtBay({ org, device });
  await tablet.goOffline();
  await recordWithPhoto(page);
  await openSyncCenter(page);
  const { users } = (await org.api.get('/users')).body;
  const inspector = users.find(({ role }) => role === 'inspector');
  await org.api.patch(`/users/${inspector.id}`, { siteIds: [] });
  await tablet.goOnline();

  const refused = /Medium · Beam · A-02-2.*Failed.*You do not have access to this site/;
  await expect(items(page)).toHaveText([refused, refused]);
  await button(items(page).filter({ hasText: 'New deficiency' }), 'Discard my change').tap();
  await expect(page.getByRole('dialog')).toContainText(/1 item goes with it.*Photo of the damage/);
  await expectAccessible(page);
  await button(page, 'Discard 2 items').tap();

  await expectDrained(page);
  expect(await serverFindings(org, site)).toEqual([]);
});

test('an upload shows its next try, then Failed after ten, and "Sync now" sends it', async ({
  org,
  device,
}) => {
  const { tablet, page } = await startAtBay({ org, device });
  await page.clock.install();
  await page.reload();
  const error = { code: 'photo_storage_full', message: 'No room' };
  await tablet.context.route('**/photos', (route) =>
    route.fulfill({ status: 507, json: { error } }),
  );
  await recordWithPhoto(page);
  await openSyncCenter(page);
  await expect(items(page)).toHaveText([/Will retry.*no room for photos.*Next try in/]);

  await expect(async () => {
    await page.clock.fastForward(10 * 60_000);
    await expect(items(page)).toContainText('Failed', { timeout: 1500 });
  }).toPass({ intervals: [0] });
  await expect(items(page)).toContainText('10 attempts · Tap “Sync now” to try again');
  // The progress bar of a running sync shifts the button below it.
  await expect(page.getByRole('progressbar')).toBeHidden();

  await tablet.context.unroute('**/photos');
  await button(page, 'Sync now').tap();
  await expectDrained(page);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Sync center passes axe in ${colorScheme}`, async ({ org, device }) => {
    const { site, manager } = await loseEdit(
      org,
      { description: 'Bent 9 mm', priority: 'low' },
      { description: 'Scratched', priority: 'high' },
    );
    const idle = await device(await org.invite('inspector'), { colorScheme });
    await openSyncCenter(idle.page);
    await expect(shown(idle.page, 'Nothing to send')).toBeVisible();
    await expectAccessible(idle.page);

    const tablet = await device(manager, { colorScheme });
    const { page } = tablet;
    await openDashboard(page, site);
    await openSyncCenter(page);
    await expect(conflicts(page)).toHaveCount(2);
    await tablet.goOffline();
    await button(page, 'Discard my change').first().tap();
    await expect(items(page)).toHaveCount(1);
    await expectAccessible(page);
  });
}
