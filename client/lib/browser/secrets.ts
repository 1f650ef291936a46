import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { SecretStore } from '@/types/adapters';

/** A browser has no keychain, so the origin and its content policy are what guard these. */
export function createSecrets(): SecretStore {
  const store = createAsyncStorage('rackwalk.secrets');
  return { get: store.getItem, set: store.setItem, remove: store.removeItem };
}
