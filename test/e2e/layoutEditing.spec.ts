import { expect, expectAccessible, test } from './support';
import {
  addRows,
  bayCentre,
  expectBayColour,
  fillFields,
  getFloorBox,
  serverLayout,
  swipe,
  tapBay,
} from './support/plan';

const GUARD = 'Resolve or move its deficiencies first';
const OUTSIDE = 'A row would lie outside the site';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const expectAlert = (page, hasText) =>
  expect(page.getByRole('alert').filter({ hasText })).toBeVisible();
const expectRows = (page, org, rows) =>
  expect
    .poll(async () =>
      (await serverLayout(page, org)).rows.sort((a, b) => a.code.localeCompare(b.code)),
    )
    .toMatchObject(rows);

async function openEditor({ org, device }, fields = { rows: [{}, {}] }) {
  const site = await org.addSite({ widthM: 40, depthM: 30, ...fields });
  const tablet = await device(org.admin);
  await tablet.page.goto(`/app/sites/${site.id}/layout`);
  await press(tablet.page, 'Edit layout');
  return { site, tablet, page: tablet.page };
}

async function dragBay(page, org, code, metres) {
  const scale = (await getFloorBox(page)).width / 40;
  const from = await bayCentre(page, org, code);
  await swipe(page, [from, { x: from.x + metres.x * scale, y: from.y + metres.y * scale }]);
}

const selectRow = (page, label) =>
  page.getByRole('combobox', { name: 'Row' }).selectOption({ label });

test('Check 12: a new admin with no sites creates a site with 1 row of 3 bays, and the Layout shows 3 grey bays', async ({
  org,
  device,
}) => {
  const { page } = await device(org.admin);
  await expect(page.getByText('No warehouses yet')).toBeVisible();
  await page.getByRole('button', { name: 'New site' }).last().click();
  await fillFields(page, { Name: 'First Hall', City: 'Lille', Width: '40', Depth: '30' });
  await press(page, 'Create site');
  await addRows(page, { 'Bays per row': '3' });

  await expect(page.getByRole('listitem', { name: 'No deficiency, 3 bays' })).toBeVisible();
  await expectRows(page, org, [{ code: 'A', bayCount: 3, ratedCapacityKg: null }]);
  for (const code of ['A-01', 'A-02', 'A-03']) await expectBayColour(page, org, code, 'none');
});

test('one form adds 40 rated rows in back-to-back pairs, and can make room for them', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [], widthM: 150, depthM: 60 });
  const { page } = await device(org.admin);
  await page.goto(`/app/sites/${site.id}/layout`);
  await addRows(page, {
    'First row code': 'R01',
    'Number of rows': '40',
    'Bays per row': '50',
    'Levels per bay': '5',
    'Rated capacity per location': '1 050,5 kg',
    'Aisle width': '2,6',
  });
  await expect(page.getByText('2,000 bays · 20,000 pallet locations')).toBeVisible();
  await expectAlert(page, OUTSIDE);
  await expect(page.getByText('This needs 150 × 99 m, and the site is 150 × 60 m.')).toBeVisible();
  await expectRows(page, org, []);

  await press(page, 'Enlarge site');
  await expect(page.getByText(OUTSIDE)).toBeHidden();
  await press(page, 'Add 40 rows');
  const rows = Array.from({ length: 40 }, (_, at) => ({
    code: `R${String(at + 1).padStart(2, '0')}`,
    y: expect.closeTo(1 + Math.floor(at / 2) * 5 + (at % 2) * 1.3),
    ratedCapacityKg: 1050.5,
  }));
  await expectRows(page, org, rows);
});

test('a selected row is dragged, and the move can be undone', async ({ org, device }) => {
  const { page } = await openEditor({ org, device });
  await tapBay(page, org, 'B-02');
  await expect(page.getByText('Drag the selected row to move it.')).toBeVisible();
  await dragBay(page, org, 'B-02', { x: 5, y: 10 });
  await expectRows(page, org, [
    { x: 2, y: 2 },
    { x: 7, y: 16 },
  ]);

  await dragBay(page, org, 'B-02', { x: 0, y: -14 });
  await expect(page.getByText('Overlaps row A')).toBeVisible();
  await expectRows(page, org, [{}, { y: 2 }]);
  await press(page, 'Undo');
  await expectRows(page, org, [{}, { x: 7, y: 16 }]);
  await press(page, 'Undo');
  await expectRows(page, org, [{}, { x: 2, y: 6 }]);
});

