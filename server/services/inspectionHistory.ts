import { rowKeyOf } from '@shared/rules/ids';
import { completedInspections } from '@shared/rules/inspections';
import {
  INSPECTION_HISTORY_PAGE_SIZE,
  type InspectionHistory,
} from '@shared/schema/inspectionHistory';

import { readCheckTables } from '../db/compactTables';
import type { Queries } from '../db/connection';
import { readAllOfSite } from '../db/records';
import { ApiError } from '../lib/errors';

/** One page of a site's completed inspections: the latest, or those older than `beforeId`. */
export async function readInspectionHistory(
  db: Queries,
  siteId: string,
  beforeId: string | undefined,
): Promise<InspectionHistory> {
  const inspections = completedInspections(await readAllOfSite(db, 'inspection', siteId));
  const beforeIndex = inspections.findIndex(({ id }) => id === beforeId);
  if (beforeId && beforeIndex === -1) {
    throw new ApiError(
      'not_found',
      `before: ${beforeId} is not a completed inspection of the site`,
    );
  }
  const startIndex = beforeIndex + 1;
  const page = inspections.slice(startIndex, startIndex + INSPECTION_HISTORY_PAGE_SIZE);

  const pageIds = page.map(({ id }) => id);
  const checkTables = await readCheckTables(db, pageIds);
  const items = page.map((inspection) => {
    const entries = checkTables
      .filter(({ inspectionId }) => inspectionId === inspection.id)
      .map(({ idInRow, table }) => [rowKeyOf(idInRow), table]);
    return { inspection, checksByRowKey: Object.fromEntries(entries) };
  });
  return { items, hasMore: startIndex + page.length < inspections.length };
}
