import type { ShownImage, TemporaryImage } from '@/types/adapters';
import type { LocalPhoto, Preferences } from '@/types/engine';
import type { Photo } from '@shared/schema/deficiency';

import type { PhotoSize } from './api';
import { carriesFile, type SyncContext } from './context';
import { ProblemError } from './problem';

const LONG_EDGE_PX = { standard: 1600, high: 2400, thumb: 320 };
/** Long enough to send a photo again to a server that was restored from a backup. */
const KEEP_SENT_ORIGINALS_MS = 14 * 24 * 60 * 60 * 1000;
const SIZES = ['thumb', 'full'] as const;

export type PhotoRef = Pick<Photo, 'id' | 'siteId'> & Partial<Pick<Photo, 'remoteKey'>>;

/** One user's photo files, in a folder per site. */
export class PhotoLibrary {
  /** Taken, but perhaps not yet in a draft or the queue. */
  private readonly unsaved = new Map<string, PhotoRef>();

  constructor(private readonly context: SyncContext) {}

  /** Compresses a temporary image into lasting storage, and frees it. */
  async add(
    sourceUri: string,
    about: Pick<LocalPhoto, 'siteId' | 'kind'>,
    quality: Preferences['photoQuality'],
  ): Promise<LocalPhoto> {
    const { images, photoFiles, clock } = this.context.adapters;
    const takenAt = new Date(clock.now()).toISOString();
    const photo = { ...about, id: this.context.adapters.newId(), takenAt };
    this.unsaved.set(photo.id, photo);
    const temporary = [sourceUri];
    const compress = async (uri: string, longEdgePx: number): Promise<TemporaryImage> => {
      const image = await images.toJpeg(uri, longEdgePx).catch(() => {
        throw new ProblemError('photo_unreadable', 'The picture could not be read');
      });
      temporary.push(image.uri);
      return image;
    };
    try {
      const { uri, width, height } = await compress(sourceUri, LONG_EDGE_PX[quality]);
      const thumbnail = await compress(uri, LONG_EDGE_PX.thumb);
      await photoFiles.keep(uri, this.pathOf(photo, 'full'));
      await photoFiles.keep(thumbnail.uri, this.pathOf(photo, 'thumb'));
      return { ...photo, width, height };
    } finally {
      await Promise.allSettled(temporary.map((uri) => images.discard(uri)));
    }
  }

  /** Removes the files of photos that no draft and no queued operation needs. */
  async discard(photos: PhotoRef[]): Promise<void> {
    this.markSaved(photos.map(({ id }) => id));
    await this.removeUnneeded(photos.flatMap((photo) => this.pathsOf(photo)));
  }

  markSaved(ids: string[]): void {
    for (const id of ids) this.unsaved.delete(id);
  }

  formPart(photo: PhotoRef, size: PhotoSize): Promise<Blob | null> {
    return this.context.adapters.photoFiles.asFormPart(this.pathOf(photo, size));
  }

  /** From the device, else from the server. Null when neither has it to hand. */
  async show(photo: PhotoRef, size: PhotoSize): Promise<ShownImage | null> {
    const { photoFiles } = this.context.adapters;
    const { remoteKey } = photo;
    const held = await photoFiles.show(this.pathOf(photo, size));
    if (held || !remoteKey) return held;
    return this.hold({ ...photo, remoteKey }, size).then(
      () => photoFiles.show(this.pathOf(photo, size)),
      () => null,
    );
  }

  /** Fetches the file unless the device has it. */
  async hold(photo: PhotoRef & { remoteKey: string }, size: PhotoSize): Promise<void> {
    const { adapters, api } = this.context;
    if (await this.formPart(photo, size)) return;
    const bytes = await api.photo(photo.remoteKey, size);
    await adapters.photoFiles.write(this.pathOf(photo, size), bytes);
  }

  /** The photos of a site that the device has in this size. */
  async heldIds(siteId: string, size: PhotoSize): Promise<Set<string>> {
    const folder = this.folderOf(siteId);
    const ending = `.${size}.jpg`;
    const paths = await this.context.adapters.photoFiles.list(folder);
    const ofSize = paths.filter((path) => path.endsWith(ending));
    return new Set(ofSize.map((path) => path.slice(folder.length + 1, -ending.length)));
  }

  /** Removes a site's stray files, and shrinks photos that were sent long ago to thumbnails. */
  async sweep(siteId: string): Promise<void> {
    const { adapters, storage, replica } = this.context;
    const strays = new Set(await adapters.photoFiles.list(this.folderOf(siteId)));
    const recent = new Date(adapters.clock.now() - KEEP_SENT_ORIGINALS_MS).toISOString();
    await storage.inTurn(async () => {
      const site = await replica.load(siteId);
      for (const { findings } of site?.confirmed.contents.values() ?? []) {
        for (const photo of [...findings.values()].flatMap(({ photos }) => photos)) {
          const keepsOriginal = !photo.remoteKey || photo.updatedAt > recent;
          if (keepsOriginal) strays.delete(this.pathOf(photo, 'full'));
          strays.delete(this.pathOf(photo, 'thumb'));
        }
      }
      await this.removeUnneeded([...strays]);
    });
  }

  private async removeUnneeded(paths: string[]): Promise<void> {
    const { adapters, storage } = this.context;
    const unsent: PhotoRef[] = [
      ...this.unsaved.values(),
      ...Object.values(storage.drafts.all).flatMap(({ photos }) => photos),
      ...storage.queue.entries
        .filter(carriesFile)
        .map(({ operation, siteId }) => ({ id: operation.entityId, siteId })),
    ];
    const needed = new Set(unsent.flatMap((photo) => this.pathsOf(photo)));
    const unneeded = paths.filter((path) => !needed.has(path));
    // What cannot be removed now is found by the next sweep.
    if (unneeded.length > 0) await adapters.photoFiles.remove(unneeded).catch(() => {});
  }

  private pathOf({ id, siteId }: PhotoRef, size: PhotoSize): string {
    return `${this.folderOf(siteId)}/${id}.${size}.jpg`;
  }

  private pathsOf(photo: PhotoRef): string[] {
    return SIZES.map((size) => this.pathOf(photo, size));
  }

  private folderOf(siteId: string): string {
    return `${this.context.storage.partition.deviceId}-${siteId}`;
  }
}
