import { useEffect, useState } from 'react';

import type { PhotoSize } from '@/sync/api';
import type { PhotoRef } from '@/sync/photoLibrary';
import type { ShownImage } from '@/types/adapters';

import type { Command } from './command';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectIsOffline } from './selectors';

export type { PhotoRef };

const showPhoto =
  (photo: PhotoRef, size: PhotoSize): Command<ShownImage | null> =>
  async (_dispatch, _getState, engine) =>
    engine.workspace.photos.show(photo, size);

/** An address for an image view: undefined while it loads, null when it is not to be had. */
export function usePhotoUri(photo: PhotoRef, size: PhotoSize): string | null | undefined {
  const { id, siteId, remoteKey } = photo;
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<{ wanted: string; image: ShownImage | null }>();
  const wanted = `${id}:${size}`;
  const image = shown?.wanted === wanted ? shown.image : undefined;
  const isShown = Boolean(image);
  // Only a photo that is still missing has reason to load again.
  const canFetch = useAppSelector((state) => !isShown && !selectIsOffline(state));

  useEffect(() => {
    if (isShown) return;
    let isCurrent = true;
    void dispatch(showPhoto({ id, siteId, remoteKey: canFetch ? remoteKey : null }, size))
      .catch(() => null)
      .then((loaded) => (isCurrent ? setShown({ wanted, image: loaded }) : loaded?.release()));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, siteId, remoteKey, size, wanted, isShown, canFetch]);

  useEffect(() => () => shown?.image?.release(), [shown]);

  return image && image.uri;
}
