import { z } from 'zod';

import { id, synced, time } from './fields';

const side = z.object({
  value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
  userId: id,
  userName: z.string(),
  at: time,
  operationId: id,
});
export type ConflictSide = z.infer<typeof side>;
export type FieldValue = ConflictSide['value'];

/** Two people set one field differently. Both see this until each has cleared it. */
export const conflictSchema = synced.extend({
  entity: z.enum(['site', 'rackRow', 'bay', 'palletLocation', 'deficiency']),
  entityId: id,
  field: z.string(),
  kept: side,
  lost: side,
  /** The unresolved deficiency that brought back what `lost` had removed. */
  restoredFor: id.nullable(),
  clearedBy: z.array(id),
});
export type Conflict = z.infer<typeof conflictSchema>;
