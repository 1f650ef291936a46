import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { EngineAdapters } from '@/types/adapters';

export function configuredServerUrl(): string | undefined {
  return Constants.expoConfig?.extra?.serverUrl;
}

/** The adapters that are the same on iOS, on Android and in a browser. */
export const commonAdapters: Pick<EngineAdapters, 'openStore' | 'clock' | 'newId'> = {
  openStore: createAsyncStorage,
  clock: {
    now: () => Date.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  },
  newId: randomUUID,
};
