import type { Problem, Subject } from '@/types/engine';
import type { ValidOperation } from '@shared/schema/operations';

import { jsonEntry, readAll, readJson, sweep, writeAll } from './batches';
import type { Partition } from './partition';
import type { Write } from './write';

const SAVE = 'save:';
const REJECTION = 'rejection:';
const MARKS = 'marks';
const OPERATIONS_PER_KEY = 200;
// Each key costs time at app start, so small ones are merged once they hold this many operations.
const MERGE_THRESHOLD = 100;

export interface Unsent {
  /** Validated before it is stored, so that no replay has to validate it. */
  operation: ValidOperation;
  siteId: string;
  savedAt: number;
  subject: Subject;
  /** Set on confirmed work that a server lost by going back to a backup. */
  resent?: { onlyThumbnail: boolean };
}

export interface Queued extends Unsent {
  /** From a stored counter, since the clock can be set back. */
  order: number;
}

export interface Rejection extends Problem {
  /** A photo's record was accepted, but not its file. */
  ofFile?: true;
}

interface Marks {
  nextOrder: number;
  /** Finished operations whose keys may not have been removed yet. */
  done: number[];
}

/** Resent work was made before all that is still unsent, which may build on it. */
function resentFirst(entries: Queued[]): Queued[] {
  return entries.filter(({ resent }) => resent).concat(entries.filter(({ resent }) => !resent));
}

function getKeyOrder(key: string): number {
  return Number(key.slice(SAVE.length));
}

/** A key is named after its Save's first operation. A later key that holds it has merged that key. */
function findSupersededKeys(saves: ReadonlyMap<string, Queued[]>): string[] {
  const keyOrders = new Set([...saves.keys()].map(getKeyOrder));
  return [...keyOrders].flatMap((keyOrder) =>
    saves
      .get(SAVE + keyOrder)!
      .filter(({ order }) => order < keyOrder && keyOrders.has(order))
      .map(({ order }) => SAVE + order),
  );
}

/** The unsent operations. A Save adds a key; finishing only sets a mark. */
export class QueueStore {
  entries: readonly Queued[];
  private nextOrder: number;
  private readonly done: Set<number>;
  /** Keys that may still exist, though a later key holds their operations. */
  private readonly supersededKeys = new Set<string>();

  private constructor(
    private readonly partition: Partition,
    private readonly saves: Map<string, Queued[]>,
    readonly rejections: Map<number, Rejection>,
    marks: Marks,
  ) {
    for (const key of findSupersededKeys(saves)) this.markSuperseded(key);
    const stored = [...saves.values()].flat().sort((a, b) => a.order - b.order);
    const marked = new Set(marks.done);
    this.done = new Set(stored.map(({ order }) => order).filter((order) => marked.has(order)));
    this.entries = resentFirst(stored.filter(({ order }) => !marked.has(order)));
    this.nextOrder = Math.max(marks.nextOrder, (stored.at(-1)?.order ?? 0) + 1);
  }

  static async open(partition: Partition): Promise<QueueStore> {
    const { store, keysUnder } = partition;
    const [saves, rejections, marks] = await Promise.all([
      readAll(store, keysUnder(SAVE)),
      readAll(store, keysUnder(REJECTION)),
      readJson<Marks>(store, MARKS),
    ]);
    return new QueueStore(
      partition,
      new Map(saves.map(([key, value]) => [key, JSON.parse(value)])),
      new Map(rejections.map(([, value]) => JSON.parse(value))),
      marks ?? { nextOrder: 1, done: [] },
    );
  }

  add(unsent: Unsent[]): Write {
    const added = unsent.map((entry, index) => ({ order: this.nextOrder + index, ...entry }));
    const saves = new Map<string, Queued[]>();
    for (let start = 0; start < added.length; start += OPERATIONS_PER_KEY) {
      const entries = added.slice(start, start + OPERATIONS_PER_KEY);
      saves.set(SAVE + entries[0]!.order, entries);
    }
    return {
      entries: [...saves].map(([key, entries]) => jsonEntry(key, entries)),
      onStored: () => {
        for (const [key, entries] of saves) this.saves.set(key, entries);
        const entries = this.entries.concat(added);
        this.entries = added.some(({ resent }) => resent) ? resentFirst(entries) : entries;
        this.nextOrder += added.length;
      },
    };
  }

  finish(finished: readonly Queued[]): Write {
    const orders = finished.map(({ order }) => order);
    const marks: Marks = { nextOrder: this.nextOrder, done: [...this.done, ...orders] };
    return {
      entries: orders.length > 0 ? [jsonEntry(MARKS, marks)] : [],
      onStored: () => {
        for (const order of orders) this.done.add(order);
        this.entries = this.entries.filter(({ order }) => !this.done.has(order));
      },
    };
  }

  /** A rejection holds at once, stored or not, so that a refused closing never unblocks a bay. */
  reject(rejected: [order: number, Rejection][]): Write {
    for (const [order, rejection] of rejected) this.rejections.set(order, rejection);
    return {
      entries: rejected.map((pair) => jsonEntry(REJECTION + pair[0], pair)),
      onStored: () => {},
    };
  }

  async pardon(orders: number[]): Promise<void> {
    const pardoned = orders.filter((order) => this.rejections.delete(order));
    await sweep(
      this.partition.store,
      pardoned.map((order) => REJECTION + order),
    );
  }

  /** Removes the keys of finished work. */
  async cleanUp(): Promise<void> {
    const waiting = new Set(this.entries.map(({ order }) => order));
    const spent = [...this.saves].filter(([, save]) => !save.some((e) => waiting.has(e.order)));
    await this.pardon([...this.rejections.keys()].filter((order) => !waiting.has(order)));
    const keys = spent.map(([key]) => key);
    // A done mark must outlive every key that holds its operation.
    if (!(await this.removeSupersededKeys()) || !(await sweep(this.partition.store, keys))) return;
    for (const [key, save] of spent) {
      this.saves.delete(key);
      for (const { order } of save) this.done.delete(order);
    }
  }

  /** Copies a group of small keys into the newest of them. Call it in a storage turn. */
  async mergeSmallKeys(): Promise<void> {
    const smallKeys = this.findKeysToMerge();
    if (smallKeys.length === 0) return;
    const newestKey = SAVE + Math.max(...smallKeys.map(getKeyOrder));
    const mergedEntries = smallKeys.flatMap((key) => this.saves.get(key)!);
    await writeAll(this.partition.store, [jsonEntry(newestKey, mergedEntries)]);
    this.saves.set(newestKey, mergedEntries);
    for (const key of smallKeys) if (key !== newestKey) this.markSuperseded(key);
    await this.removeSupersededKeys();
  }

  /** Resolves with false if the removal failed. */
  private async removeSupersededKeys(): Promise<boolean> {
    const keys = [...this.supersededKeys];
    if (keys.length > 0 && !(await sweep(this.partition.store, keys))) return false;
    for (const key of keys) this.supersededKeys.delete(key);
    return true;
  }

  /** Stops at MERGE_THRESHOLD, so the merged value stays small even after merges have failed. */
  private findKeysToMerge(): string[] {
    const smallKeys: string[] = [];
    let operationCount = 0;
    for (const [key, entries] of this.saves) {
      if (entries.length >= MERGE_THRESHOLD) continue;
      smallKeys.push(key);
      operationCount += entries.length;
      if (operationCount >= MERGE_THRESHOLD) return smallKeys;
    }
    return [];
  }

  private markSuperseded(key: string): void {
    this.saves.delete(key);
    this.supersededKeys.add(key);
  }
}
