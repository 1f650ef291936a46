import type { KeyValueStore } from '@/types/adapters';

import { writeAll, type Entry } from './batches';

/** One store's share of a write: its entries, and what it remembers once they are stored. */
export interface Write {
  entries: Entry[];
  onStored(): void;
}

/** Stores the writes together. Only the first may be long, and only its last entry may matter. */
export async function commit(store: KeyValueStore, writes: Write[]): Promise<void> {
  await writeAll(
    store,
    writes.flatMap(({ entries }) => entries),
  );
  for (const write of writes) write.onStored();
}
