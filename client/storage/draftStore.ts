import type { Draft } from '@/types/engine';

import { jsonEntry, readAll, sweep } from './batches';
import type { Partition } from './partition';
import type { Write } from './write';

const DRAFT = 'draft:';

/** Unsaved forms. One is cleared by storing null, which can share a write with its Save. */
export class DraftStore {
  private constructor(public all: Record<string, Draft>) {}

  static async open({ store, keysUnder }: Partition): Promise<DraftStore> {
    const drafts: Record<string, Draft> = {};
    const cleared: string[] = [];
    for (const [key, value] of await readAll(store, keysUnder(DRAFT))) {
      const draft: Draft | null = JSON.parse(value);
      if (draft) drafts[key.slice(DRAFT.length)] = draft;
      else cleared.push(key);
    }
    await sweep(store, cleared);
    return new DraftStore(drafts);
  }

  set(name: string, draft: Draft | null): Write {
    return {
      entries: [jsonEntry(DRAFT + name, draft)],
      onStored: () => {
        const { [name]: replaced, ...others } = this.all;
        this.all = draft ? { ...others, [name]: draft } : others;
      },
    };
  }
}
