import { rowSafety, type RowSafety } from '@shared/rules/blocking';
import { matchesKind, type KindFilter } from '@shared/rules/findingFilter';
import { rowRectangle, standingRows, type Rectangle } from '@shared/rules/layout';
import { memoByIdentity } from '@shared/rules/memo';
import { overlap } from '@shared/rules/rowBlock';
import { contentOf, type RowContent, type SiteData } from '@shared/rules/siteData';
import type { RackRow, RackRowFields } from '@shared/schema/layout';

import { sheetOf, toScreen, type Camera, type Size } from './camera';

/** A row and how to colour it. One that a form proposes has no findings. */
export interface PlanRow<Row = RackRowFields> extends Partial<Omit<RowSafety, 'openCounts'>> {
  row: Row;
  proposed?: boolean;
}

const findingsOfKind = memoByIdentity((filter: KindFilter) =>
  memoByIdentity(
    (findings: RowContent['findings']) =>
      new Map([...findings].filter(([, finding]) => matchesKind(finding, filter))),
  ),
);

/** A filter changes the colours, but never hides that a bay is blocked. */
export function planRows(data: SiteData, filter: KindFilter | undefined): PlanRow<RackRow>[] {
  return standingRows(data.rows).map((row) => {
    const { findings } = contentOf(data, row.id);
    const shown = filter ? findingsOfKind(filter)(findings) : findings;
    return { row, worst: rowSafety(shown).worst, blockedBy: rowSafety(findings).blockedBy };
  });
}

export interface PlacedRow extends PlanRow {
  /** On screen, in points. */
  box: Rectangle;
}

/** The rows that fall on the sheet. */
export function placeRows(rows: readonly PlanRow[], camera: Camera, view: Size): PlacedRow[] {
  const sheet = sheetOf(view);
  return rows.flatMap((entry) => {
    const box = toScreen(camera, rowRectangle(entry.row));
    return overlap(box, sheet) ? [{ ...entry, box }] : [];
  });
}