test('a row cannot be dragged or rotated through a wall', async ({ org, device }) => {
  const { page } = await openEditor({ org, device }, { rows: [{}, { x: 28 }, { y: 25 }] });
  const attempts = {
    A: () => dragBay(page, org, 'A-04', { x: -5, y: 0 }),
    B: () => dragBay(page, org, 'B-01', { x: 5, y: 0 }),
    C: () => press(page, 'Rotate'),
  };
  for (const [code, attempt] of Object.entries(attempts)) {
    await selectRow(page, code);
    await expect(page.getByText(OUTSIDE)).toBeHidden();
    await attempt();
    await expectAlert(page, OUTSIDE);
  }
  await expectRows(page, org, [{ version: 1 }, { version: 1 }, { version: 1 }]);
});

test('rows are added, reshaped, moved, rotated and deleted offline', async ({ org, device }) => {
  const { page, tablet } = await openEditor({ org, device });
  await tablet.goOffline();
  await addRows(page, { 'Bays per row': '2' });

  await selectRow(page, 'A');
  await press(page, 'Edit');
  await fillFields(page, {
    'Row code': ' Dock ',
    'Bays per row': '6',
    'Levels per bay': '7',
    'Pallets per level': '3',
    'From left wall': '20,5 m',
  });
  await press(page, 'Save');
  await press(page, 'Rotate');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();

  await selectRow(page, 'B');
  await press(page, 'Delete');
  await press(page, 'Delete row');
  await press(page, 'Done');
  await expect(page.getByRole('listitem', { name: 'No deficiency, 8 bays' })).toBeVisible();
  await expectRows(page, org, [{ code: 'A' }, { code: 'B' }]);

  await tablet.goOnline();
  await expectRows(page, org, [
    { code: 'C', bayCount: 2, y: 10.1 },
    { code: 'Dock', x: 20.5, lengthM: 16.2, levelCount: 7, positionCount: 3, rotationDeg: 90 },
  ]);
  await expectBayColour(page, org, 'Dock-03', 'none');
});

test('a row, bay or level with an open deficiency cannot be removed', async ({ org, device }) => {
  const site = await org.addSite();
  await org.addDeficiency(site.id, site.bayId('A', 4), { componentPosition: 'level:3' });
  const { page } = await device(org.admin);
  await page.goto(`/app/sites/${site.id}/layout`);
  await press(page, 'Edit layout');
  await selectRow(page, 'A');

  for (const fewer of [{ 'Bays per row': '3' }, { 'Levels per bay': '2' }]) {
    await press(page, 'Edit');
    await fillFields(page, fewer);
    await press(page, 'Save');
    await expectAlert(page, GUARD);
    await press(page, 'Cancel');
  }
  await press(page, 'Delete');
  await press(page, 'Delete row');
  await expectAlert(page, GUARD);
  await press(page, 'Show them');
  await expect(page.getByTestId('finding-row')).toContainText('A-04-3');
  await expectRows(page, org, [{ version: 1 }]);
});

test('bad values get a message at their field, and the form keeps them', async ({
  org,
  device,
}) => {
  const { page } = await openEditor({ org, device }, { rows: [{ code: 'C' }] });
  await expectAccessible(page);
  const typed = {
    'First row code': 'a',
    'Number of rows': '3',
    'Bays per row': '201',
    'Levels per bay': '2.5',
    'Rated capacity per location': '1,050',
    'Row depth': 'deep',
  };
  await addRows(page, typed);

  await expectAlert(page, 'Another row already has the code c');
  await expectAlert(page, 'Enter a number from 1 to 200');
  await expectAlert(page, 'Enter a whole number');
  await expectAlert(page, 'This can be read two ways');
  await expectAlert(page, 'Enter digits only');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  for (const [name, text] of Object.entries(typed)) {
    await expect(page.getByRole('textbox', { name })).toHaveValue(text);
  }
  await expect(page.getByText('Check the fields marked in red')).toBeHidden();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await expectRows(page, org, [{ code: 'C' }]);
});
