import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { fetchModule } from './fetchModule';
import { imageModule } from './imageModule';

export const keychain = new Map<string, string>();

const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

/** Expo's native modules by name. Those not listed here come from Expo's own mocks. */
export const expoModules = {
  ExpoCamera: { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: granted },
  ExpoFetchModule: fetchModule,
  ExpoImageManipulator: imageModule,
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  ExpoWebBrowser: { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() },
  ExponentConstants: {
    executionEnvironment: 'bare',
    manifest: { scheme: 'rackwalk', version: '1.0.0', extra: {} },
  },
};

export function setServerUrl(serverUrl: string | undefined) {
  expoModules.ExponentConstants.manifest.extra = { serverUrl };
}
