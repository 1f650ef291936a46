import type { Page } from '@playwright/test';

import { change, newPhoto } from '../support/intents';
import { expect, test } from './support';
import { swipe } from './support/plan';
import {
  bayPath,
  button,
  expectBay,
  expectPending,
  field,
  fillFinding,
  findingPath,
  findingRows,
  serverFindings,
  shown,
  startAtBay,
  takePhotos,
} from './support/recording';

const LOCATIONS_PER_BAY = 6;
const DAY_MS = 24 * 60 * 60 * 1000;

async function expectBlocked(page: Page, count: number) {
  const locations = page.getByTestId('bay-location').filter({ visible: true });
  await expect(locations).toHaveCount(LOCATIONS_PER_BAY);
  await expect(locations.filter({ hasText: 'Blocked' })).toHaveCount(count);
}

const summary = (page: Page) => page.getByTestId('finding-summary').filter({ visible: true });
const history = (page: Page) => page.getByRole('list', { name: 'History' }).getByRole('listitem');
const inDialog = (page: Page, name: string) => button(page.getByRole('dialog'), name);

test('Check 6: an open High blocks all of a bay’s locations until it is Repaired with a photo, not just scheduled', async ({
  org,
  device,
}) => {
  const { page } = await startAtBay({ org, device });
  await expectBlocked(page, 0);
  await fillFinding(page, { priority: 'High' });
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText('This deficiency has reached the server');
  await button(page, 'Understood').tap();
  await expectBlocked(page, LOCATIONS_PER_BAY);

  await findingRows(page).tap();
  await button(page, 'Schedule repair').tap();
  await expect(summary(page)).toContainText('Repair scheduled');
  await button(page, 'Back').tap();
  await expectBlocked(page, LOCATIONS_PER_BAY);

  await button(page, 'Repaired').tap();
  await takePhotos(page, 1, 'Add repair photo');
  await button(page, 'Save').tap();
  await expectBlocked(page, 0);
});

test('Check 7: Repaired without a photo is refused with a message', async ({ org, device }) => {
  const { site, page } = await startAtBay({ org, device }, { finding: {} });
  await findingRows(page).tap();
  await button(page, 'Edit').tap();
  await page.getByRole('radio', { name: 'Repaired' }).tap();
  await button(page, 'Save').tap();

  await expect(shown(page, 'A photo of the repair is required')).toBeInViewport();
  await expectPending(page, 0);
  expect(await serverFindings(org, site)).toMatchObject([{ status: 'open' }]);
});

test('Worse raises the priority one step even on a double tap, and a High names both bays of a frame', async ({
  org,
  device,
}) => {
  const finding = { priority: 'low', componentType: 'upright', componentPosition: 'side:right' };
  const { page } = await startAtBay({ org, device }, { finding });
  await findingRows(page).tap();
  await button(page, 'Worse').dblclick();
  await expect(history(page)).toHaveText([
    /worse.*Low → Medium.*Test inspector/,
    /Recorded.*Test admin/,
  ]);

  await button(page, 'Worse').tap();
  await expect(page.getByRole('dialog')).toContainText('Bays A-02 and A-03 share this frame');
});

test('lowering a High asks first', async ({ org, device }) => {
  const { page } = await startAtBay({ org, device }, { finding: { priority: 'high' } });
  await findingRows(page).tap();
  await button(page, 'Edit').tap();
  await page.getByRole('combobox', { name: 'Priority' }).selectOption('low');
  await button(page, 'Save').tap();
  await inDialog(page, 'Cancel').tap();
  await expectPending(page, 0);

  await button(page, 'Save').tap();
  await inDialog(page, 'Lower the priority').tap();
  await expect(history(page)).toHaveText([/High → Low/, /Recorded/]);
});

test('only a manager dismisses and reopens, each with a reason', async ({ org, device }) => {
  const { site, findingId, page: inspector } = await startAtBay({ org, device }, { finding: {} });
  await findingRows(inspector).tap();
  await expect(button(inspector, 'Schedule repair')).toBeVisible();
  await expect(button(inspector, 'Dismiss')).toHaveCount(0);
  await button(inspector, 'Edit').tap();
  await expect(inspector.getByRole('radio')).toHaveText(['Open', 'Repair scheduled', 'Repaired']);

  const { page } = await device(await org.invite('manager'));
  await page.goto(findingPath(site, findingId));
  await button(page, 'Dismiss').tap();
  await inDialog(page, 'Dismiss').tap();
  await expect(shown(page, 'Fill in this field')).toBeVisible();
  await field(page, 'Reason for dismissal').fill('Only the paint');
  await inDialog(page, 'Dismiss').tap();
  await expect(summary(page)).toContainText(/Dismissed.*Only the paint/);
  await expectPending(page, 0);

  await inspector.goto(findingPath(site, findingId));
  await expect(summary(inspector)).toContainText('Dismissed');
  await expect(button(inspector, 'Reopen')).toHaveCount(0);

  await button(page, 'Reopen').tap();
  await field(page, 'Reason for reopening').fill('It is the steel too');
  await inDialog(page, 'Reopen').tap();
  await expect(history(page)).toHaveText([
    /Dismissed → Open.*It is the steel too.*Test manager/,
    /Open → Dismissed.*Only the paint/,
    /Recorded/,
  ]);
});

