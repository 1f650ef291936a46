import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { ImageCompressor, TemporaryImage } from '@/types/adapters';

import type { JpegReply, JpegRequest } from './jpegWorker';

function startWorker(): Worker {
  // The check keeps the worker out of native exports, where Expo can take it for the app's bundle.
  if (Platform.OS === 'web') return new Worker(new URL('./jpegWorker', window.location.href));
  throw new Error('Only browsers have workers.');
}

/** Compresses in a worker, which keeps the screen responsive. */
export function createImages(): ImageCompressor {
  const oneAtATime = pLimit(1);
  let answer: ((reply: JpegReply) => void) | undefined;
  // Started now, because its script may be out of reach by the time of the first photo.
  let worker: Worker | null = connect();

  function connect(): Worker {
    const started = startWorker();
    started.onmessage = ({ data }) => answer?.(data);
    started.onerror = () => {
      started.terminate();
      worker = null;
      answer?.({ error: 'The photo compressor did not start.' });
    };
    return started;
  }

  async function compress(request: JpegRequest): Promise<TemporaryImage> {
    const reply = await new Promise<JpegReply>((resolve) => {
      answer = resolve;
      worker ??= connect();
      worker.postMessage(request);
    });
    if ('error' in reply) throw new Error(reply.error);
    return { uri: URL.createObjectURL(reply.jpeg), ...reply.size };
  }

  return {
    toJpeg: (sourceUri, longEdgePx) => oneAtATime(compress, { sourceUri, longEdgePx }),
    discard: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  };
}
