import { randomUUID } from 'node:crypto';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { cleanUp } from '../../server/services/cleanUp';
import { newDeficiency, newPhoto, removal } from '../support/intents';
import {
  createWarehouse,
  download,
  photoForm,
  plainImage,
  pullPage,
  pushAll,
} from '../support/syncApi';
import { startTestServer } from '../support/testServer';

vi.mock('node:fs/promises', { spy: true });

const server = await startTestServer();
afterAll(() => server.stop());

const { PHOTO_DIR } = server.context.settings;
const incoming = join(PHOTO_DIR, 'incoming');
const png = await plainImage().png().toBuffer();
const jpeg = await plainImage().toBuffer();

async function recordPhoto() {
  const warehouse = await createWarehouse(server);
  const { inspector, manager, siteId, bay } = warehouse;
  const finding = newDeficiency(siteId, bay(1));
  const photo = newPhoto(finding.entityId);
  await pushAll(inspector, [finding, photo]);
  return {
    ...warehouse,
    photo,
    upload: async (bytes = jpeg, record = photo) =>
      (await inspector.post('/photos', photoForm(record, bytes))).body,
    view: (query = '') => manager.get(`/photos/${photo.entityId}${query}`),
    async files() {
      const all = await readdir(PHOTO_DIR, { recursive: true });
      return all.filter((path) => path.includes(photo.entityId) || /^incoming./.test(path));
    },
  };
}

describe('an uploaded photo', () => {
  it('gets its id as its key, which the next pull brings to others', async () => {
    const { manager, siteId, photo, upload, view } = await recordPhoto();
    const { cursor } = await download(manager, siteId);
    expect((await view()).status).toBe(404);
    expect(await upload()).toEqual({ remoteKey: photo.entityId });
    expect((await pullPage(manager, cursor)).changes).toMatchObject([
      { entity: 'photo', record: { remoteKey: photo.entityId, version: 2 } },
    ]);
    const { headers } = await view();
    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('is stored upright and without its location, and so is its thumbnail', async () => {
    const { upload, view } = await recordPhoto();
    const tagged = plainImage(1600, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1' } });
    await upload(await tagged.toBuffer());
    for (const [query, width, height] of [
      ['', 1200, 1600],
      ['?size=thumb', 240, 320],
    ]) {
      const stored = await sharp((await view(query)).body).metadata();
      expect([stored.width, stored.height, stored.exif]).toEqual([width, height, undefined]);
    }
  });

  it('keeps its first bytes and its key however often it is sent', async () => {
    const { manager, siteId, photo, upload, view, files } = await recordPhoto();
    const replies = await Promise.all([upload(), upload(), upload()]);
    const { body } = await view();
    const { cursor } = await download(manager, siteId);
    replies.push(await upload(await plainImage(50, 50, 'blue').toBuffer()));
    expect(replies).toEqual(Array(4).fill({ remoteKey: photo.entityId }));
    expect((await view()).body).toEqual(body);
    expect((await pullPage(manager, cursor)).changes).toEqual([]);
    expect(await files()).toHaveLength(2);
  });

  it('can be supplied again when its files are gone from the disk', async () => {
    const { upload, view, files } = await recordPhoto();
    await upload();
    for (const path of await files()) await rm(join(PHOTO_DIR, path));
    expect((await view()).body.error.code).toBe('not_found');
    await upload();
    expect([(await view()).status, (await view('?size=thumb')).status]).toEqual([200, 200]);
  });

  it('is neither served nor taken once its record is removed', async () => {
    const { inspector, photo, upload, view } = await recordPhoto();
    await upload();
    await pushAll(inspector, [removal('photo', photo.entityId)]);
    expect((await view()).status).toBe(404);
    expect((await upload()).error.code).toBe('not_found');
  });
});

describe('an upload', () => {
  it('needs the record of that photo and deficiency', async () => {
    const { photo, upload } = await recordPhoto();
    const strays = [
      newPhoto(photo.payload.deficiencyId),
      { ...photo, payload: { deficiencyId: randomUUID() } },
    ];
    for (const stray of strays) expect((await upload(jpeg, stray)).error.code).toBe('not_found');
  });

  function claimingSize(edge) {
    const bytes = Buffer.from(jpeg);
    const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) bytes.writeUInt16BE(edge, frameHeader + offset);
    return bytes;
  }

  it.each([
    ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 'photo_unreadable'],
    ['a JPEG that lacks its last bytes', jpeg.subarray(0, -10), 'photo_unreadable'],
    ['an empty file', Buffer.alloc(0), 'photo_unreadable'],
    ['a PNG', png, 'photo_unreadable'],
    ['a drawing', Buffer.from('<svg width="9" height="9"/>'), 'photo_unreadable'],
    ['too many pixels', claimingSize(30_000), 'too_large'],
    ['too many bytes', Buffer.concat([jpeg, Buffer.alloc(16 * 1024 * 1024)]), 'too_large'],
  ])('of %s is refused and leaves nothing', async (_, bytes, code) => {
    const { upload, view, files } = await recordPhoto();
    expect((await upload(bytes)).error.code).toBe(code);
    expect([(await view()).status, await files()]).toEqual([404, []]);
  });

  it('that is cut halfway issues no key and leaves no file, and its retry succeeds', async () => {
    const { inspector, photo, upload, view, files } = await recordPhoto();
    const form = new Response(photoForm(photo, jpeg));
    const body = Buffer.from(await form.arrayBuffer());
    const cut = request(`${server.url}/photos`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${inspector.accessToken}`,
        'Content-Type': form.headers.get('Content-Type'),
        'Content-Length': body.length,
      },
    });
    await new Promise((resolve) => cut.write(body.subarray(0, body.length / 2), resolve));
    await expect.poll(files, { timeout: 60_000 }).toHaveLength(1);
    await new Promise((resolve) => cut.on('error', resolve).destroy());

    await expect.poll(files, { timeout: 60_000 }).toEqual([]);
    expect((await view()).status).toBe(404);
    expect(await upload()).toEqual({ remoteKey: photo.entityId });
  });

  it('to a full disk says so and leaves nothing, and goes through once there is room', async () => {
    const { photo, upload, view, files } = await recordPhoto();
    vi.mocked(writeFile).mockImplementationOnce(async (path) => {
      await writeFile(path, 'the part that fitted');
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    expect((await upload()).error.code).toBe('photo_storage_full');
    expect([(await view()).status, await files()]).toEqual([404, []]);
    expect(await upload()).toEqual({ remoteKey: photo.entityId });
  });

  it('that a killed server left half written is cleared away, unlike one in progress', async () => {
    await (await recordPhoto()).upload();
    for (const name of ['abandoned', 'current']) await writeFile(join(incoming, name), jpeg);
    await utimes(join(incoming, 'abandoned'), 0, 0);
    await cleanUp(server.context);
    expect(await readdir(incoming)).toEqual(['current']);
    await rm(join(incoming, 'current'));
  });
});
