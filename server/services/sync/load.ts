import { and, between, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { FieldStamps } from '@shared/rules/apply/stamps';
import { bayIdOf, bayIndexOf, rowKeyOf } from '@shared/rules/ids';
import { absentSite, type SiteData } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import type { Change } from '@shared/schema/records';

import { isAnyOf } from '../../db/bulk';
import type { Queries } from '../../db/connection';
import { asChanges, readRecords, TABLES, type Records, type Selection } from '../../db/records';
import type { Needs } from './needs';

const UUID_LENGTH = 36;
const {
  site,
  rackRow,
  bay,
  palletLocation,
  inspection,
  bayCheck,
  deficiency,
  photo,
  history,
  conflict,
} = TABLES;

/** Gives the needed parts of each site, and shows each record to `onRecord`. */
export async function loadSites(
  db: Queries,
  siteIds: readonly string[],
  needs: Needs,
  onRecord: (change: Change, stamps?: FieldStamps | null) => void,
): Promise<SiteData[]> {
  const drafts = new Map(siteIds.map((id) => [id, new SiteDraft(absentSite(id))]));

  async function load(selection: Selection): Promise<Partial<Records>> {
    const records = await readRecords(db, selection, 'stamps');
    for (const { entity, record: stored } of asChanges(records)) {
      const { stamps, ...record } = stored;
      const change = { entity, record } as Change;
      // An operation can name a record of someone else's site.
      if (!drafts.has(record.siteId)) continue;
      drafts.get(record.siteId)?.put(change);
      onRecord(change, stamps);
    }
    return records;
  }

  const named = await load({
    site: isAnyOf(site.id, siteIds),
    inspection: isAnyOf(inspection.id, needs.inspections),
    bayCheck: isAnyCheckOf(needs.checks),
    deficiency: isAnyOf(deficiency.id, needs.findings),
    conflict: isAnyOf(conflict.id, needs.conflicts),
    ...withBaysAndRows([...needs.places]),
  });

  const storedFindings = named.deficiency ?? [];
  const findingIds = storedFindings.map(({ id }) => id);
  const bayIds = storedFindings.map(({ bayId }) => bayId);
  const related = await load({
    photo: isAnyOf(photo.deficiencyId, findingIds),
    history: isAnyOf(history.deficiencyId, findingIds),
    ...withBaysAndRows(bayIds.filter((id) => !needs.places.has(id))),
  });

  await load({
    bay: startsWithAny(bay.id, needs.branches),
    palletLocation: startsWithAny(palletLocation.id, needs.branches),
    deficiency: startsWithAny(deficiency.bayId, needs.branches),
  });

  // A deleted row that a finding brings back needs a code that no other row has.
  const rows = [...(named.rackRow ?? []), ...(related.rackRow ?? [])];
  const restoring = rows.filter((row) => row.deleted).map((row) => row.siteId);
  await load({
    rackRow: isAnyOf(rackRow.siteId, [...needs.allRowsOfSites, ...restoring]),
    bayCheck: isAnyOf(bayCheck.inspectionId, needs.allChecksOfInspections),
    deficiency: isAnyOf(deficiency.siteId, needs.allDeficienciesOfSites),
  });

  return [...drafts.values()].map((draft) => draft.data);
}

function withBaysAndRows(placeIds: readonly string[]): Selection {
  const bayIds = new Set(placeIds.map((id) => bayIdOf(id, bayIndexOf(id))));
  const locationIds = placeIds.filter((id) => !bayIds.has(id));
  return {
    rackRow: isAnyOf(rackRow.rowKey, new Set(placeIds.map(rowKeyOf))),
    bay: isAnyOf(bay.id, bayIds),
    palletLocation: isAnyOf(palletLocation.id, locationIds),
  };
}

function startsWithAny(column: PgColumn, prefixes: ReadonlySet<string>): SQL | undefined {
  const bound = (prefix: string, digit: string): string => prefix.padEnd(UUID_LENGTH, digit);
  return or(...[...prefixes].map((id) => between(column, bound(id, '0'), bound(id, 'f'))));
}

/** Each of the bays in each of the inspections, which in practice is one inspection. */
export function isAnyCheckOf(checks: Needs['checks']): SQL | undefined {
  const ofInspection = isAnyOf(
    bayCheck.inspectionId,
    new Set(checks.flatMap((check) => check.inspectionId ?? [])),
  );
  const ofBay = isAnyOf(bayCheck.bayId, new Set(checks.flatMap((check) => check.bayId ?? [])));
  return ofInspection && ofBay && and(ofInspection, ofBay);
}
