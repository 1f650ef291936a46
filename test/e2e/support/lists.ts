import { expect, type Locator, type Page } from '@playwright/test';

import type { TestSite } from './organization';
import { findingRows } from './recording';

export async function openList(page: Page, site: TestSite) {
  await page.goto(`/app/sites/${site.id}/deficiencies`);
  await expect(page.getByRole('searchbox')).toBeVisible();
}

/** A chip is named by its label and its count. */
export function chip(within: Page | Locator, label: string, count?: number) {
  return within.getByRole('checkbox', { name: new RegExp(`^${label} ${count ?? '[\\d,]+'}$`) });
}

export function tab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

/** From top to bottom. A recycled row can be anywhere in the document. */
export function getRowTexts(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

async function getFindingCodes(page: Page) {
  const texts = await getRowTexts(findingRows(page));
  return texts.map((text) => /\w+(-\d+)+/.exec(text)[0]);
}

export async function expectListed(page: Page, codes: string[]) {
  await expect.poll(() => getFindingCodes(page)).toEqual(codes);
}

export function daysAgo(days: number) {
  return new Date(Date.now() - days * 86_400_000).toISOString();
}
