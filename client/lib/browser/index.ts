import { createURL } from 'expo-linking';

import type { EngineAdapters, PlatformFeatures } from '@/types/adapters';

import { commonAdapters, configuredServerUrl } from '../commonAdapters';
import { createSsoBrowser } from '../ssoBrowser';
import { chooseImageFiles } from './chooseImageFiles';
import { connectivity } from './connectivity';
import { images } from './images';
import { createPhotoFiles } from './photoFiles';
import { createSecrets } from './secrets';

export const browserFeatures: PlatformFeatures = { chooseImageFiles };

export function createBrowserAdapters(): EngineAdapters {
  return {
    ...commonAdapters,
    serverUrl: configuredServerUrl() ?? window.location.origin,
    fetch: (url, init) => window.fetch(url, init),
    secrets: createSecrets(),
    photoFiles: createPhotoFiles(),
    images,
    connectivity,
    ssoBrowser: createSsoBrowser(createURL('app/sso')),
  };
}
