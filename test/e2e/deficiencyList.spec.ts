import { change, newDeficiency } from '../support/intents';
import { expect, expectAccessible, test, VIEWPORTS } from './support';
import { chip, daysAgo, expectListed, openList, tab } from './support/lists';
import { button, expectBay, field, fillFinding, findingRows, shown } from './support/recording';
import { expectToast } from './support/toasts';

/** A High upright in A-02, an overdue Medium beam in A-03-2 and a Low anchor in B-01. */
async function siteWithThree(org) {
  const site = await org.addSite({ rows: [{}, {}] });
  const add = (row, bay, fields) => org.addDeficiency(site.id, site.bayId(row, bay), fields);
  await add('A', 2, {
    priority: 'high',
    componentType: 'upright',
    componentPosition: 'side:left',
    description: 'Torn at the foot',
    createdAt: daysAgo(3),
  });
  const beamId = await add('A', 3, { description: 'Lisse déformée', createdAt: daysAgo(40) });
  await add('B', 1, {
    priority: 'low',
    componentType: 'anchor',
    componentPosition: 'side:left',
    description: 'Loose nut',
    recommendedAction: 'Tighten it',
    createdAt: daysAgo(1),
  });
  return { site, beamId };
}

async function startWithThree({ org, device }, options = {}) {
  const { site, beamId } = await siteWithThree(org);
  const tablet = await device(await org.invite('manager'), options);
  await openList(tablet.page, site);
  await expectListed(tablet.page, ['A-02', 'A-03-2', 'B-01']);
  return { site, beamId, tablet, page: tablet.page };
}

test('Check 3: filtering by High plus upright shows exactly one row', async ({ org, device }) => {
  const { page } = await startWithThree({ org, device });
  await chip(page, 'High').tap();
  await chip(page, 'Upright').tap();

  await expect(findingRows(page)).toHaveCount(1);
  await expect(findingRows(page)).toContainText('A-02 · Upright');
  await expect(shown(page, '1 of 3')).toBeVisible();
});

test('Check 4: filtering by column guard says that no deficiencies match', async ({
  org,
  device,
}) => {
  const { page } = await startWithThree({ org, device });
  await chip(page, 'Column guard', 0).tap();

  await expect(shown(page, 'No deficiencies match these filters')).toBeVisible();
  await expect(findingRows(page)).toHaveCount(0);

  await button(page, 'Clear filters').tap();
  await expect(findingRows(page)).toHaveCount(3);
});

