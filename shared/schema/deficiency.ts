import { z } from 'zod';

import { count, id, synced, text, time, version } from './fields';
import { LIMITS } from './limits';

export const COMPONENT_TYPES = [
  'upright',
  'beam',
  'bracing',
  'baseplate',
  'anchor',
  'beam_connector',
  'safety_lock',
  'row_spacer',
  'column_guard',
  'other',
] as const;
export type ComponentType = (typeof COMPONENT_TYPES)[number];

/** Worst first. */
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** In rising order of precedence when two devices disagree. */
export const STATUSES = ['open', 'repair_scheduled', 'dismissed', 'repaired'] as const;
export type Status = (typeof STATUSES)[number];

const priority = z.enum(PRIORITIES);
const status = z.enum(STATUSES);
const recheck = z.enum(['still_there', 'worse']);
const review = z.enum(['confirmed', 'restored']);
export type Recheck = z.infer<typeof recheck>;
export type Review = z.infer<typeof review>;

// A blank reason passes here, so that the rules can answer that a reason is required.
const reason = text({ ...LIMITS.reason, min: 0 }).nullable();

export const deficiencyFields = z.object({
  bayId: id,
  locationId: id.nullable(),
  componentType: z.enum(COMPONENT_TYPES),
  componentPosition: text(LIMITS.componentPosition),
  priority,
  description: text(LIMITS.description),
  recommendedAction: text(LIMITS.recommendedAction),
});
export type DeficiencyFields = z.infer<typeof deficiencyFields>;

/** What a user can do to a deficiency besides editing its fields. */
export const deficiencyActions = z.object({
  status,
  dismissReason: reason,
  reopenReason: reason,
  recheck,
  review,
});
export type DeficiencyActions = z.infer<typeof deficiencyActions>;

export const deficiencySchema = synced.extend({
  ...deficiencyFields.shape,
  inspectionId: id.nullable(),
  status,
  dismissReason: reason,
  needsReview: z.boolean(),
  prioritySince: time,
  createdBy: id,
  createdByName: z.string(),
  createdAt: time,
});
export type Deficiency = z.infer<typeof deficiencySchema>;

const historyValue = z.union([z.string(), z.boolean(), z.null()]);

/** One edit of a deficiency. Its id is the operation's; its version is the one that it made. */
export const historyEntrySchema = synced.extend({
  deficiencyId: id,
  userId: id,
  userName: z.string(),
  deviceId: z.string(),
  baseVersion: version,
  /** From and to, for each field that really changed. */
  changes: z.record(z.string(), z.tuple([historyValue, historyValue])),
  // What the author asked for, even where a merge decided otherwise.
  askedStatus: status.nullable(),
  askedPriority: priority.nullable(),
  action: z.union([recheck, review]).nullable(),
  reason,
  /** Whether the edit said "this is an unresolved High", or knowingly ended one. */
  alarm: z.enum(['raised', 'answered']).nullable(),
  /** On a reopening, the repair photos that cannot prove the next repair. */
  spentPhotoIds: z.array(id).nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const PHOTO_KINDS = ['finding', 'repair'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const photoFields = z.object({
  deficiencyId: id,
  kind: z.enum(PHOTO_KINDS),
  width: count(LIMITS.photoEdgePx),
  height: count(LIMITS.photoEdgePx),
  takenAt: time,
});

export const photoSchema = synced.extend({
  ...photoFields.shape,
  /** Null until the server has the bytes. */
  remoteKey: z.string().nullable(),
  createdBy: id,
  deleted: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;
