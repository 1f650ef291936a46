import type { RowEntry } from '@shared/rules/contentTables';
import { packHead, packRows, unpackHead, unpackRows, type PackedRows } from '@shared/rules/packing';
import type { SiteData } from '@shared/rules/siteData';
import type { SiteCard } from '@shared/schema/sync';

import { jsonEntry, readAll, sweep, type Entry } from './batches';
import type { Partition } from './partition';
import type { Write } from './write';

const MANIFEST = 'site:';
const CHUNK = 'chunk:';
const HEAD = 'head';
// Each key costs time to read, and each row in a group costs time when one of them changes.
const ROW_GROUPS = 32;
// Far under Android's 2 MB per value. Chromium is slower with larger ones.
const CHUNK_CHARACTERS = 120_000;

/** What is known of an offline copy without reading its records. */
export interface CopyFacts {
  card: SiteCard;
  cursor: string;
  syncedAt: number;
  hasConflicts: boolean;
  photoCount: number;
}

/** A part is the site's head or a group of rows. Its chunks are never rewritten, only replaced. */
type Part = [generation: number, chunkCount: number];

interface Manifest extends CopyFacts {
  parts: Record<string, Part>;
}

function getGroupName([rowKey]: RowEntry): string {
  return String(parseInt(rowKey.slice(-2), 16) % ROW_GROUPS);
}

function packGroups(rows: RowEntry[]): Record<string, PackedRows> {
  const groups: Record<string, RowEntry[]> = {};
  for (const row of rows) (groups[getGroupName(row)] ??= []).push(row);
  return Object.fromEntries(Object.entries(groups).map(([name, group]) => [name, packRows(group)]));
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + CHUNK_CHARACTERS;
    // Half an emoji would not survive a native store.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

function chunkKeys([name, [generation, length]]: [string, Part]): string[] {
  return Array.from({ length }, (_, at) => `${CHUNK}${generation}:${name}:${at}`);
}

/** The confirmed records of downloaded sites. Writing a site's manifest switches to new chunks. */
export class CopyStore {
  private constructor(
    private readonly partition: Partition,
    private readonly manifests: Map<string, Manifest>,
    private generation: number,
    private unused: string[],
  ) {}

  static async open(partition: Partition): Promise<CopyStore> {
    const stored = await readAll(partition.store, partition.keysUnder(MANIFEST));
    const manifests = stored.flatMap(([, value]): Manifest[] => JSON.parse(value) ?? []);
    const used = new Set(
      manifests.flatMap(({ parts }) => Object.entries(parts).flatMap(chunkKeys)),
    );
    const chunks = partition.keysUnder(CHUNK);
    return new CopyStore(
      partition,
      new Map(manifests.map((manifest) => [manifest.card.id, manifest])),
      chunks.reduce((last, key) => Math.max(last, parseInt(key.slice(CHUNK.length), 10)), 0),
      chunks.filter((key) => !used.has(key)),
    );
  }

  get facts(): ReadonlyMap<string, CopyFacts> {
    return this.manifests;
  }

  async read(siteId: string): Promise<SiteData> {
    const parts = Object.entries(this.manifests.get(siteId)?.parts ?? {});
    const chunks = new Map(await readAll(this.partition.store, parts.flatMap(chunkKeys)));
    const rows: RowEntry[] = [];
    let head;
    for (const part of parts) {
      const texts = chunkKeys(part).map((key) => chunks.get(key));
      const packed = JSON.parse(texts.join(''));
      if (part[0] === HEAD) head = packed;
      else rows.push(...unpackRows(packed, siteId));
    }
    return { ...unpackHead(head), contents: new Map(rows) };
  }

  replace(facts: CopyFacts, data: SiteData): Write {
    return this.switchTo(facts, {}, { ...packGroups([...data.contents]), [HEAD]: packHead(data) });
  }

  /** Writes only the parts in which `after` differs from `before`. */
  update(facts: CopyFacts, before: SiteData, after: SiteData): Write {
    const rows = [...after.contents];
    const edited = rows.filter(([rowKey, content]) => content !== before.contents.get(rowKey));
    const staleGroups = new Set(edited.map(getGroupName));
    const changed: Record<string, unknown> = packGroups(
      rows.filter((row) => staleGroups.has(getGroupName(row))),
    );
    const headParts = ['site', 'rows', 'inspections', 'conflicts'] as const;
    if (headParts.some((part) => before[part] !== after[part])) changed[HEAD] = packHead(after);
    return this.amend(facts, changed);
  }

  amend(facts: CopyFacts, changed: Record<string, unknown> = {}): Write {
    return this.switchTo(facts, this.manifests.get(facts.card.id)?.parts ?? {}, changed);
  }

  remove(siteId: string): Write {
    return {
      entries: [jsonEntry(MANIFEST + siteId, null)],
      onStored: () => {
        this.retire(siteId, {});
        this.manifests.delete(siteId);
      },
    };
  }

  /** Removes replaced chunks. */
  async cleanUp(): Promise<void> {
    await sweep(this.partition.store, this.unused.splice(0));
  }

  private switchTo(facts: CopyFacts, kept: Manifest['parts'], changed: object): Write {
    const siteId = facts.card.id;
    const manifest: Manifest = { ...facts, parts: { ...kept } };
    const generation = ++this.generation;
    const chunks = Object.entries(changed).flatMap(([name, packed]) => {
      const texts = splitText(JSON.stringify(packed));
      const part: Part = (manifest.parts[name] = [generation, texts.length]);
      return chunkKeys([name, part]).map((key, at): Entry => [key, texts[at]!]);
    });
    return {
      entries: [...chunks, jsonEntry(MANIFEST + siteId, manifest)],
      onStored: () => {
        this.retire(siteId, manifest.parts);
        this.manifests.set(siteId, manifest);
      },
    };
  }

  private retire(siteId: string, current: Manifest['parts']): void {
    const replaced = Object.entries(this.manifests.get(siteId)?.parts ?? {}).filter(
      ([name, part]) => current[name] !== part,
    );
    this.unused = this.unused.concat(replaced.flatMap(chunkKeys));
  }
}
