import type { Page } from '@playwright/test';

import { change, newCheck, newInspection } from '../support/intents';
import { expect, expectAccessible, test, VIEWPORTS, type TestSite } from './support';
import { button, expectBay, fillFinding, findingRows } from './support/recording';

const bay = (page: Page, code: string) => page.getByTestId('bay-line').filter({ hasText: code });
const passButton = (page: Page, code: string) =>
  bay(page, code).getByRole('button', { name: 'Checked – OK' });
const summary = (page: Page) => page.getByTestId('assessment-summary');

async function startAssessment({ page }: { page: Page }, site: TestSite) {
  await page.goto(`/app/sites/${site.id}/inspections`);
  await button(page, 'Start assessment').click();
  await expect(summary(page)).toContainText('Draft');
  return page;
}

test('Check 8: starting from a Draft on a 4-bay site with 3 bays checked, tap Complete. A prompt asks for a skip reason; after entering one, the state becomes completed', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{ bayCount: 4 }] });
  const inspector = await org.invite('inspector', { siteIds: [site.id] });
  const page = await startAssessment(await device(inspector), site);
  for (const code of ['A-01', 'A-02', 'A-03']) await passButton(page, code).click();
  await expect(summary(page)).toContainText('3 OK');

  await button(page, 'Complete').click();
  await expect(page.getByRole('dialog')).toContainText('1 bay has not been checked');
  await page.getByLabel('Reason for skipping').fill('   ');
  await button(page, 'Complete assessment').click();
  await expect(page.getByRole('alert')).toContainText('Give the reason');
  await page.getByLabel('Reason for skipping').fill('Forklift parked in the aisle');
  await button(page, 'Complete assessment').click();

  await expect(summary(page)).toContainText('Completed');
  await button(page, 'Back').click();
  await expect(page.getByTestId('inspection-card')).toContainText(
    /Test inspector.*Completed.*3 OK.*1 skipped/,
  );
  await expect
    .poll(async () => (await org.api.get(`/sites/${site.id}/bundle`)).body.inspections)
    .toMatchObject([{ state: 'completed', skippedReason: 'Forklift parked in the aisle' }]);
});

test('"Rest of this row OK" leaves out a bay with an unresolved deficiency, and Undo takes back only what it marked', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  await org.addDeficiency(site.id, site.bayId('A', 2), { priority: 'low' });
  const page = await startAssessment(await device(org.admin), site);
  await expect(bay(page, 'A-02')).toContainText('Beam is bent');
  await expect(passButton(page, 'A-02')).toHaveCount(0);
  await passButton(page, 'A-01').dblclick();
  await expect(summary(page)).toContainText('1 OK');

  await button(page, 'Rest of this row OK').click();
  await expect(
    page.getByText('2 bays of row A marked OK. 1 bay has deficiencies to re-check.'),
  ).toBeVisible();
  await expect(summary(page)).toContainText(/3 OK.*1 to check/);
  await expect(button(page, 'Rest of this row OK')).toBeDisabled();

  await page.setViewportSize(VIEWPORTS.portrait);
  await expect(page.getByTestId('checklist-accordion')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(summary(page)).toContainText(/1 OK.*3 to check/);
  await button(page, 'Clear this check').click();
  await expect(summary(page)).toContainText('4 to check');
});

test('once every bay is passed or rechecked, Complete asks for no reason', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{}, {}] });
  await org.addDeficiency(site.id, site.bayId('B', 1));
  const page = await startAssessment(await device(org.admin, { viewport: 'phone' }), site);

  await button(page, 'Rest of this row OK').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Next row').click();
  await bay(page, 'B-01').getByRole('button', { name: 'Still there' }).click();
  await expect(bay(page, 'B-01')).toContainText('Deficient');
  await button(page, 'Rest of this row OK').click();
  await expect(page.getByText('8 of 8 bays checked')).toBeVisible();

  await button(page, 'Complete').click();
  await button(page, 'Complete assessment').click();
  await expect(summary(page)).toContainText(/Completed.*7 OK.*1 deficient/);
});

