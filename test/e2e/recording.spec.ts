import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { expectBayColour, tapBay } from './support/plan';
import {
  bayPath,
  button,
  expectBay,
  expectPending,
  field,
  fillFinding,
  findingRows,
  rackPart,
  serverFindings,
  shown,
  startAtBay,
  takePhotos,
} from './support/recording';
import { downloadSite, siteCard } from './support/sites';

async function recordHighOffline({ org, device }) {
  const site = await org.addSite();
  const tablet = await device(await org.invite('inspector', { siteIds: [site.id] }));
  const { page } = tablet;
  await downloadSite(page, site.name);
  await tablet.goOffline();

  await siteCard(page, site.name).getByRole('button').first().tap();
  await page.getByRole('tab', { name: 'Layout' }).tap();
  await tapBay(page, org, 'A-02');
  await fillFinding(page, { priority: 'High' });
  await takePhotos(page, 2);
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText('has not reached the server yet');
  await button(page, 'Understood').tap();
  return { site, tablet, page };
}

async function expectPicture(tile: Locator) {
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 320);
}

/** Counts what the browser itself reports, and starts again from zero at each reading. */
async function countInput(page: Page) {
  const events = await page.evaluateHandle(() => {
    const types = [];
    for (const type of ['pointerdown', 'keydown', 'input', 'change']) {
      window.addEventListener(type, () => types.push(type), true);
    }
    return types;
  });
  return async () => {
    const types = await events.evaluate((seen) => seen.splice(0));
    const taps = types.filter((type) => type === 'pointerdown').length;
    return { taps, typed: types.length - taps };
  };
}

test('Check 1: a High with 2 photos recorded offline is listed, turns its bay red and is 3 pending items', async ({
  org,
  device,
}) => {
  const { page } = await recordHighOffline({ org, device });

  await button(page, 'Back').tap();
  await expectBayColour(page, org, 'A-02', 'high');
  await page.getByRole('tab', { name: 'Deficiencies' }).tap();
  await expect(findingRows(page)).toHaveText([/A-02-2 · Beam.*High/]);
  await expect(findingRows(page).getByRole('img', { name: 'Not synced' })).toBeVisible();
  await expectPending(page, 3);
  await page.getByRole('button', { name: /^Sync center/ }).tap();
  await expect(page.getByTestId('queue-item')).toHaveCount(3);
});

test('Check 2: back online, pending drops to 0 within 30 s and a second device shows the finding and photos', async ({
  org,
  device,
}) => {
  const { site, tablet, page } = await recordHighOffline({ org, device });
  const { page: desk } = await device(await org.invite('manager'));
  await desk.goto(bayPath(site, 2));
  await expect(shown(desk, 'No open deficiencies')).toBeVisible();

  await tablet.goOnline();
  await expectPending(page, 0, 30_000);

  await desk.reload();
  await findingRows(desk).filter({ hasText: 'Beam: bent.' }).tap();
  await expectPicture(button(desk, 'Photo 1'));
  await expectPicture(button(desk, 'Photo 2'));
});

test('Check 11: with the camera refused, a finding saves without photos and a Settings link shows', async ({
  org,
  device,
}) => {
  const { site, page } = await startAtBay({ org, device }, { camera: false });
  await fillFinding(page);
  await button(page, 'Add photo').tap();

  await expect(shown(page, 'Camera access needed for photos')).toBeVisible();
  await button(page, 'Open Settings').tap();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await button(page, 'Close').tap();

  await button(page, 'Save').tap();
  await expectBay(page, 'A-02');
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ description: 'Beam: bent.', photos: [] }]);
});

test('Taps: a complete finding with a photo takes 6 taps and no keystrokes, and a re-check 2', async ({
  org,
  device,
}) => {
  const { site, page } = await startAtBay({ org, device });
  const inputSinceLast = await countInput(page);

  await fillFinding(page);
  await takePhotos(page, 1);
  await button(page, 'Save').tap();
  await expectBay(page, 'A-02');
  expect(await inputSinceLast()).toEqual({ taps: 6, typed: 0 });

  await rackPart(page, 'Beam · Level 2, front').tap();
  await expect(shown(page, 'Already recorded on this part')).toBeVisible();
  await button(page, 'Still there').tap();
  await expectBay(page, 'A-02');
  expect(await inputSinceLast()).toEqual({ taps: 2, typed: 0 });

  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([
      {
        componentType: 'beam',
        componentPosition: 'level:2 face:front',
        priority: 'medium',
        description: 'Beam: bent.',
        recommendedAction: 'Unload and replace the beam.',
        photos: [{ kind: 'finding', width: 1600, remoteKey: expect.any(String) }],
        history: [{ action: 'still_there' }],
      },
    ]);
});

