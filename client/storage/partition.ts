import type { EngineAdapters, KeyValueStore } from '@/types/adapters';

import { jsonEntry, readJson, writeAll } from './batches';

const FORMAT = 1;

interface Header {
  format: number;
  deviceId: string;
}

/** One user's data from one server. */
export interface Partition {
  name: string;
  deviceId: string;
  store: KeyValueStore;
  /** The keys with this prefix that existed when it was opened. */
  keysUnder(prefix: string): string[];
}

export class NewerFormatError extends Error {}

export function partitionName(serverUrl: string, userId: string): string {
  return `rackwalk-${serverUrl.replace(/[^a-z0-9]+/gi, '-')}-${userId}`;
}

export async function openPartition(adapters: EngineAdapters, userId: string): Promise<Partition> {
  const name = partitionName(adapters.serverUrl, userId);
  const store = adapters.openStore(name);
  const [keys, stored] = await Promise.all([store.getAllKeys(), readJson<Header>(store, 'header')]);
  const header = stored ?? { format: FORMAT, deviceId: adapters.newId() };
  if (header.format > FORMAT) {
    throw new NewerFormatError('A newer version of Rackwalk stored this data');
  }
  if (!stored) await writeAll(store, [jsonEntry('header', header)]);
  return {
    name,
    deviceId: header.deviceId,
    store,
    keysUnder: (prefix) => keys.filter((key) => key.startsWith(prefix)),
  };
}
