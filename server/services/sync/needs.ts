import { rowKeyOf } from '@shared/rules/ids';
import type { Payload, ValidOperation } from '@shared/schema/operations';

/** The fields of a row whose change reaches nothing beneath it. */
const OUTER_FIELDS = new Set([
  'siteId',
  'updatedAt',
  'code',
  'x',
  'y',
  'lengthM',
  'depthM',
  'rotationDeg',
]);

type CheckedBay = Pick<Payload<'deficiency'>, 'inspectionId' | 'bayId'>;

/** What the rules will read to apply some operations. It must never be less than that. */
export class Needs {
  /** With their photos, history, bay and row. */
  readonly findings = new Set<string>();
  /** Ids of bays and locations, each with its bay and row. */
  readonly places = new Set<string>();
  /** How the ids begin of rows and bays that are needed with all that they hold. */
  readonly branches = new Set<string>();
  readonly inspections = new Set<string>();
  readonly checks: CheckedBay[] = [];
  readonly conflicts = new Set<string>();
  readonly allChecksOfInspections = new Set<string>();
  readonly allRowsOfSites = new Set<string>();
  readonly allDeficienciesOfSites = new Set<string>();

  add(siteId: string, { entity, entityId, op, payload }: ValidOperation): void {
    switch (entity) {
      case 'site':
        (op === 'delete' ? this.allDeficienciesOfSites : this.allRowsOfSites).add(siteId);
        break;
      case 'rackRow':
        this.allRowsOfSites.add(siteId);
        if (op === 'delete' || Object.keys(payload).some((field) => !OUTER_FIELDS.has(field))) {
          this.branches.add(rowKeyOf(entityId));
        }
        break;
      case 'bay':
        this.places.add(entityId);
        this.branches.add(entityId.slice(0, -2));
        break;
      case 'palletLocation':
        this.places.add(entityId);
        break;
      case 'inspection':
        this.inspections.add(entityId);
        if (payload.state !== 'completed') break;
        this.allRowsOfSites.add(siteId);
        this.allChecksOfInspections.add(entityId);
        break;
      case 'bayCheck':
        this.addCheckedBay(payload);
        break;
      case 'deficiency':
        this.findings.add(entityId);
        this.addCheckedBay(payload);
        if (payload.locationId) this.places.add(payload.locationId);
        break;
      case 'photo':
        if (payload.deficiencyId) this.findings.add(payload.deficiencyId);
        break;
      case 'conflict':
        this.conflicts.add(entityId);
    }
  }

  private addCheckedBay({ inspectionId, bayId }: CheckedBay): void {
    if (bayId) this.places.add(bayId);
    if (inspectionId) this.inspections.add(inspectionId);
    if (inspectionId && bayId) this.checks.push({ inspectionId, bayId });
  }
}
