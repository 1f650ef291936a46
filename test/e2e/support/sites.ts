import { expect, type Page } from '@playwright/test';

export const siteCard = (page: Page, name: string) => page.getByRole('group', { name });

export async function downloadSite(page: Page, name: string) {
  await page.getByRole('button', { name: `Download ${name}` }).click();
  await expect(siteCard(page, name)).toContainText('Available offline');
}

/** From the site list, as an admin. Offline, it leaves one item pending. */
export async function renameSite(page: Page, name: string, newName: string) {
  await page.getByRole('button', { name: `Edit ${name}` }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(siteCard(page, newName)).toBeVisible();
}
