import type { Deficiency, HistoryEntry, Photo } from '../schema/deficiency';
import { CHECK_RESULTS, type BayCheck } from '../schema/inspection';
import type { PalletLocation } from '../schema/layout';
import type { Change } from '../schema/records';
import { bayIndexOf, placeOf, rowKeyOf, slotOf } from './ids';
import {
  attachDetails,
  contentOf,
  copyContents,
  copyDeficiency,
  findFinding,
  findingIndexOf,
  slotIndex,
  type Finding,
  type RowContent,
  type SiteData,
} from './siteData';

function copyColumns<Table extends Record<string, unknown[]>>(table: Table): Table {
  const copies = Object.entries(table).map(([name, cells]) => [name, [...cells]]);
  return Object.fromEntries(copies) as Table;
}

function byTimeTaken(a: Photo, b: Photo): number {
  return a.takenAt + a.id < b.takenAt + b.id ? -1 : 1;
}

/**
 * Takes changes over a site without altering it, copying each touched part once.
 * Put nothing more after handing `data` on.
 */
export class SiteDraft {
  readonly data: SiteData;
  readonly changedRowKeys: string[] = [];
  private readonly copies = new Set<object>();

  constructor(readonly base: SiteData) {
    this.data = { ...base };
  }

  /** A photo or history entry must come after its deficiency. */
  put({ entity, record }: Change): void {
    const { data } = this;
    switch (entity) {
      case 'site':
        data.site = record;
        return;
      case 'rackRow':
        data.rows = this.ownMap(data.rows).set(rowKeyOf(record.id), record);
        return;
      case 'inspection':
        data.inspections = this.ownMap(data.inspections).set(record.id, record);
        return;
      case 'conflict':
        data.conflicts = this.ownMap(data.conflicts).set(record.id, record);
        return;
      case 'bay': {
        const content = this.ownContent(record.id);
        content.bays = this.ownMap(content.bays).set(record.index, record);
        return;
      }
      case 'palletLocation':
        return this.putLocation(record);
      case 'bayCheck':
        return this.putCheck(record);
      case 'deficiency':
        return this.putDeficiency(record);
      case 'photo':
        return this.putPhoto(record);
      case 'history':
        return this.putHistory(record);
    }
  }

  private putLocation(location: PalletLocation): void {
    const content = this.ownContent(location.id);
    const table = (content.locations = this.own(content.locations, copyColumns));
    const slot = slotOf(placeOf(location.id));
    const at = slotIndex(table, slot);
    const replaced = table.slots[at] === slot ? 1 : 0;
    table.slots.splice(at, replaced, slot);
    table.ratings.splice(at, replaced, location.ratedCapacityKg);
    table.loads.splice(at, replaced, location.declaredLoadKg);
    table.versions.splice(at, replaced, location.version);
  }

  private putCheck(check: BayCheck): void {
    const content = this.ownContent(check.bayId);
    const stored = content.checks.get(check.inspectionId) ?? { ranks: [], versions: [] };
    const table = this.own(stored, copyColumns);
    content.checks = this.ownMap(content.checks).set(check.inspectionId, table);
    const at = bayIndexOf(check.bayId) - 1;
    while (table.ranks.length < at) {
      table.ranks.push(0);
      table.versions.push(0);
    }
    table.ranks[at] = check.deleted ? 0 : CHECK_RESULTS.indexOf(check.result) + 1;
    table.versions[at] = check.version;
  }

  private putDeficiency(deficiency: Deficiency): void {
    const { id, bayId } = deficiency;
    const before = findFinding(this.data, id);
    if (before && before.bayId !== bayId) this.ownFindings(before.bayId).delete(id);
    this.putFinding(deficiency, before?.photos ?? [], before?.history ?? []);
  }

  private putPhoto(photo: Photo): void {
    const finding = this.parentOf(photo);
    const photos = finding.photos.filter(({ id }) => id !== photo.id);
    if (!photo.deleted) photos.push(photo);
    this.putFinding(finding, photos.sort(byTimeTaken), finding.history);
  }

  private putHistory(entry: HistoryEntry): void {
    const finding = this.parentOf(entry);
    const history = [...finding.history.filter(({ id }) => id !== entry.id), entry];
    history.sort((a, b) => a.version - b.version);
    this.putFinding(finding, finding.photos, history);
  }

  private parentOf({ deficiencyId }: Photo | HistoryEntry): Finding {
    const finding = findFinding(this.data, deficiencyId);
    if (!finding) throw new Error(`Deficiency ${deficiencyId} must arrive before its details`);
    return finding;
  }

  private putFinding(
    deficiency: Deficiency,
    photos: readonly Photo[],
    history: readonly HistoryEntry[],
  ): void {
    const finding = attachDetails(copyDeficiency(deficiency), photos, history);
    this.ownFindings(finding.bayId).set(finding.id, finding);
    findingIndexOf(this.data.contents).set(finding.id, finding.bayId);
  }

  private ownFindings(bayId: string): Map<string, Finding> {
    const content = this.ownContent(bayId);
    return (content.findings = this.ownMap(content.findings));
  }

  private ownContent(idInRow: string): RowContent {
    return this.own(contentOf(this.data, idInRow), (shared) => {
      const content = { ...shared };
      const contents = this.own(this.data.contents, copyContents) as Map<string, RowContent>;
      const rowKey = rowKeyOf(idInRow);
      this.data.contents = contents.set(rowKey, content);
      this.changedRowKeys.push(rowKey);
      return content;
    });
  }

  private ownMap<Key, Value>(map: ReadonlyMap<Key, Value>): Map<Key, Value> {
    return this.own(map, (shared) => new Map(shared)) as Map<Key, Value>;
  }

  private own<Part extends object>(part: Part, copy: (shared: Part) => Part): Part {
    if (this.copies.has(part)) return part;
    const owned = copy(part);
    this.copies.add(owned);
    return owned;
  }
}

export function withChanges(data: SiteData, changes: readonly Change[]): SiteData {
  if (changes.length === 0) return data;
  const draft = new SiteDraft(data);
  for (const change of changes) draft.put(change);
  return draft.data;
}
