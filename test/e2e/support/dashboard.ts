import { expect, type Page } from '@playwright/test';

import type { TestSite } from './organization';
import { shown } from './recording';

/** Resolves once the site is downloaded and its dashboard has replaced the loading screen. */
export async function openDashboard(page: Page, site: TestSite) {
  await page.goto(`/app/sites/${site.id}/dashboard`);
  await expect(shown(page, /^Last synced/)).toBeVisible();
}
