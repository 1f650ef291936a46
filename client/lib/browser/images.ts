import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { ImageCompressor, TemporaryImage } from '@/types/adapters';

import type { JpegReply, JpegRequest } from './jpegWorker';

const oneAtATime = pLimit(1);

function startWorker(): Worker {
  // The check keeps the worker out of native exports, where Expo can take it for the app's bundle.
  if (Platform.OS === 'web') return new Worker(new URL('./jpegWorker', window.location.href));
  throw new Error('Only browsers have workers.');
}

// A worker keeps the screen responsive, and ending it frees the decoded pixels at once.
async function compressInWorker(request: JpegRequest): Promise<TemporaryImage> {
  const worker = startWorker();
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
