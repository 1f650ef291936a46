import { fetch } from 'expo/fetch';
import { openSettings } from 'expo-linking';

import type { EngineAdapters, PlatformFeatures } from '@/types/adapters';

import { commonAdapters, configuredServerUrl } from '../commonAdapters';
import { createSsoBrowser } from '../ssoBrowser';
import { createConnectivity } from './connectivity';
import { images } from './images';
import { photoFiles } from './photoFiles';
import { secrets } from './secrets';

export const deviceFeatures: PlatformFeatures = { openSystemSettings: openSettings };

export function createDeviceAdapters(): EngineAdapters {
  const serverUrl = configuredServerUrl();
  if (!serverUrl) {
    throw new Error('This build has no server address. Set EXPO_PUBLIC_SERVER_URL and rebuild.');
  }
  return {
    ...commonAdapters,
    serverUrl,
    fetch,
    secrets,
    photoFiles,
    images,
    connectivity: createConnectivity(serverUrl),
    // Not `createURL`, which puts the bundler's host into the address in a development build.
    ssoBrowser: createSsoBrowser('rackwalk://sso'),
  };
}
