import type { KeyValueStore } from '@/types/adapters';

// Older Android binds at most 999 values in one statement.
const KEYS_PER_CALL = 450;

export type Entry = [key: string, value: string];

function inCalls<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / KEYS_PER_CALL) }, (_, call) =>
    items.slice(call * KEYS_PER_CALL, (call + 1) * KEYS_PER_CALL),
  );
}

/** Throws when a key is missing, so that lost data is never taken for no data. */
export async function readAll(store: KeyValueStore, keys: string[]): Promise<Entry[]> {
  const calls = inCalls(keys).map(async (call) => {
    const values = await store.getMany(call);
    return call.map((key): Entry => {
      const value = values[key];
      if (typeof value !== 'string') throw new Error(`${key} is missing from storage`);
      return [key, value];
    });
  });
  return (await Promise.all(calls)).flat();
}

export async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  const values = await store.getMany([key]);
  return JSON.parse(values[key] ?? 'null');
}

export function jsonEntry(key: string, value: unknown): Entry {
  return [key, JSON.stringify(value)];
}

/** Writes in order. The last few hundred entries always share one atomic write. */
export async function writeAll(store: KeyValueStore, entries: Entry[]): Promise<void> {
  for (const call of inCalls([...entries].reverse()).reverse()) {
    await store.setMany(Object.fromEntries(call));
  }
}

/** Clean-up that may fail: what it leaves is found and removed at the next start. */
export async function sweep(store: KeyValueStore, keys: string[]): Promise<boolean> {
  const outcomes = await Promise.allSettled(inCalls(keys).map((call) => store.removeMany(call)));
  return outcomes.every(({ status }) => status === 'fulfilled');
}
