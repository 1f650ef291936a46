import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../../lib/errors';

const MAX_MEGAPIXELS = 50;
const THUMBNAIL_EDGE_PX = 320;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Two at a time bounds memory, and leaves threads for files and compression.
const inTurn = pLimit(2);
// No image is worked on twice.
sharp.cache(false);

/** Decodes a JPEG to its last pixel, and encodes it again upright and without metadata. */
export function cleanJpeg(sent: Buffer): Promise<Buffer> {
  return inTurn(async () => {
    // Checked first, so that the decoders of other formats never see an upload.
    if (!sent.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) refuseUnreadable();
    const image = sharp(sent, { autoOrient: true, limitInputPixels: false });
    const { width, height } = await image.metadata().catch(refuseUnreadable);
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw new ApiError('too_large', `A photo can have up to ${MAX_MEGAPIXELS} megapixels`);
    }
    return image.jpeg({ quality: 80 }).toBuffer().catch(refuseUnreadable);
  });
}

export function makeThumbnail(path: string): Promise<Buffer> {
  return inTurn(() =>
    sharp(path)
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 70 })
      .toBuffer(),
  );
}

function refuseUnreadable(cause?: unknown): never {
  throw new ApiError('photo_unreadable', 'The file is not a complete JPEG image', { cause });
}
