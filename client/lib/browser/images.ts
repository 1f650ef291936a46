import pLimit from 'p-limit';

import type { ImageCompressor, TemporaryImage } from '@/types/adapters';

import type { JpegReply, JpegRequest } from './jpegWorker';

const oneAtATime = pLimit(1);

// A worker keeps the screen responsive, and ending it frees the decoded pixels at once.
async function compressInWorker(request: JpegRequest): Promise<TemporaryImage> {
  const worker = new Worker(new URL('./jpegWorker', window.location.href));
  const reply = await new Promise<JpegReply>((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve({ error: 'The photo compressor did not start.' });
    worker.postMessage(request);
  });
  worker.terminate();
  if ('error' in reply) throw new Error(reply.error);
  return { uri: URL.createObjectURL(reply.jpeg), ...reply.size };
}

export const images: ImageCompressor = {
  toJpeg: (sourceUri, longEdgePx) => oneAtATime(compressInWorker, { sourceUri, longEdgePx }),
  discard: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
};