test('chips, rows, search and sort narrow and order the list, with live counts', async ({
  org,
  device,
}) => {
  const { page } = await startWithThree({ org, device });
  await chip(page, 'High').tap();
  await chip(page, 'Low', 1).tap();
  await expectListed(page, ['A-02', 'B-01']);
  await expect(chip(page, 'Beam', 0)).toBeVisible();

  await button(page, 'Rows').tap();
  await chip(page, 'Row B', 1).tap();
  await button(page, 'Show 1 deficiency').tap();
  await expectListed(page, ['B-01']);
  await expect(shown(page, 'High, Low · Row B · Unresolved')).toBeVisible();
  await button(page, 'Clear filters').tap();

  for (const [typed, code] of [
    ['a3', 'A-03-2'],
    ['A-02', 'A-02'],
    ['DEFORMEE', 'A-03-2'],
    ['tighten', 'B-01'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expectListed(page, [code]);
  }
  await expect(chip(page, 'High', 0)).toBeVisible();
  await button(page, 'Clear filters').tap();

  await button(page, 'Sort by: Priority').tap();
  await page.getByRole('radio', { name: 'Newest' }).tap();
  await expectListed(page, ['B-01', 'A-02', 'A-03-2']);
});

test('a finding that is closed beside the list leaves the list and stays in view', async ({
  org,
  device,
}) => {
  const { page, tablet } = await startWithThree({ org, device });
  await tablet.goOffline();
  await findingRows(page).filter({ hasText: 'B-01' }).tap();
  await expect(shown(page, 'Tighten it')).toBeVisible();
  await button(page, 'Dismiss').tap();
  await field(page, 'Reason for dismissal').fill('It was tight');
  await button(page.getByRole('dialog'), 'Dismiss').tap();

  await expectListed(page, ['A-02', 'A-03-2']);
  await expect(shown(page, '2 of 3')).toBeVisible();
  await expect(button(page, 'Reopen')).toBeVisible();

  await chip(page, 'Dismissed', 1).tap();
  await chip(page, 'Not synced', 1).tap();
  await expectListed(page, ['B-01']);
});

test('each site keeps its own filters, search, sort and scroll position', async ({
  org,
  device,
}) => {
  await siteWithThree(org);
  const long = await org.addSite({ name: 'Long Hall', rows: [{ bayCount: 80, lengthM: 90 }] });
  await org.push(
    ...Array.from({ length: 80 }, (_, at) => newDeficiency(long.id, long.bayId('A', at + 1))),
  );
  const { page } = await device(await org.invite('manager'));
  async function switchTo(name) {
    await button(page, 'Back').tap();
    await expect(page).toHaveURL('/app/sites');
    await page.getByRole('group', { name }).getByRole('button').first().tap();
    await tab(page, 'Deficiencies').tap();
  }

  await openList(page, long);
  await chip(page, 'Beam').tap();
  await page.getByRole('searchbox').fill('bent');
  await button(page, 'Sort by: Priority').tap();
  await page.getByRole('radio', { name: 'Walking order' }).tap();
  const fortieth = findingRows(page).filter({ hasText: 'A-40-2' });
  await expect(async () => {
    await page.getByTestId('finding-list').evaluate((list) => {
      list.scrollTop = (list.scrollHeight * 38) / 80;
    });
    await expect(fortieth).toBeInViewport({ ratio: 0.9, timeout: 2000 });
  }).toPass();
  expect(await findingRows(page).count()).toBeLessThan(30);

  await switchTo('North Hall');
  await expectListed(page, ['A-02', 'A-03-2', 'B-01']);
  await expect(chip(page, 'Beam')).not.toBeChecked();

  await switchTo('Long Hall');
  await expect(chip(page, 'Beam')).toBeChecked();
  await expect(page.getByRole('searchbox')).toHaveValue('bent');
  await expect(button(page, 'Sort by: Walking order')).toBeVisible();
  await expect(fortieth).toBeInViewport();

  await chip(page, 'Medium').tap();
  await expect(findingRows(page).filter({ hasText: 'A-01-2' })).toBeInViewport();
});

test('one of 400 rows is found by its code', async ({ org, device }) => {
  const rows = Array.from({ length: 400 }, (_, at) => ({ code: `R${at + 1}` }));
  const site = await org.addSite({ depthM: 1700, rows });
  for (const row of ['R3', 'R387']) await org.addDeficiency(site.id, site.bayId(row, 1));
  const { page } = await device(org.admin);
  await openList(page, site);

  await button(page, 'Rows').tap();
  await expect(button(page, 'More rows (360)')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Find a row' }).fill('r38');
  await chip(page, 'Row R387', 1).tap();
  await button(page, 'Show 1 deficiency').tap();
  await expectListed(page, ['R387-01-2']);
});

test('Refresh brings in others’ work, and says so when there is no connection', async ({
  org,
  device,
}) => {
  const { page, tablet, beamId } = await startWithThree({ org, device });
  await org.push(change('deficiency', beamId, { status: 'dismissed', dismissReason: 'Not ours' }));
  await button(page, 'Refresh').tap();
  await expectListed(page, ['A-02', 'B-01']);
  await expect(button(page, 'Refresh')).toHaveAttribute('aria-busy', 'false');

  await tablet.goOffline();
  await expectToast(page, /This device has no connection/, () => button(page, 'Refresh').tap());
});

test('on a phone the list has most of the screen, and leads to a finding and to the form', async ({
  org,
  device,
}) => {
  const { page } = await startWithThree({ org, device }, { viewport: 'phone' });
  const { height } = await page.getByTestId('finding-list').boundingBox();
  expect(height).toBeGreaterThan(VIEWPORTS.phone.height * 0.6);

  await button(page, 'Filter and sort').tap();
  await chip(page.getByRole('dialog'), 'Overdue', 2).tap();
  await button(page, 'Show 2 deficiencies').tap();
  await findingRows(page).filter({ hasText: 'A-03-2' }).tap();
  await expect(button(page, 'Schedule repair')).toBeVisible();
  await button(page, 'Back').tap();
  await expectListed(page, ['A-02', 'A-03-2']);

  await button(page, 'Record').tap();
  await page.getByRole('dialog').getByRole('searchbox').fill('b4');
  await button(page, 'Bay B-04').tap();
  await expect(page.getByRole('heading', { name: 'Record deficiency' })).toBeVisible();
});

test('recording from the list ends on Bay detail, one Back from the list', async ({
  org,
  device,
}) => {
  const { page } = await startWithThree({ org, device });
  await button(page, 'Record').tap();
  await button(page, 'Row B').tap();
  await button(page, 'Bay B-04').tap();
  await fillFinding(page);
  await button(page, 'Save').tap();
  await expectBay(page, 'B-04');

  await page.goBack();
  await expect(findingRows(page)).toHaveCount(4);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the list, its filters and its empty state pass axe in ${colorScheme}`, async ({
    org,
    device,
  }) => {
    const { page } = await startWithThree({ org, device }, { colorScheme });
    await expectAccessible(page);
    await chip(page, 'Column guard').tap();
    await expectAccessible(page);
    await button(page, 'Filter and sort').tap();
    await expectAccessible(page);
  });
}
