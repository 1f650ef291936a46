import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import type { ImageCompressor, TemporaryImage } from '@/types/adapters';

import { JPEG_QUALITY, shrinkToFit } from '../jpeg';
import { deleteIfPresent } from './photoFiles';

// A decoded 12-megapixel shot takes 48 MB, and the camera can take shots faster than this.
const oneAtATime = pLimit(1);

async function compress(sourceUri: string, longEdgePx: number): Promise<TemporaryImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const resized = await context.resize(shrinkToFit(upright, longEdgePx)).renderAsync();
    held.push(resized);
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    held.forEach((nativeObject) => nativeObject.release());
  }
}

export const images: ImageCompressor = {
  toJpeg: (sourceUri, longEdgePx) => oneAtATime(compress, sourceUri, longEdgePx),
  discard: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
};
