import type { Page } from '@playwright/test';

import { change } from '../support/intents';
import { describePhoto, sidewaysPhoto, uprightJpeg } from '../support/sidewaysPhoto';
import { plainImage } from '../support/syncApi';
import { expect, test } from './support';
import { readPhotoFiles, waitForDraftPhoto } from './support/indexedDb';
import {
  bayPath,
  button,
  choosePhotos,
  expectBay,
  expectPending,
  field,
  fillFinding,
  findingRows,
  rackPart,
  serverFindings,
  shown,
  startAtBay,
  takePhoto,
  takePhotos,
} from './support/recording';
import { expectToast } from './support/toasts';

/** Keeps photos from being compressed until the returned function is called. */
async function holdCompression(page: Page) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const { promise, resolve } = Promise.withResolvers();
    Worker.prototype.postMessage = function (request) {
      promise.then(() => postMessage.call(this, request));
    };
    return resolve;
  });
  return () => release.evaluate((resolve) => resolve());
}

/** Refuses every write until the returned function is called. */
async function fillStorage(page: Page) {
  const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  return () => put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
}

test('an app killed during the second photo comes back with the text and the first photo, and nothing queued', async ({
  org,
  device,
}) => {
  const { site, tablet, page } = await startAtBay({ org, device });
  await tablet.goOffline();
  await fillFinding(page);
  await field(page, 'Description').fill('Struck from below');
  await takePhotos(page, 1);
  await expect(button(page, 'Photo 1').locator('img')).toBeVisible();
  await waitForDraftPhoto(page);
  await holdCompression(page);
  await takePhoto(page, 2);

  const reopened = await tablet.reopen(bayPath(site, 2));
  await button(reopened, 'Record deficiency').tap();
  await expect(field(reopened, 'Description')).toHaveValue('Struck from below');
  await expect(reopened.getByRole('button', { name: /^Photo \d/ }).locator('img')).toHaveCount(1);
  await expectPending(reopened, 0);
});

test('a draft is neither lost nor mixed in when another part is recorded, and is gone once saved', async ({
  org,
  device,
}) => {
  const { site, page } = await startAtBay({ org, device });
  const release = await holdCompression(page);
  await fillFinding(page);
  await takePhotos(page, 1);
  await button(page, 'Done').tap();
  await expectToast(page, /Kept as a draft/, () => button(page, 'Back').tap());
  await expectBay(page, 'A-02');

  await rackPart(page, 'Beam · Level 3, front').tap();
  await release();
  await expect(field(page, 'Description')).toHaveValue('');
  await expect(shown(page, 'Bay A-02 · Beam · Level 2, front')).toBeVisible();

  await button(page, 'Continue').tap();
  await expect(field(page, 'Description')).toHaveValue('Beam: bent.');
  await button(page, 'Save').tap();
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ componentPosition: 'level:2 face:front', photos: [{ kind: 'finding' }] }]);

  await expectBay(page, 'A-02');
  await page.reload();
  await button(page, 'Record deficiency').tap();
  await expect(field(page, 'Description')).toHaveValue('');
  await expect(button(page, 'Continue')).toHaveCount(0);
});

test('compression holds up no shot, and Save waits for every one', async ({ org, device }) => {
  const { tablet, page } = await startAtBay({ org, device });
  await tablet.goOffline();
  const release = await holdCompression(page);
  await fillFinding(page);
  await takePhotos(page, 3);
  await expect(shown(page, '3 of 10')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(button(page, 'Save')).toBeDisabled();

  await release();
  await expectBay(page, 'A-02');
  await expectPending(page, 4);
  await page.reload();
  await button(page, 'Record deficiency').tap();
  await expect(field(page, 'Description')).toHaveValue('');
});

test('photos that were discarded or retaken reach no other finding and leave no file', async ({
  org,
  device,
}) => {
  const { site, page } = await startAtBay({ org, device });
  await fillFinding(page);
  await takePhotos(page, 1);
  await expect(button(page, 'Photo 1')).toBeVisible();
  const release = await holdCompression(page);
  await takePhoto(page, 2);
  await button(page, 'Done').tap();
  await button(page, 'Discard draft').tap();
  await button(page, 'Discard').tap();
  await expectBay(page, 'A-02');

  await button(page, 'Next bay, A-03').tap();
  await fillFinding(page);
  await release();
  await takePhotos(page, 1);
  await button(page, 'Retake').tap();
  await expect(shown(page, '0 of 10')).toBeVisible();
  await takePhoto(page, 1);
  await button(page, 'Save').tap();

  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ bayId: site.bayId('A', 3), photos: [{ kind: 'finding' }] }]);
  await expect.poll(() => readPhotoFiles(page), 'one photo and its thumbnail').toHaveLength(2);
});

