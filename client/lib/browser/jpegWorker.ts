import { JPEG_QUALITY, JPEG_TYPE, shrinkToFit, type ImageSize } from '../jpeg';

export interface JpegRequest {
  sourceUri: string;
  longEdgePx: number;
}

export type JpegReply = { jpeg: Blob; size: ImageSize } | { error: string };

async function compress({ sourceUri, longEdgePx }: JpegRequest): Promise<JpegReply> {
  const source = await fetch(sourceUri);
  const upright = await createImageBitmap(await source.blob());
  try {
    const size = shrinkToFit(upright, longEdgePx);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser has no canvas to draw the photo on.');
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, size.width, size.height);
    return { jpeg: await canvas.convertToBlob({ type: JPEG_TYPE, quality: JPEG_QUALITY }), size };
  } finally {
    upright.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<JpegRequest>) => {
  self.postMessage(await compress(data).catch((error: unknown) => ({ error: String(error) })));
};
