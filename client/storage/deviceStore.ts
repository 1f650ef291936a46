import type { EngineAdapters, KeyValueStore } from '@/types/adapters';
import type { Account, Preferences } from '@/types/engine';

import { jsonEntry, readJson, writeAll } from './batches';

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  appearance: 'system',
  photoQuality: 'standard',
};

/** What belongs to the device rather than to one user: preferences, and who is signed in. */
export class DeviceStore {
  private readonly store: KeyValueStore;
  private readonly accountKey: string;

  constructor(adapters: EngineAdapters) {
    this.store = adapters.openStore('rackwalk');
    this.accountKey = `account:${adapters.serverUrl}`;
  }

  async readPreferences(): Promise<Preferences> {
    return { ...DEFAULT_PREFERENCES, ...(await readJson<Preferences>(this.store, 'preferences')) };
  }

  writePreferences(preferences: Preferences): Promise<void> {
    return writeAll(this.store, [jsonEntry('preferences', preferences)]);
  }

  readAccount(): Promise<Account | null> {
    return readJson(this.store, this.accountKey);
  }

  writeAccount(account: Account | null): Promise<void> {
    return writeAll(this.store, [jsonEntry(this.accountKey, account)]);
  }
}
