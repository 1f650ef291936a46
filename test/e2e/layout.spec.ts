import { expect, expectAccessible, test } from './support';
import { bayBox, bayCentre, expectBayColour, getFloorBox, swipe, tapBay } from './support/plan';
import { expectBay } from './support/recording';

const ROWS = [{}, {}, { x: 20, y: 2, rotationDeg: 90 }];

async function openLayout({ org, device }, { rows = ROWS, ...fields } = {}) {
  const site = await org.addSite({ rows, ...fields });
  const upright = { componentType: 'upright', componentPosition: 'side:right' };
  await org.addDeficiency(site.id, site.bayId('A', 1), { ...upright, priority: 'high' });
  await org.addDeficiency(site.id, site.bayId('A', 1), { priority: 'low' });
  await org.addDeficiency(site.id, site.bayId('B', 2), { priority: 'medium' });
  await org.addDeficiency(site.id, site.bayId('B', 4), { ...upright, priority: 'low' });
  const { page } = await device(await org.invite('inspector', { siteIds: [site.id] }));
  await page.goto(`/app/sites/${site.id}/layout`);
  return page;
}

test('each bay has the colour of its own worst open deficiency', async ({ org, device }) => {
  const page = await openLayout({ org, device });
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectBayColour(page, org, 'A-01', 'high');
    await expectBayColour(page, org, 'A-02', 'none');
    await expectBayColour(page, org, 'B-02', 'medium');
    await expectBayColour(page, org, 'B-04', 'low');
    await expectBayColour(page, org, 'C-04', 'none');
    await expectAccessible(page);
  }
  await expect(page.getByRole('listitem', { name: 'High, 1 bay' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Blocked, 2 bays' })).toBeVisible();
});

test('the list’s filter colours the plan only while its chips show', async ({ org, device }) => {
  const page = await openLayout({ org, device });
  await page.getByRole('checkbox', { name: 'Filter' }).click();
  await page.getByRole('checkbox', { name: 'Beam 2' }).click();
  await expectBayColour(page, org, 'A-01', 'low');
  await expectBayColour(page, org, 'B-04', 'none');

  await page.getByRole('checkbox', { name: 'Filter' }).click();
  await expectBayColour(page, org, 'A-01', 'high');
  await page.getByRole('tab', { name: 'Deficiencies' }).click();
  await expect(page.getByTestId('finding-row')).toHaveCount(2);
});

test('a pan moves the plan and opens nothing, and a tap then opens the bay', async ({
  org,
  device,
}) => {
  const page = await openLayout({ org, device });
  const from = await bayCentre(page, org, 'C-02');
  await swipe(page, [from, { x: from.x - 200, y: from.y + 80 }]);
  await expect.poll(async () => (await bayCentre(page, org, 'C-02')).x).toBeLessThan(from.x - 150);
  await expectBayColour(page, org, 'B-04', 'low');
  await expect(page).toHaveURL(/layout$/);

  const panned = await getFloorBox(page);
  await tapBay(page, org, 'C-02');
  await expectBay(page, 'C-02');
  await page.goBack();
  expect(await getFloorBox(page)).toEqual(panned);
});

test('a pinch zooms about the fingers', async ({ org, device }) => {
  const page = await openLayout({ org, device });
  const before = await getFloorBox(page);
  const { x, y } = await bayCentre(page, org, 'B-03');
  const finger = (side) => [60, 150].map((spread) => ({ x: x + side * spread, y }));
  await swipe(page, finger(-1), finger(1));

  await expect
    .poll(async () => (await getFloorBox(page)).width)
    .toBeGreaterThan(before.width * 1.4);
  const after = await bayCentre(page, org, 'B-03');
  expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(15);
  await expectBayColour(page, org, 'B-02', 'medium');
  await expect(page).toHaveURL(/layout$/);
});

test('the wheel and the buttons zoom, and the drawing does not grow', async ({ org, device }) => {
  const page = await openLayout({ org, device }, { rows: [{}, {}, { x: 80, y: 50 }] });
  const { width } = await getFloorBox(page);
  const getZoom = async () => (await getFloorBox(page)).width / width;
  const sheet = page.getByRole('img', { name: 'Plan of the racks' }).locator('svg');
  const sheetWidth = async () => Math.round((await sheet.boundingBox()).width);
  const sheetAtFirst = await sheetWidth();

  const pointer = await bayCentre(page, org, 'B-02');
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, -600);
  await expect.poll(getZoom).toBeGreaterThan(3);
  await expect.poll(sheetWidth).toBe(sheetAtFirst);
  expect((await bayCentre(page, org, 'B-02')).x).toBeCloseTo(pointer.x, -1);

  await page.getByRole('button', { name: 'Show everything' }).click();
  await expect.poll(getZoom).toBeCloseTo(1);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(getZoom).toBeCloseTo(2, 4);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(getZoom).toBeCloseTo(1);
});

test('a tap on bays too small to tell apart zooms in first', async ({ org, device }) => {
  const rows = [{}, {}, { y: 300, lengthM: 540, bayCount: 200 }];
  const page = await openLayout({ org, device }, { rows, widthM: 600, depthM: 400 });
  await tapBay(page, org, 'C-100');
  await expect.poll(async () => (await bayBox(page, org, 'C-100')).width).toBeGreaterThan(20);
  await tapBay(page, org, 'C-100');
  await expectBay(page, 'C-100');
});

test('a keyboard alone reaches a bay from the plan', async ({ org, device }) => {
  const page = await openLayout({ org, device });
  await page.getByRole('button', { name: 'Go to bay' }).press('Enter');
  await page.getByRole('button', { name: 'Row B' }).press('Enter');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Bay B-02, Medium' }).press('Enter');
  await expectBay(page, 'B-02');
});

for (const role of ['inspector', 'manager']) {
  test(`the ${role} is offered no way to edit the layout`, async ({ org, device }) => {
    const [site, empty] = [await org.addSite(), await org.addSite({ rows: [] })];
    const { page } = await device(await org.invite(role, { siteIds: [site.id, empty.id] }));
    await page.goto(`/app/sites/${site.id}/layout`);
    await expectBayColour(page, org, 'A-01', 'none');
    await expect(page.getByRole('button', { name: 'Edit layout' })).toBeHidden();

    await page.goto(`/app/sites/${empty.id}/layout`);
    await expect(page.getByText('Ask an admin to add this site’s rows.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add rows' })).toBeHidden();
  });
}
