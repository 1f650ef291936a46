import { expect, type Locator, type Page } from '@playwright/test';

import type { Role } from '@shared/schema/accounts';

import { download } from '../../support/syncApi';
import type { Device, DeviceOptions } from './device';
import type { Organization, TestSite } from './organization';

export function button(within: Page | Locator, name: string) {
  return within.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

/** Covered screens stay in the page, so text is looked for among what shows. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function findingRows(page: Page) {
  return page.getByTestId('finding-row').filter({ visible: true });
}

export function bayPath(site: TestSite, bay: number) {
  return `/app/sites/${site.id}/bays/${site.bayId('A', bay)}`;
}

export function findingPath(site: TestSite, deficiencyId: string) {
  return `/app/sites/${site.id}/deficiencies/${deficiencyId}`;
}

interface Start extends DeviceOptions {
  role?: Role;
  /** The fields of a finding that the bay already has. */
  finding?: object;
}

/** A new site, and a signed-in user who has bay A-02 of it open. */
export async function startAtBay(
  { org, device },
  { role = 'inspector', finding, ...options }: Start = {},
) {
  const site: TestSite = await org.addSite();
  const findingId: string =
    finding && (await org.addDeficiency(site.id, site.bayId('A', 2), finding));
  const tablet: Device = await device(await org.invite(role, { siteIds: [site.id] }), options);
  await tablet.page.goto(bayPath(site, 2));
  await expectBay(tablet.page, 'A-02');
  return { site, findingId, tablet, page: tablet.page };
}

/** The URL updates after the render, and a following reload or Back depends on it. */
export async function expectBay(page: Page, code: string) {
  await expect(page.getByRole('heading', { name: `Bay ${code}`, exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/bays\/[^/]+$/);
}

export async function serverFindings(org: Organization, site: TestSite) {
  const { data } = await download(org.api, site.id);
  return [...data.contents.values()].flatMap(({ findings }) => [...findings.values()]);
}

export function rackPart(page: Page, name: string) {
  return button(page.getByRole('group', { name: 'Front view' }), name);
}

/** From Bay detail: taps a part of the drawing, its damage and a priority. */
export async function fillFinding(
  page: Page,
  { part = 'Beam · Level 2, front', damage = 'Bent', priority = 'Medium' } = {},
) {
  await rackPart(page, part).tap();
  await page.getByRole('checkbox', { name: damage }).tap();
  await page.getByRole('radio', { name: new RegExp(`^${priority}`) }).tap();
}

/** `tap()` can resolve before the click event, so this waits for the camera's counter. */
export async function takePhoto(page: Page, expectedCount: number) {
  await button(page, 'Take photo').tap();
  await expect(shown(page, new RegExp(`^${expectedCount} of 10$`))).toBeVisible();
}

/** For a form that has no photo of this kind yet. Leaves the camera open. */
export async function takePhotos(page: Page, count: number, tile = 'Add photo') {
  await button(page, tile).tap();
  for (let photoCount = 1; photoCount <= count; photoCount++) await takePhoto(page, photoCount);
}

export async function choosePhotos(page: Page, pictures: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').first().tap();
  const files = pictures.map((buffer, at) => ({
    name: `${at}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
}

export async function expectPending(page: Page, count: number, timeout?: number) {
  const name = new RegExp(`^Sync center, ${count ? `${count} items? ` : 'nothing '}waiting`);
  await expect(page.getByRole('button', { name })).toBeVisible({ timeout });
}
