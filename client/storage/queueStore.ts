import type { Problem, Subject } from '@/types/engine';
import type { Operation } from '@shared/schema/operations';

import { jsonEntry, readAll, readJson, sweep } from './batches';
import type { Partition } from './partition';
import type { Write } from './write';

const SAVE = 'save:';
const REJECTION = 'rejection:';
const MARKS = 'marks';
const OPERATIONS_PER_KEY = 200;

export interface Unsent {
  operation: Operation;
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

/** The unsent operations. A Save adds a key and never rewrites one; finishing only sets a mark. */
export class QueueStore {
  entries: readonly Queued[];
  private nextOrder: number;
  private readonly done: Set<number>;

  private constructor(
    private readonly partition: Partition,
    private readonly saves: Map<string, Queued[]>,
    readonly rejections: Map<number, Rejection>,
    marks: Marks,
  ) {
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
    const added = unsent.map((entry, at) => ({ ...entry, order: this.nextOrder + at }));
    const saves = new Map<string, Queued[]>();
    for (let at = 0; at < added.length; at += OPERATIONS_PER_KEY) {
      saves.set(SAVE + (this.nextOrder + at), added.slice(at, at + OPERATIONS_PER_KEY));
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
    if (!(await sweep(this.partition.store, keys))) return;
    for (const [key, save] of spent) {
      this.saves.delete(key);
      for (const { order } of save) this.done.delete(order);
    }
  }
}