test('a deficiency recorded from a bay of the checklist belongs to the assessment', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const page = await startAssessment(await device(org.admin), site);

  await button(bay(page, 'A-01'), 'Record deficiency').click();
  await page.getByRole('combobox', { name: 'Component' }).selectOption('anchor');
  await page.getByRole('checkbox', { name: 'Loose' }).click();
  await page.getByRole('radio', { name: /^Low/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Rest of this row OK')).toBeVisible();
  await expect(bay(page, 'A-01')).toContainText(/Deficient.*Anchor/);

  await passButton(page, 'A-02').click();
  await expect(summary(page)).toContainText('1 OK');
  await button(page, 'Open bay A-02').click();
  await fillFinding(page, { part: 'Beam · Level 2, front' });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expectBay(page, 'A-02');
  await button(page, 'Back').click();
  await expect(summary(page)).toContainText(/0 OK.*2 deficient/);
  await button(page, 'Back').click();
  await expect(page.getByTestId('inspection-card')).toContainText('2 deficiencies recorded');
});

test('a draft made offline survives a restart, and resumes at the first unfinished row', async ({
  org,
  device,
}) => {
  const site = await org.addSite({ rows: [{}, {}] });
  const tablet = await device(org.admin);
  await startAssessment(tablet, site);
  await tablet.goOffline();
  await button(tablet.page, 'Rest of this row OK').click();
  await expect(summary(tablet.page)).toContainText('4 OK');

  const page = await tablet.reopen(`/app/sites/${site.id}/inspections`);
  await button(page, 'Start assessment').click();
  await expect(page.getByRole('dialog')).toContainText('You already have a draft');
  await button(page, 'Resume').click();
  await expect(passButton(page, 'B-01')).toBeVisible();
  await expect(summary(page)).toContainText('4 OK');
});

test('a completed inspection opens read-only, with its deficiencies and its skip reason', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  const start = newInspection(site.id);
  const inspectionId = start.entityId;
  await org.push(start, newCheck(inspectionId, site.bayId('A', 1)));
  await org.addDeficiency(site.id, site.bayId('A', 2), { inspectionId });
  await org.push(
    change('inspection', inspectionId, { state: 'completed', skippedReason: '<b>Wet floor</b>' }),
  );
  await org.addDeficiency(site.id, site.bayId('A', 1), { description: 'Hit the day after' });

  const { page } = await device(org.admin);
  await page.goto(`/app/sites/${site.id}/inspections`);
  await page.getByTestId('inspection-card').click();

  await expect(summary(page)).toContainText('<b>Wet floor</b>');
  await expect(page.getByTestId('bay-line')).toHaveText([
    /A-01.*OK$/,
    /A-02.*Deficient.*Beam is bent/,
    /A-03.*Skipped/,
    /A-04.*Skipped/,
  ]);
  const edits = /^(Checked|Clear this check|Rest of this row|Complete$|Record|Still there)/;
  await expect(page.getByRole('button', { name: edits })).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the assessment and the list are accessible in ${colorScheme}`, async ({ org, device }) => {
    const site = await org.addSite({ rows: [{}, {}] });
    await org.addDeficiency(site.id, site.bayId('A', 2));
    const page = await startAssessment(await device(org.admin, { colorScheme }), site);
    await button(page, 'Rest of this row OK').click();
    await expect(button(page, 'Undo')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Complete').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Cancel').click();
    await button(page, 'Back').click();
    await expect(page.getByTestId('inspection-card')).toBeVisible();
    await expectAccessible(page);
  });
}

test('a bay with many deficiencies lists the most urgent and links to the rest', async ({
  org,
  device,
}) => {
  const site = await org.addSite();
  for (const priority of ['low', 'low', 'low', 'low', 'low', 'high']) {
    await org.addDeficiency(site.id, site.bayId('A', 1), { priority });
  }
  const page = await startAssessment(await device(org.admin), site);
  await expect(findingRows(page)).toHaveCount(4);
  await expect(findingRows(page).filter({ hasText: 'High' })).toHaveCount(1);

  await button(page, 'Show more (2 left)').click();

  await expect(findingRows(page)).toHaveCount(6);
});
