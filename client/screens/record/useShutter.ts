import type { CameraView } from 'expo-camera';
import { useState, type RefObject } from 'react';

import { usePlatform } from '@/context/PlatformContext';

/** Above the stored quality, since the shot is compressed once more. */
const CAPTURE_QUALITY = 0.92;

interface Shutter {
  state: 'starting' | 'ready' | 'capturing' | 'unavailable';
  handleCameraReady: () => void;
  handleMountError: () => void;
  /** Resolves with a temporary image. Call it only when ready: iOS refuses two captures at once. */
  capture: () => Promise<string>;
}

export function useShutter(camera: RefObject<CameraView | null>): Shutter {
  const { prepareCamera } = usePlatform();
  const [state, setState] = useState<Shutter['state']>('starting');
  const becomeReadyFrom = (from: Shutter['state']): void =>
    setState((current) => (current === from ? 'ready' : current));

  return {
    state,
    // A browser reports the camera as ready even after it has failed to start.
    handleCameraReady: async () => {
      await prepareCamera?.();
      becomeReadyFrom('starting');
    },
    handleMountError: () => setState('unavailable'),
    capture: async () => {
      setState('capturing');
      try {
        const shot = await camera.current!.takePictureAsync({
          imageType: 'jpg',
          quality: CAPTURE_QUALITY,
        });
        return shot.uri;
      } finally {
        becomeReadyFrom('capturing');
      }
    },
  };
}
