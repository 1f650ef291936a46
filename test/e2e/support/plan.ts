import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { Colors } from '@/constants/theme';
import { rowRectangle } from '@shared/rules/layout';
import type { RackRow, Site } from '@shared/schema/layout';

import type { Organization } from './organization';

export interface Point {
  x: number;
  y: number;
}

const STABLE_FRAME_COUNT = 3;
const BAY_COLOURS = ['high', 'medium', 'low', 'none'] as const;
type BayColour = (typeof BAY_COLOURS)[number];

/** The layout that the server holds for the site that the page has open. */
export async function serverLayout(page: Page, org: Organization) {
  const siteId = /sites\/([^/]+)/.exec(page.url())[1];
  const { body } = await org.api.get(`/sites/${siteId}/bundle`);
  const rows: RackRow[] = body.rows ?? [];
  return { site: body.site as Site, rows: rows.filter((row) => !row.deleted) };
}

/** The floor's bounding box once any fling or zoom animation has finished. */
export async function getFloorBox(page: Page) {
  const floor = page.getByTestId('plan-floor');
  await expect(floor).toBeVisible();
  return page.evaluate(async (stableFrameCount) => {
    let box = '';
    let unchangedFrameCount = 0;
    while (unchangedFrameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const element = document.querySelector('[data-testid=plan-floor]');
      const { x, y, width, height } = element.getBoundingClientRect();
      const nextBox = JSON.stringify({ x, y, width, height });
      unchangedFrameCount = nextBox === box ? unchangedFrameCount + 1 : 0;
      box = nextBox;
    }
    return JSON.parse(box);
  }, STABLE_FRAME_COUNT);
}

/** Where a bay should be on screen, from the floor and the server's coordinates. */
export async function bayBox(page: Page, org: Organization, code: string) {
  const floor = await getFloorBox(page);
  const { site, rows } = await serverLayout(page, org);
  const [, rowCode, bay] = /^(.+)-(\d+)$/.exec(code);
  const row = rows.find((candidate) => candidate.code === rowCode);
  const lengthM = row.lengthM / row.bayCount;
  const along = row.rotationDeg === 0 ? 'x' : 'y';
  const box = rowRectangle({ ...row, lengthM, [along]: row[along] + (Number(bay) - 1) * lengthM });
  const scale = floor.width / site.widthM;
  return {
    x: floor.x + box.x * scale,
    y: floor.y + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

export async function bayCentre(page: Page, org: Organization, code: string): Promise<Point> {
  const { x, y, width, height } = await bayBox(page, org, code);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapBay(page: Page, org: Organization, code: string) {
  const { x, y } = await bayCentre(page, org, code);
  await page.touchscreen.tap(x, y);
}

/** Reads the commonest colour among the bay's pixels in a screenshot. */
async function drawnColour(page: Page, org: Organization, code: string) {
  const picture = await page.screenshot({ clip: await bayBox(page, org, code) });
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  const counts = new Map<string, number>();
  for (const pixel of pixels.toString('hex').toUpperCase().match(/.{6}/g)) {
    counts.set(`#${pixel}`, (counts.get(`#${pixel}`) ?? 0) + 1);
  }
  const [[commonest]] = [...counts].sort((a, b) => b[1] - a[1]);
  const named = BAY_COLOURS.find((name) =>
    [Colors.light[name], Colors.dark[name]].includes(commonest),
  );
  return named ?? commonest;
}

export async function expectBayColour(
  page: Page,
  org: Organization,
  code: string,
  colour: BayColour,
) {
  await expect.poll(() => drawnColour(page, org, code), `the colour of ${code}`).toBe(colour);
}

/** Moves one finger, or several together, from the first point of each stroke to its second. */
export async function swipe(page: Page, ...strokes: [Point, Point][]) {
  const steps = 20;
  const session = await page.context().newCDPSession(page);
  const fingersAt = (share: number) =>
    strokes.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingersAt(0) });
  for (let step = 1; step <= steps; step += 1) {
    // Eased in and out, as a finger moves.
    const touchPoints = fingersAt((1 - Math.cos((Math.PI * step) / steps)) / 2);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function fillFields(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** From an empty Layout, or one being edited. `fields` is by label. */
export async function addRows(page: Page, fields: Record<string, string>) {
  await page.getByRole('button', { name: 'Add rows' }).click();
  await fillFields(page, fields);
  await page.getByRole('button', { name: /^Add \d+ rows?$/ }).click();
}
