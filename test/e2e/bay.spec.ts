import { change, newDeficiency, newInspection } from '../support/intents';
import { expect, expectAccessible, test } from './support';
import { rackPart, startAtBay } from './support/recording';

const ROWS = [{ ratedCapacityKg: 1000 }, {}];

const button = (page, name) => page.getByRole('button', { name, exact: true });
const expectBay = (page, code) =>
  expect(page.getByRole('heading', { name: `Bay ${code}` })).toBeVisible();
const bayPath = (site, row, bay) => `/app/sites/${site.id}/bays/${site.bayId(row, bay)}`;

async function signIn({ org, device }, role = 'inspector', fields = { rows: ROWS }) {
  const site = await org.addSite(fields);
  const tablet = await device(await org.invite(role, { siteIds: [site.id] }));
  return { site, tablet, page: tablet.page };
}

for (const [group, part, componentType, componentPosition] of [
  ['Front view', 'Upright · Level 2, right, front', 'upright', 'level:2 side:right face:front'],
  ['Components', 'Column guard · Left', 'column_guard', 'side:left'],
]) {
  test(`a part tapped under ${group} opens the form filled in`, async ({ org, device }) => {
    const { site, page } = await signIn({ org, device });
    await page.goto(bayPath(site, 'A', 2));
    await button(page.getByRole('group', { name: group }), part).tap();
    await expect(page.getByRole('combobox', { name: 'Component' })).toHaveValue(componentType);
    await expect(page).toHaveURL(
      (url) => url.searchParams.get('componentPosition') === componentPosition,
    );
  });
}

test('a High on a shared frame blocks the bay on that side, which says why', async ({
  org,
  device,
}) => {
  const { site, page } = await signIn({ org, device });
  await org.addDeficiency(site.id, site.bayId('A', 3), {
    priority: 'high',
    componentType: 'upright',
    componentPosition: 'level:1 side:right',
  });
  const locations = page.getByTestId('bay-location');
  await page.goto(bayPath(site, 'A', 4));
  await expect(page.getByText('Shares a damaged frame with A-03')).toBeVisible();
  await expect(locations.filter({ hasText: 'Blocked' })).toHaveCount(6);
  await expect(page.getByTestId('marker-high')).toBeHidden();

  await button(page, 'Open A-03').click();
  await expect(page.getByTestId('marker-high')).toBeVisible();
  await expect(button(page, 'Still there')).toBeVisible();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await button(page, 'Previous bay, A-02').click();
  await expect(locations.first()).toContainText('A-02-1-1Rated 1,000 kg');
  await expect(locations.filter({ hasText: 'Blocked' })).toHaveCount(0);
});

test('a closed deficiency has no marker, and is one tap away', async ({ org, device }) => {
  const { site, page } = await signIn({ org, device });
  const id = await org.addDeficiency(site.id, site.bayId('A', 1));
  await org.push(change('deficiency', id, { status: 'dismissed', dismissReason: 'Only paint' }));
  await page.goto(bayPath(site, 'A', 1));
  await expect(page.getByText('No open deficiencies in this bay')).toBeVisible();
  await button(page, 'Show 1 closed deficiency').click();
  await expect(page.getByTestId('finding-row')).toContainText('Dismissed');
  await expect(page.getByTestId('marker-medium')).toBeHidden();
});

test('a bay with many deficiencies lists the worst first, and the rest on request', async ({
  org,
  device,
}) => {
  const { site, page } = await signIn({ org, device });
  const priorities = ['high', ...Array(11).fill('low')];
  await org.push(
    ...priorities.map((priority) => newDeficiency(site.id, site.bayId('A', 1), { priority })),
  );
  await page.goto(bayPath(site, 'A', 1));
  await expect(page.getByTestId('finding-row').first()).toContainText('High');
  await button(page, 'Show more (2 left)').click();
  await expect(page.getByTestId('finding-row')).toHaveCount(12);
});

test('a walk crosses into the next row, and keeps its assessment', async ({ org, device }) => {
  const site = await org.addSite({ rows: ROWS });
  const inspection = newInspection(site.id);
  await org.push(inspection);
  const { page } = await device(org.admin, { viewport: 'phone' });
  await page.goto(`${bayPath(site, 'A', 4)}?inspectionId=${inspection.entityId}`);

  await button(page, 'Checked – OK').click();
  await expect(button(page, 'Checked – OK')).toBeHidden();
  await button(page, 'Next bay, B-01').click();
  await expectBay(page, 'B-01');
  await expect(button(page, 'Checked – OK')).toBeVisible();
  await button(page, 'Previous bay, A-04').click();
  await expectBay(page, 'A-04');
  await expect(button(page, 'Checked – OK')).toBeHidden();
  await button(page, 'Record deficiency').click();
  await expect(page).toHaveURL(
    `${bayPath(site, 'A', 4)}/record?inspectionId=${inspection.entityId}`,
  );
});

