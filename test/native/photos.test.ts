import { File, Paths } from 'expo-file-system';

import { createDeviceAdapters } from '@/lib/device';
import { Engine } from '@/sync/engine';
import { findFinding } from '@shared/rules/siteData';

import { change, newDeficiency } from '../support/intents';
import { describePhoto, sidewaysPhoto, uprightJpeg } from '../support/sidewaysPhoto';
import { cameraShot } from './support/cameraShot';
import { expoModules } from './support/expoModules';
import { setNetwork } from './support/reactNativeModules';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();
let customer;
let engine: Engine;

async function startApp() {
  engine = new Engine(createDeviceAdapters());
  await engine.start();
}

beforeEach(async () => {
  customer = await server.newCustomer();
  await startApp();
  await engine.requestCode(customer.email);
  await engine.signInWithCode(customer.email, await server.mailedCode(customer.email));
  await engine.workspace.copies.open(customer.siteId);
  await engine.workspace.atRest();
  setNetwork('none');
});

afterEach(() => engine.stop());

async function recordWith(...shots: Uint8Array[]) {
  const { siteId, bayId } = customer;
  const { photos: library, work } = engine.workspace;
  const deficiency = newDeficiency(siteId, bayId);
  const deficiencyId = deficiency.entityId;
  const photos = await Promise.all(
    shots.map((shot) => library.add(cameraShot(shot), { siteId, kind: 'finding' }, 'standard')),
  );
  const records = photos.map(({ id, ...photo }) =>
    change('photo', id, { ...photo, deficiencyId }, 0),
  );
  await work.save(siteId, [deficiency, ...records]);
  return { deficiencyId, photos };
}

async function shown(photo, size: 'full' | 'thumb') {
  const { uri } = await engine.workspace.photos.show(photo, size);
  return describePhoto(await new File(uri).bytes());
}

async function syncAndReadBack(deficiencyId: string) {
  setNetwork('wifi');
  await engine.workspace.syncNow();
  expect(engine.state.queue).toEqual([]);
  await engine.workspace.copies.open(customer.siteId);
  const { photos } = findFinding(engine.state.siteData[customer.siteId], deficiencyId);
  const download = ({ remoteKey }) => engine.workspace.api.photo(remoteKey, 'full');
  return Promise.all(photos.map((photo) => download(photo).then(describePhoto)));
}

test('a large sideways shot is stored and uploaded upright, without its location', async () => {
  const { deficiencyId, photos } = await recordWith(await sidewaysPhoto());

  expect(await shown(photos[0], 'full')).toEqual(uprightJpeg(1200, 1600));
  expect(await shown(photos[0], 'thumb')).toEqual(uprightJpeg(240, 320));
  expect(await syncAndReadBack(deficiencyId)).toEqual([uprightJpeg(1200, 1600)]);
});

test('a queued photo needs nothing in the cache, which the system may empty', async () => {
  const { deficiencyId } = await recordWith(await sidewaysPhoto(800, 600));

  expect(Paths.cache.list()).toEqual([]);
  expect(await syncAndReadBack(deficiencyId)).toEqual([uprightJpeg(600, 800)]);
});

test('queued photos show and upload after an update moves the documents folder', async () => {
  const shot = await sidewaysPhoto(800, 600);
  const { deficiencyId, photos } = await recordWith(shot, shot);
  await engine.stop();

  const moved = Paths.document;
  moved.rename('documents-after-update');
  const update = jest.replaceProperty(expoModules.FileSystem, 'documentDirectory', moved.uri);
  await startApp();

  const both = [uprightJpeg(600, 800), uprightJpeg(600, 800)];
  expect(engine.state.queue).toHaveLength(3);
  expect(await Promise.all(photos.map((photo) => shown(photo, 'full')))).toEqual(both);
  expect(await syncAndReadBack(deficiencyId)).toEqual(both);
  update.restore();
});
