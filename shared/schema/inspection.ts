import { z } from 'zod';

import { id, synced, text, time } from './fields';
import { LIMITS } from './limits';

export const inspectionFields = z.object({
  startedAt: time,
  completedAt: time.nullable(),
  state: z.enum(['draft', 'completed']),
  skippedReason: text({ ...LIMITS.reason, min: 0 }).nullable(),
});

export const inspectionSchema = synced.extend({
  ...inspectionFields.shape,
  inspectorId: id,
  inspectorName: z.string(),
});
export type Inspection = z.infer<typeof inspectionSchema>;

/** In rising order of precedence. */
export const CHECK_RESULTS = ['skipped', 'ok', 'deficient'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const bayCheckFields = z.object({
  inspectionId: id,
  bayId: id,
  result: z.enum(CHECK_RESULTS),
  checkedAt: time,
});

export const bayCheckSchema = synced.extend({ ...bayCheckFields.shape, deleted: z.boolean() });
export type BayCheck = z.infer<typeof bayCheckSchema>;