test('a code typed any usual way goes to its bay, and an unclear one offers the matches', async ({
  org,
  device,
}) => {
  const rows = [{}, { code: 'R1', bayCount: 12 }, { code: 'R11' }];
  const { site, page } = await signIn({ org, device }, 'inspector', { rows });
  const jumpTo = async (typed) => {
    await button(page, 'Go to bay').click();
    await page.getByRole('searchbox').fill(typed);
    await page.keyboard.press('Enter');
  };
  await page.goto(bayPath(site, 'A', 1));
  await expect(button(page, 'Previous bay')).toBeDisabled();

  for (const typed of ['a3', 'A-03', 'a 3']) {
    await jumpTo(typed);
    await expectBay(page, 'A-03');
    await button(page, 'Next bay, A-04').click();
  }
  await jumpTo('r112');
  await expect(button(page, 'Bay R1-12')).toBeVisible();
  await button(page, 'Bay R11-02').click();
  await expectBay(page, 'R11-02');
  await jumpTo('a9');
  await expect(page.getByText('No bay has this code')).toBeVisible();
});

test('three taps reach any bay among 400 rows, even from a bay that is gone', async ({
  org,
  device,
}) => {
  const rows = Array.from({ length: 400 }, (_, at) => ({ code: `R${at + 1}` }));
  const { site, page } = await signIn({ org, device }, 'inspector', { rows, depthM: 1700 });
  await page.goto(bayPath(site, 'R1', 99));
  await expect(page.getByText('This bay is not in the layout')).toBeVisible();
  await button(page, 'Go to bay').click();
  for (const name of ['Rows R381 to R400', 'Row R399', 'Bay R399-04'])
    await button(page, name).tap();
  await expectBay(page, 'R399-04');
});

test('an admin gives one bay its own number of levels, offline', async ({ org, device }) => {
  const { site, page, tablet } = await signIn({ org, device }, 'admin');
  await org.addDeficiency(site.id, site.bayId('A', 1), { componentPosition: 'level:2' });
  await page.goto(bayPath(site, 'A', 1));
  await button(page, 'Change this bay’s levels').click();
  await tablet.goOffline();
  const saveLevels = async (typed) => {
    await page.getByRole('textbox', { name: 'Levels' }).fill(typed);
    await button(page, 'Save').click();
  };

  await saveLevels('16');
  await expect(page.getByText('Enter a number from 1 to 15')).toBeVisible();
  await saveLevels('1');
  await expect(page.getByText('Resolve or move its deficiencies first')).toBeVisible();
  await saveLevels('15');
  await expect(page.getByTestId('bay-location')).toHaveCount(30);
  await expect(button(page, 'Baseplate · Left, front')).toBeInViewport();
  await button(page, 'Next bay, A-02').click();
  await expect(page.getByTestId('bay-location')).toHaveCount(6);
});

test('an inspector can edit neither capacity nor levels', async ({ org, device }) => {
  const { site, page } = await signIn({ org, device });
  await page.goto(bayPath(site, 'A', 1));
  await expect(button(page, 'Record deficiency')).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit capacity|levels|A-01-1-1/ })).toHaveCount(0);
});

test('a manager edits a location’s capacity, but not the levels', async ({ org, device }) => {
  const { site, page } = await signIn({ org, device }, 'manager');
  await page.goto(bayPath(site, 'A', 1));
  await expect(button(page, 'Edit capacity')).toBeVisible();
  await expect(button(page, 'Change this bay’s levels')).toBeHidden();
  const location = page.getByTestId('bay-location').filter({ hasText: 'A-01-2-1' });
  await location.click();
  await page.getByRole('textbox', { name: 'Declared load' }).fill('950');
  await button(page, 'Save').click();
  await expect(location).toContainText('95.0%Near capacity');
});

test('one click of a mouse on a part opens the form', async ({ org, device }) => {
  const { page } = await startAtBay({ org, device });
  const beam = rackPart(page, 'Beam · Level 2, front');
  await beam.hover();
  await expect(page.getByTestId('part-highlight')).toBeVisible();
  await beam.click({ delay: 100 });
  await expect(page.getByRole('combobox', { name: 'Component' })).toHaveValue('beam');
});

test('the next bay opens scrolled to the top', async ({ org, device }) => {
  const { page } = await startAtBay({ org, device });
  const findingsHeading = page.getByRole('heading', { name: 'Open deficiencies' });
  await page.getByTestId('bay-location').last().scrollIntoViewIfNeeded();
  await expect(findingsHeading).not.toBeInViewport();

  await button(page, 'Next bay, A-03').click();

  await expect(findingsHeading).toBeInViewport();
});
