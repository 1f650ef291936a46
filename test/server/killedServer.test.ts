import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';

import { findFinding } from '@shared/rules/siteData';

import { change, newDeficiency, newPhoto } from '../support/intents';
import { startServerProcess } from '../support/serverProcess';
import {
  bodyOf,
  catchUp,
  createWarehouse,
  download,
  photoForm,
  plainImage,
  verdicts,
} from '../support/syncApi';
import { apiClient, startTestServer } from '../support/testServer';

const DEVICES = 50;
const SAVES_EACH = 2;

const server = await startTestServer();
afterAll(() => server.stop());

it('loses and doubles nothing when one of two servers is killed under 50 devices', async ({
  onTestFinished,
}) => {
  const [doomed, survivor] = await Promise.all(
    [1, 2].map(() => startServerProcess(server.context.settings)),
  );
  onTestFinished(() => Promise.all([doomed.kill(), survivor.kill()]));
  const { org, manager, siteId, bay } = await createWarehouse(server);
  const jpeg = await plainImage().toBuffer();
  const acknowledged = [];
  let [answersOfDoomed, cutOff] = [0, 0];

  /** Repeats a request only if it got no answer, so nothing acknowledged is ever sent again. */
  async function send(device, request) {
    try {
      const reply = await request(apiClient(device.url, device.accessToken));
      if (device.url === doomed.url && ++answersOfDoomed === DEVICES + 10) doomed.kill();
      return reply;
    } catch (error) {
      if (device.url !== doomed.url || !(error instanceof TypeError)) throw error;
      cutOff += 1;
      return send(Object.assign(device, { url: survivor.url }), request);
    }
  }

  async function work(_, number) {
    const { accessToken } = await org.addUser('inspector', { siteIds: [siteId] });
    const device = { accessToken, url: (number % 2 ? doomed : survivor).url };
    for (let save = 1; save <= SAVES_EACH; save += 1) {
      const finding = newDeficiency(siteId, bay(save));
      const photo = newPhoto(finding.entityId);
      const batch = [finding, photo, change('deficiency', finding.entityId, { priority: 'high' })];
      expect(await send(device, (api) => verdicts(api, batch))).toEqual(batch.map(() => 'applied'));
      bodyOf(await send(device, (api) => api.post('/photos', photoForm(photo, jpeg))));
      acknowledged.push([finding.entityId, photo.entityId]);
    }
  }

  let watcher = await download(manager, siteId);
  let isOver = false;
  async function watch() {
    while (!isOver) watcher = await catchUp(manager, watcher);
  }
  const shift = Promise.all(Array.from({ length: DEVICES }, work)).finally(() => (isOver = true));
  await Promise.all([shift, watch()]);

  expect(cutOff).toBeGreaterThan(0);
  const { data } = await catchUp(manager, watcher);
  for (const [findingId, remoteKey] of acknowledged) {
    expect(findFinding(data, findingId)).toMatchObject({
      version: 2,
      priority: 'high',
      photos: [{ remoteKey }],
    });
    const stored = sharp(bodyOf(await manager.get(`/photos/${remoteKey}`)));
    expect((await stored.raw().toBuffer()).length).toBe(640 * 480 * 3);
  }
  const [card] = (await manager.get('/sites')).body.sites;
  expect(card.openCounts).toEqual({ high: DEVICES * SAVES_EACH, medium: 0, low: 0 });
});
