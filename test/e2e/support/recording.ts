import { expect, type Locator, type Page } from '@playwright/test';

import type { TestSite } from './organization';

export function button(within: Page | Locator, name: string) {
  return within.getByRole('button', { name, exact: true });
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

/** From Bay detail: taps a part of the drawing, its damage and a priority. */
export async function fillFinding(
  page: Page,
  { part = 'Beam, Level 2, front', damage = 'Bent', priority = 'Medium' } = {},
) {
  await button(page, part).tap();
  await page.getByRole('checkbox', { name: damage }).tap();
  await page.getByRole('radio', { name: new RegExp(`^${priority}`) }).tap();
}

/** Leaves the camera open. */
export async function takePhotos(page: Page, count: number, tile = 'Add photo') {
  await button(page, tile).tap();
  for (let shot = 0; shot < count; shot++) await button(page, 'Take photo').tap();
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