for (const { outcome, taps, blocked } of [
  { outcome: 'confirms it', taps: ['Confirm the outcome', 'Confirm and unblock'], blocked: 0 },
  { outcome: 'restores the High', taps: ['Restore as High'], blocked: LOCATIONS_PER_BAY },
]) {
  test(`a repair by someone who had not seen the High needs review until a manager ${outcome}`, async ({
    org,
    device,
  }) => {
    const {
      site,
      findingId,
      tablet,
      page: inspector,
    } = await startAtBay({ org, device }, { finding: {} });
    await tablet.goOffline();
    await org.push(change('deficiency', findingId, { siteId: site.id, priority: 'high' }));
    await button(inspector, 'Repaired').tap();
    await takePhotos(inspector, 1, 'Add repair photo');
    await button(inspector, 'Save').tap();
    await expectBay(inspector, 'A-02');
    await tablet.goOnline();
    await expectBlocked(inspector, LOCATIONS_PER_BAY);
    await findingRows(inspector).filter({ hasText: 'Needs review' }).tap();
    await expect(shown(inspector, 'until a manager decides')).toBeVisible();
    await expect(button(inspector, taps[0])).toHaveCount(0);

    const { page } = await device(await org.invite('manager'));
    await page.goto(bayPath(site, 2));
    await findingRows(page).tap();
    for (const name of taps) await button(page, name).tap();
    await expect(history(page).first()).toContainText('Reviewed');
    await expect(summary(page)).not.toContainText('Needs review');
    await button(page, 'Back').tap();
    await expectBlocked(page, blocked);
  });
}

test('a moved High takes its block to the other bay', async ({ org, device }) => {
  const { site, page } = await startAtBay({ org, device }, { finding: { priority: 'high' } });
  await findingRows(page).tap();
  await button(page, 'Move to another bay').tap();
  await inDialog(page, 'Bay A-04').tap();
  await expect(history(page).first()).toContainText('A-02 → A-04');

  await button(page, 'View bay').tap();
  await expectBay(page, 'A-04');
  await expectBlocked(page, LOCATIONS_PER_BAY);
  await page.goto(bayPath(site, 2));
  await expectBlocked(page, 0);
});

test('a Medium past its period shows Overdue', async ({ org, device }) => {
  const createdAt = new Date(Date.now() - 29 * DAY_MS).toISOString();
  const { page } = await startAtBay({ org, device }, { finding: { createdAt } });
  await fillFinding(page, { part: 'Beam · Level 3, front' });
  await button(page, 'Save').tap();

  await expect(findingRows(page)).toHaveCount(2);
  await expect(findingRows(page).filter({ hasText: 'Overdue' })).toHaveText([/29 days ago/]);
});

test('the viewer zooms finding and repair photos side by side, and says which has not arrived', async ({
  org,
  device,
}) => {
  const { site, findingId, page } = await startAtBay({ org, device }, { finding: {} });
  await org.addPhoto(findingId);
  await org.addPhoto(findingId, { kind: 'repair' });
  await org.push(newPhoto(findingId));
  await page.goto(findingPath(site, findingId));
  // The offline copy renders first. Photo 2 is the last change that the startup sync pulls.
  await expect(button(page, 'Photo 2')).toBeVisible();
  await button(page, 'Photo 1').tap();

  const viewer = page.getByRole('dialog');
  const [before, after] = ['Photo 1', 'Repair photo 1'].map((name) =>
    viewer.getByRole('img', { name, exact: true }).last(),
  );
  await expect(before).toHaveJSProperty('naturalWidth', 1600);
  await expect(after).toHaveJSProperty('naturalWidth', 1600);
  const whole = await before.boundingBox();
  expect(await after.boundingBox()).toMatchObject({ y: whole.y, width: whole.width });

  const scaleOf = async (picture) => (await picture.boundingBox()).width / whole.width;
  const between = { x: 880, y: 400 };
  const finger = (offset) => ({ ...between, x: between.x + offset });
  const shareUnderFingers = async () => {
    const { x, width } = await after.boundingBox();
    return (between.x - x) / width;
  };
  const pinched = await shareUnderFingers();
  await swipe(page, [finger(-40), finger(-230)], [finger(40), finger(230)]);
  await expect.poll(() => scaleOf(after)).toBeGreaterThan(2);
  expect(await shareUnderFingers()).toBeCloseTo(pinched, 1);
  await button(viewer, 'Zoom in').first().tap();
  await expect.poll(() => scaleOf(before)).toBeCloseTo(2);

  await button(viewer, 'Next photo').first().tap();
  await expect(viewer).toContainText('Photo not received yet');
});
