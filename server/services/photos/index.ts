import { join } from 'node:path';
import { and, eq, not } from 'drizzle-orm';

import { canSeeSite, type Actor } from '@shared/rules/permissions';

import type { ServerContext } from '../../context';
import { inTransaction, type Queries } from '../../db/connection';
import { readRecords } from '../../db/records';
import { photos } from '../../db/schema/deficiencies';
import { sites } from '../../db/schema/layout';
import { ApiError } from '../../lib/errors';
import { requireReadable, siteForbidden } from '../sites';
import { Commit } from '../sync/commit';
import { photoPath, storeOnce, type PhotoSize } from './files';
import { cleanJpeg, makeThumbnail } from './images';

export interface PhotoUpload {
  id: string;
  deficiencyId: string;
  bytes: Buffer;
}

/** Stores the bytes of a photo whose record has been pushed, and returns its key. */
export async function storePhoto(
  { db, settings }: ServerContext,
  actor: Actor,
  { id, deficiencyId, bytes }: PhotoUpload,
): Promise<string> {
  const { photo, site } = await findPhoto(db, id);
  if (!canSeeSite(actor, site)) throw siteForbidden();
  if (photo.deficiencyId !== deficiencyId) throw noSuchPhoto();
  if (photo.createdBy !== actor.id) {
    throw new ApiError('forbidden', 'Only the person who took a photo can upload it');
  }

  const root = settings.PHOTO_DIR;
  const path = photoPath(site, id, 'full');
  await storeOnce(root, path, () => cleanJpeg(bytes));
  await storeOnce(root, photoPath(site, id, 'thumb'), () => makeThumbnail(join(root, path)));
  if (photo.remoteKey) return photo.remoteKey;

  await inTransaction(db, async (transaction) => {
    const commit = await Commit.lock(transaction, site.orgId, [site.id]);
    const [latest] = (await readRecords(transaction, { photo: eq(photos.id, id) })).photo ?? [];
    if (!latest || latest.deleted) throw noSuchPhoto();
    if (latest.remoteKey) return;
    commit.add({
      entity: 'photo',
      record: { ...latest, remoteKey: id, version: latest.version + 1 },
    });
    await commit.write();
  });
  return id;
}

/** The path within the photo folder, for someone who may see the photo. */
export async function findPhotoFile(
  db: Queries,
  actor: Actor,
  key: string,
  size: PhotoSize,
): Promise<string> {
  const { photo, site } = await findPhoto(db, key);
  requireReadable(actor, site);
  if (!photo.remoteKey) throw new ApiError('not_found', 'The photo has not been received yet');
  return photoPath(site, key, size);
}

async function findPhoto(db: Queries, id: string) {
  const [found] = await db
    .select({ photo: photos, site: { id: sites.id, orgId: sites.orgId, deleted: sites.deleted } })
    .from(photos)
    .innerJoin(sites, eq(sites.id, photos.siteId))
    .where(and(eq(photos.id, id), not(photos.deleted)));
  if (!found) throw noSuchPhoto();
  return found;
}

function noSuchPhoto(): ApiError {
  return new ApiError('not_found', 'There is no such photo');
}
