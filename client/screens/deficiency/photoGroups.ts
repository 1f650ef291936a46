import { PHOTO_KINDS, type PhotoKind } from '@shared/schema/deficiency';

/** Finding photos, then repair photos. A kind without any is left out. */
export function byKind<Item extends { kind: PhotoKind }>(
  photos: readonly Item[],
): [PhotoKind, Item[]][] {
  return PHOTO_KINDS.map((kind): [PhotoKind, Item[]] => [
    kind,
    photos.filter((photo) => photo.kind === kind),
  ]).filter(([, ofKind]) => ofKind.length > 0);
}
