import type { Operation, WritableEntity } from '../schema/operations';
import { rowKeyOf } from './ids';

type Worded = Omit<Operation, 'id'>;

// An edit of a record that is not on the server yet has base version 0 too, but fewer fields.
const CREATION_FIELDS: Partial<Record<WritableEntity, string[]>> = {
  site: ['name', 'widthM', 'depthM'],
  rackRow: ['code', 'x', 'y', 'lengthM', 'depthM', 'bayCount'],
  inspection: ['startedAt'],
  deficiency: ['bayId', 'componentType', 'priority', 'description'],
  photo: ['kind'],
};

export function isCreation({ entity, baseVersion, payload }: Worded): boolean {
  return baseVersion === 0 && !!CREATION_FIELDS[entity]?.every((field) => field in payload);
}

function fieldKeys({ entityId, payload }: Worded): string[] {
  return Object.keys(payload)
    .filter((field) => field !== 'siteId' && field !== 'updatedAt')
    .map((field) => `${entityId}.${field}`);
}

function parentKeys({ entity, entityId, payload }: Worded): unknown[] {
  const inRow = entity === 'bay' || entity === 'palletLocation' ? entityId : payload.bayId;
  const rowKey = typeof inRow === 'string' ? rowKeyOf(inRow) : undefined;
  return [entityId, rowKey, payload.siteId, payload.deficiencyId, payload.inspectionId];
}

/** What must wait behind rejected operations: their children, and later changes to their fields. */
export class HeldBack {
  private readonly causes = new Map<unknown, Operation>();

  /** Takes rejected and held operations, in queue order. */
  add(operation: Operation): void {
    const { entity, entityId } = operation;
    const cause = this.causeOf(operation) ?? operation;
    this.addEdit(operation, cause);
    if (!isCreation(operation)) return;
    this.causes.set(entityId, cause);
    if (entity === 'rackRow') this.causes.set(rowKeyOf(entityId), cause);
  }

  /** For an operation whose record is known to exist, so that its children need not wait. */
  addEdit(operation: Operation, cause: Operation = operation): void {
    for (const key of fieldKeys(operation)) this.causes.set(key, cause);
  }

  holds(operation: Operation): boolean {
    return this.causeOf(operation) !== undefined;
  }

  /** The rejected operation that this one waits for. */
  causeOf(operation: Operation): Operation | undefined {
    if (this.causes.size === 0) return undefined;
    return [...parentKeys(operation), ...fieldKeys(operation)]
      .map((key) => this.causes.get(key))
      .find(Boolean);
  }
}
