import type { PastInspection } from '../schema/inspectionHistory';
import { EMPTY_ROW, type SiteData } from './siteData';

/** For display only. An inspection that `data` holds is kept, since it may have unsent changes. */
export function mergePastInspections(
  data: SiteData,
  pastInspections: readonly PastInspection[],
): SiteData {
  const inspections = new Map(data.inspections);
  const contents = new Map(data.contents);
  for (const { inspection, checksByRowKey } of pastInspections) {
    if (inspections.has(inspection.id)) continue;
    inspections.set(inspection.id, inspection);
    for (const [rowKey, table] of Object.entries(checksByRowKey)) {
      const content = contents.get(rowKey) ?? EMPTY_ROW;
      contents.set(rowKey, {
        ...content,
        checks: new Map(content.checks).set(inspection.id, table),
      });
    }
  }
  return { ...data, inspections, contents };
}
