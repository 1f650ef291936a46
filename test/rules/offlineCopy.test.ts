import { expect, test } from 'vitest';

import { copyStateOf, isStorageLow } from '@shared/rules/offlineCopy';

const WEEK_MS = 7 * 24 * 3600 * 1000;
const MB = 1024 * 1024;

test('a copy is out of date once its last sync is more than seven days old', () => {
  expect(copyStateOf({ syncedAt: 0 }, WEEK_MS)).toBe('available');
  expect(copyStateOf({ syncedAt: 0 }, WEEK_MS + 1)).toBe('outOfDate');
});

test('a site made on the device counts as downloaded', () => {
  expect(copyStateOf({ syncedAt: null }, 9 * WEEK_MS)).toBe('available');
  expect(copyStateOf(null, 0)).toBe('notDownloaded');
});

test('storage is low under 200 MB', () => {
  expect(isStorageLow(200 * MB - 1)).toBe(true);
  expect(isStorageLow(200 * MB)).toBe(false);
});
