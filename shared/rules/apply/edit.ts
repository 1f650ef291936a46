import type { Conflict, ConflictSide, FieldValue } from '../../schema/conflict';
import type { Synced } from '../../schema/fields';
import type { Operation } from '../../schema/operations';
import type { Change, Entity, RecordOf } from '../../schema/records';
import { can, type Ability, type Actor } from '../permissions';
import { Refusal } from '../refusals';
import type { SiteData } from '../siteData';
import { CREATED, hadSeen, isLater, stampKey, type FieldStamps, type Stamp } from './stamps';

export interface ApplyContext {
  actor: Actor;
  deviceId: string;
  /** When the operation arrived, in milliseconds since the epoch. */
  now: number;
  /** What to add to a time on the device's clock to get the true time. */
  clockOffsetMs: number;
  /** Absent on a device, whose preview of unsent work counts no versions and lists no conflicts. */
  server?: {
    /** By `stampKey`, for every record that was loaded. Updated in place. */
    stamps: Map<string, FieldStamps>;
    newId(): string;
  };
}

type Mergeable = Conflict['entity'];
type Signed = Omit<ConflictSide, 'value'>;

/** `deviceTime` is normalized, so it is formatted again only if the correction changes it. */
function correctTime(deviceTime: string, { now, clockOffsetMs }: ApplyContext): string {
  const deviceMs = Date.parse(deviceTime);
  const correctedMs = Math.max(0, Math.min(now, deviceMs + clockOffsetMs));
  return correctedMs === deviceMs ? deviceTime : new Date(correctedMs).toISOString();
}

export function sideOf(signed: Signed, value: FieldValue): ConflictSide {
  const { userId, userName, at, operationId } = signed;
  return { value, userId, userName, at, operationId };
}

/** Collects what one operation does. Nothing takes effect unless its rule runs to the end. */
export class Edit {
  readonly changes: Change[] = [];
  readonly newStamps = new Map<string, FieldStamps>();
  readonly author: Omit<Stamp, 'version'>;
  hasConflict = false;

  constructor(
    readonly data: SiteData,
    readonly operation: Operation,
    readonly context: ApplyContext,
    deviceTime: string | undefined,
  ) {
    this.author = {
      userId: context.actor.id,
      userName: context.actor.name,
      deviceId: context.deviceId,
      operationId: operation.id,
      at: deviceTime ? correctTime(deviceTime, context) : new Date(context.now).toISOString(),
    };
  }

  /** Corrected by the device's clock offset and capped at arrival. Defaults to the edit's time. */
  trueTime(deviceTime: string | null | undefined): string {
    return deviceTime ? correctTime(deviceTime, this.context) : this.author.at;
  }

  require(ability: Ability): void {
    if (!can(this.context.actor.role, ability)) throw new Refusal('forbidden');
  }

  /** Call it when the operation's record is absent. */
  requireCreation(): void {
    const { op, baseVersion } = this.operation;
    if (op === 'delete' || baseVersion > 0) throw new Refusal('not_found');
  }

  /** The common fields of a record that has not been written yet. */
  blank(id: string = this.operation.entityId): Synced {
    return { id, siteId: this.data.site.id, version: 0, updatedAt: this.author.at };
  }

  write<E extends Entity>(entity: E, record: RecordOf<E>): void {
    const version = record.version + (this.context.server ? 1 : 0);
    const updatedAt = record.updatedAt > this.author.at ? record.updatedAt : this.author.at;
    this.changes.push({ entity, record: { ...record, version, updatedAt } } as Change);
  }

  create<E extends Mergeable>(entity: E, record: RecordOf<E>): void {
    this.stamp(entity, record, CREATED);
    this.write(entity, record);
  }

  /** Sets fields whatever others did to them, as a consequence of this edit. */
  overwrite<E extends Mergeable>(
    entity: E,
    record: RecordOf<E>,
    fields: Partial<RecordOf<E>>,
  ): void {
    const names = Object.keys(fields);
    for (const field of names) this.stamp(entity, record, field);
    if (names.length > 0) this.write(entity, { ...record, ...fields });
  }

  /** Returns the record with each field that the author wins: the later of two unaware edits. */
  merge<E extends Mergeable>(
    entity: E,
    record: RecordOf<E>,
    fields: Partial<RecordOf<E>>,
  ): RecordOf<E> {
    const merged = { ...record };
    const author = { baseVersion: this.operation.baseVersion, ...this.author };
    for (const [field, value] of Object.entries(fields) as [string, FieldValue | undefined][]) {
      if (value === undefined) continue;
      const last = this.lastStamp(entity, record.id, field);
      const rival = last && !hadSeen(author, last) ? last : undefined;
      const wins = !rival || isLater(author, rival);
      const held = Reflect.get(record, field) as FieldValue;
      if (rival && value !== held) {
        const [mine, theirs] = [sideOf(author, value), sideOf(rival, held)];
        const [kept, lost] = wins ? [mine, theirs] : [theirs, mine];
        this.report({ entity, entityId: record.id, field, kept, lost, restoredFor: null });
      }
      if (!wins) continue;
      Reflect.set(merged, field, value);
      // An edit never counts as older than the one that it knowingly replaced.
      this.stamp(entity, record, field, last && last.at > author.at ? last.at : author.at);
    }
    return merged;
  }

  report(conflict: Omit<Conflict, keyof Synced | 'clearedBy'>): void {
    const { server, actor } = this.context;
    if (!server) return;
    // Only the person whose removal was undone needs to hear of it.
    const isNotice = conflict.restoredFor !== null;
    const clearedBy = isNotice && conflict.lost.userId !== actor.id ? [actor.id] : [];
    this.hasConflict ||= !isNotice;
    this.write('conflict', { ...this.blank(server.newId()), ...conflict, clearedBy });
  }

  stampsOf(entity: Mergeable, id: string): FieldStamps | undefined {
    return this.context.server?.stamps.get(stampKey(entity, id));
  }

  lastStamp(entity: Mergeable, id: string, field: string): Stamp | undefined {
    const stamps = this.stampsOf(entity, id);
    return stamps?.[field] ?? stamps?.[CREATED];
  }

  private stamp(entity: Mergeable, record: Synced, field: string, at = this.author.at): void {
    if (!this.context.server) return;
    const key = stampKey(entity, record.id);
    const { userId, userName, deviceId, operationId } = this.author;
    const stamps = this.newStamps.get(key) ?? { ...this.context.server.stamps.get(key) };
    stamps[field] = { userId, userName, deviceId, operationId, at, version: record.version + 1 };
    this.newStamps.set(key, stamps);
  }
}
