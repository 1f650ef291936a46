import { createURL } from 'expo-linking';

import type { EngineAdapters, PlatformFeatures } from '@/types/adapters';

import { commonAdapters, configuredServerUrl } from '../commonAdapters';
import { createSsoBrowser } from '../ssoBrowser';
import { chooseImageFiles } from './chooseImageFiles';
import { createConnectivity } from './connectivity';
import { createImages } from './images';
import { createPhotoFiles } from './photoFiles';
import { prepareCamera } from './prepareCamera';
import { createSecrets } from './secrets';
import { installServiceWorker } from './serviceWorker';

export function createBrowserFeatures(): PlatformFeatures {
  // Only a built app has a service worker.
  return { chooseImageFiles, prepareCamera, updates: __DEV__ ? undefined : installServiceWorker() };
}

export function createBrowserAdapters(): EngineAdapters {
  const serverUrl = configuredServerUrl() ?? window.location.origin;
  return {
    ...commonAdapters,
    serverUrl,
    fetch: (url, init) => window.fetch(url, init),
    secrets: createSecrets(),
    photoFiles: createPhotoFiles(),
    images: createImages(),
    connectivity: createConnectivity(serverUrl),
    ssoBrowser: createSsoBrowser(createURL('app/sso')),
  };
}
