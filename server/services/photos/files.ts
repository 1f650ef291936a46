import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Site } from '@shared/schema/layout';

import { ApiError, errorCode } from '../../lib/errors';

export type PhotoSize = 'full' | 'thumb';

/** Holds uploads as they arrive, and each file before it gets its name. */
const INCOMING = 'incoming';
const ABANDONED_AFTER_MS = 60 * 60_000;
const DISK_FULL = ['ENOSPC', 'EDQUOT'];

/** Relative to the photo folder. */
export function photoPath(site: Pick<Site, 'id' | 'orgId'>, id: string, size: PhotoSize): string {
  return join(site.orgId, site.id, size === 'thumb' ? `${id}.thumb.jpg` : `${id}.jpg`);
}

/**
 * Makes a file unless it exists. It appears whole or not at all, is never replaced, and is on the
 * disk itself when this resolves.
 */
export async function storeOnce(
  root: string,
  path: string,
  make: () => Promise<Buffer>,
): Promise<void> {
  const target = join(root, path);
  try {
    const exists = await stat(target).catch(ignoring('ENOENT'));
    if (!exists) await publish(root, target, await make());
    // Also when it existed: whoever wrote it may have stopped short of this.
    for (let entry = path; entry !== '.'; entry = dirname(entry)) {
      await flushFolder(join(root, dirname(entry)));
    }
  } catch (cause) {
    throw namingFullDisk(cause);
  }
}

export function namingFullDisk(cause: unknown): unknown {
  if (!DISK_FULL.includes(errorCode(cause) ?? '')) return cause;
  return new ApiError('photo_storage_full', 'The server has no room left for photos', { cause });
}

export async function incomingFolder(root: string): Promise<string> {
  const folder = join(root, INCOMING);
  await mkdir(folder, { recursive: true });
  return folder;
}

async function publish(root: string, target: string, bytes: Buffer): Promise<void> {
  const temporary = join(await incomingFolder(root), randomUUID());
  await mkdir(dirname(target), { recursive: true });
  try {
    await writeFile(temporary, bytes, { flush: true });
    // Unlike a rename, a link never replaces what another upload has put there meanwhile.
    await link(temporary, target).catch(ignoring('EEXIST'));
  } finally {
    await rm(temporary, { force: true });
  }
}

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Removes what a server left behind when it was killed in the middle of a write. */
export async function deleteAbandonedUploads(root: string, now: Date): Promise<void> {
  const names = await readdir(join(root, INCOMING)).catch(ignoring('ENOENT'));
  for (const name of names ?? []) {
    const path = join(root, INCOMING, name);
    const file = await stat(path).catch(ignoring('ENOENT'));
    if (file && now.getTime() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

function ignoring(code: string): (error: unknown) => undefined {
  return (error) => {
    if (errorCode(error) !== code) throw error;
  };
}
