import type { Subject } from '@/types/engine';
import { placeOf } from '@shared/rules/ids';
import { placeCode, placeOfFinding } from '@shared/rules/layout';
import { findFinding, rowOf, type SiteData } from '@shared/rules/siteData';
import type { Operation } from '@shared/schema/operations';

type Target = Pick<Operation, 'entity' | 'entityId'> & Partial<Pick<Operation, 'payload'>>;

export function subjectOf(data: SiteData, { entity, entityId, payload = {} }: Target): Subject {
  const siteName = data.site.name;
  if (entity === 'deficiency' || entity === 'photo') {
    const finding = findFinding(data, String(payload.deficiencyId ?? entityId));
    const row = finding && rowOf(data, finding.bayId);
    if (!row) return { siteName };
    const { priority, componentType } = finding;
    const code = placeCode(row.code, placeOfFinding(finding));
    return { siteName, code, priority, componentType };
  }
  const placeId = String(payload.bayId ?? entityId);
  const row = rowOf(data, placeId);
  if (!row) return { siteName };
  const code = entity === 'rackRow' ? row.code : placeCode(row.code, placeOf(placeId));
  return { siteName, code };
}