test('a large photo taken sideways is stored upright at 1200 × 1600, without its location', async ({
  org,
  device,
}) => {
  const { page } = await startAtBay({ org, device });
  await fillFinding(page);
  await choosePhotos(page, [await sidewaysPhoto()]);
  await expect(button(page, 'Photo 1')).toBeVisible();

  const stored = await Promise.all((await readPhotoFiles(page)).map(describePhoto));
  expect(stored).toEqual([uprightJpeg(1200, 1600), uprightJpeg(240, 320)]);
});

test('an eleventh photo and an unreadable file are refused, and a full set still allows a repair photo', async ({
  org,
  device,
}) => {
  const { site, page } = await startAtBay({ org, device });
  await fillFinding(page);
  await expectToast(page, /could not.* read/, () =>
    choosePhotos(page, [Buffer.from('not a picture')]),
  );

  await choosePhotos(page, Array(9).fill(await plainImage().toBuffer()));
  await expect(button(page, 'Photo 9')).toBeVisible();
  await button(page, 'Add photo').tap();
  await takePhoto(page, 10);
  await expectToast(page, /The limit is 10 photos/, () => button(page, 'Take photo').tap());
  await expect(shown(page, '10 of 10')).toBeVisible();
  await button(page, 'Save').tap();

  await button(page, 'Repaired').tap();
  await takePhotos(page, 1, 'Add repair photo');
  await button(page, 'Save').tap();
  const photos = [...Array(10).fill({ kind: 'finding' }), { kind: 'repair' }];
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ status: 'repaired', photos }]);
});

test('when storage is full at Save, the form stays with a message, and a retry saves once', async ({
  org,
  device,
}) => {
  const { site, page } = await startAtBay({ org, device });
  await fillFinding(page);
  const freeStorage = await fillStorage(page);
  await field(page, 'Description').fill('Typed on a full disk');
  await expect(shown(page, 'could not store the draft')).toBeVisible();
  await button(page, 'Save').tap();

  await expect(shown(page, 'storage is full')).toBeInViewport();
  await expect(field(page, 'Description')).toHaveValue('Typed on a full disk');
  await expectPending(page, 0);

  await freeStorage();
  await button(page, 'Save').tap();
  await expectBay(page, 'A-02');
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ description: 'Typed on a full disk' }]);
});

test('typing stays when a sync changes the same finding’s priority, and both changes survive', async ({
  org,
  device,
}) => {
  const { site, findingId, tablet, page } = await startAtBay({ org, device }, { finding: {} });
  await findingRows(page).tap();
  await button(page, 'Edit').tap();
  await field(page, 'Description').fill('Bent near the middle');

  await tablet.goOffline();
  await org.push(change('deficiency', findingId, { siteId: site.id, priority: 'high' }));
  await tablet.goOnline();
  await expect(page.getByRole('combobox', { name: 'Priority' })).toHaveValue('high');
  await expect(field(page, 'Description')).toHaveValue('Bent near the middle');
  await expect(field(page, 'Description')).toBeFocused();

  await button(page, 'Save').tap();
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ priority: 'high', description: 'Bent near the middle' }]);
});

test('a repair drafted before the finding became High still needs review after a restart', async ({
  org,
  device,
}) => {
  const { site, findingId, tablet, page } = await startAtBay({ org, device }, { finding: {} });
  await button(page, 'Repaired').tap();
  await takePhotos(page, 1, 'Add repair photo');
  await expect(button(page, 'Repair photo 1').locator('img')).toBeVisible();
  await waitForDraftPhoto(page);
  await org.push(change('deficiency', findingId, { siteId: site.id, priority: 'high' }));

  const reopened = await tablet.reopen(bayPath(site, 2));
  await expect(findingRows(reopened)).toContainText('High');
  await button(reopened, 'Continue').tap();
  await button(reopened, 'Save').tap();
  await expect
    .poll(() => serverFindings(org, site))
    .toMatchObject([{ status: 'repaired', needsReview: true }]);
});

test('a photo removed while its finding is still unsent lets the queue drain', async ({
  org,
  device,
}) => {
  const { site, tablet, page } = await startAtBay({ org, device });
  await tablet.goOffline();
  await fillFinding(page);
  await takePhotos(page, 2);
  await button(page, 'Save').tap();
  await findingRows(page).tap();
  await button(page, 'Edit').tap();
  await button(page, 'Remove photo 1').tap();
  await button(page, 'Save').tap();
  await expectPending(page, 4);

  await tablet.goOnline();
  await expectPending(page, 0);
  expect(await serverFindings(org, site)).toMatchObject([
    { photos: [{ remoteKey: expect.any(String) }] },
  ]);
});