test('a new organization’s first finding survives a reload and a restart offline, then reaches a second device', async ({
  org,
  device,
}) => {
  const { site, tablet, page } = await startAtBay({ org, device }, { viewport: 'phone' });
  await tablet.goOffline();
  await fillFinding(page);
  await takePhotos(page, 1);
  await button(page, 'Save').tap();
  await expectBay(page, 'A-02');

  await page.reload();
  await expectPicture(findingRows(page));
  const reopened = await tablet.reopen(bayPath(site, 2));
  await expectPicture(findingRows(reopened));
  await expectPending(reopened, 2);

  await tablet.goOnline();
  await expectPending(reopened, 0);
  const { page: desk } = await device(org.admin);
  await desk.goto(bayPath(site, 2));
  await expectPicture(findingRows(desk).filter({ hasText: 'Beam: bent.' }));
});

test('the chips draft the texts until the user edits them, and a gap only suggests a priority', async ({
  org,
  device,
}) => {
  const { page } = await startAtBay({ org, device });
  await rackPart(page, 'Upright · Level 1, left, front').tap();
  await page.getByRole('checkbox', { name: 'Dented' }).tap();
  await field(page, 'Measured gap').fill('4,5');

  await expect(field(page, 'Description')).toHaveValue(
    'Upright: dented, 4.5 mm gap over 1 m across the aisle.',
  );
  const priorities = page.getByRole('radiogroup', { name: 'Priority' });
  await expect(priorities.getByRole('radio', { name: 'Suggested' })).toContainText('Medium');
  await expect(priorities.getByRole('radio', { checked: true })).toHaveCount(0);

  await field(page, 'Description').fill('Hit by a reach truck');
  await page.getByRole('checkbox', { name: 'Torn' }).tap();
  await expect(field(page, 'Recommended action')).toHaveValue('Replace the damaged part.');
  await expect(field(page, 'Description')).toHaveValue('Hit by a reach truck');
});

test('an incomplete form names what is wrong and keeps what was typed', async ({ org, device }) => {
  const { page } = await startAtBay({ org, device });
  await button(page, 'Record deficiency').tap();
  await field(page, 'Description').fill('x'.repeat(501));
  await button(page, 'Save').tap();

  await expect(shown(page, 'Not saved. Check: Component, Priority, Description')).toBeInViewport();
  await expect(shown(page, 'Use 3 to 500 characters')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('x'.repeat(501));

  await page.getByRole('combobox', { name: 'Component' }).selectOption('Other');
  await page.getByRole('combobox', { name: 'Level' }).selectOption('3');
  await page.getByRole('combobox', { name: 'Pallet' }).selectOption('2');
  await page.getByRole('radio', { name: /^Low/ }).tap();
  await field(page, 'Description').fill('Broken pallet');
  await button(page, 'Save').tap();
  await expect(findingRows(page)).toHaveText([/A-02-3-2 · Other.*Broken pallet/]);
});

test('a double tap on Save makes one record, and “Save and add another” starts a blank form', async ({
  org,
  device,
}) => {
  const { tablet, page } = await startAtBay({ org, device });
  await tablet.goOffline();
  await fillFinding(page);
  await button(page, 'Save and add another').dblclick();
  await expect(field(page, 'Description')).toHaveValue('');
  await expectPending(page, 1);

  await fillFinding(page, { part: 'Beam · Level 3, front' });
  await button(page, 'Save').dblclick();
  await expectPending(page, 2);
  // A reload could be aborted by the history traversal that closes the form.
  await expectPending(await tablet.reopen(), 2);
});

test('a camera that cannot start says so, and the text still saves', async ({ org, device }) => {
  const { page } = await startAtBay({ org, device });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use by another app', 'NotReadableError'));
  });
  await fillFinding(page);
  await button(page, 'Add photo').tap();

  await expect(shown(page, 'The camera could not start')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await button(page, 'Save').tap();
  await expect(findingRows(page)).toHaveCount(1);
});

test('the browser’s Back closes the camera first, then the form', async ({ org, device }) => {
  const { page } = await startAtBay({ org, device });
  await fillFinding(page);
  await takePhotos(page, 1);
  await expect(button(page, 'Photo 1')).toBeVisible();

  await page.goBack();
  await expect(button(page, 'Add photo')).toBeVisible();
  await expect(page).toHaveURL(/\/record/);
  await page.goBack();
  await expectBay(page, 'A-02');
  await expect(shown(page, 'Unsaved draft')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`recording and following up a finding is accessible in ${colorScheme}`, async ({
    org,
    device,
  }) => {
    const { page } = await startAtBay(
      { org, device },
      { colorScheme, role: 'manager', finding: { componentType: 'upright' } },
    );
    await rackPart(page, 'Upright · Level 2, left, front').tap();
    await page.getByRole('checkbox', { name: 'Torn' }).tap();
    await button(page, 'Save').tap();
    await expect(shown(page, 'Choose a priority')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('radio', { name: /^High/ }).tap();
    await takePhotos(page, 1);
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Save').tap();
    await expect(button(page, 'Understood')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Understood').tap();

    await findingRows(page).filter({ hasText: 'torn' }).tap();
    for (const next of ['Photo 1', 'Close', 'Dismiss', 'Cancel', 'Repaired', 'Add repair photo']) {
      await expect(button(page, next)).toBeVisible();
      await expectAccessible(page);
      await button(page, next).tap();
    }
  });
}
