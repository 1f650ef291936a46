import { z } from 'zod';

import { conflictSchema } from './conflict';
import { deficiencySchema, historyEntrySchema, photoSchema } from './deficiency';
import { bayCheckSchema, inspectionSchema } from './inspection';
import { baySchema, palletLocationSchema, rackRowSchema, siteSchema } from './layout';

export const changeSchema = z.discriminatedUnion('entity', [
  z.object({ entity: z.literal('site'), record: siteSchema }),
  z.object({ entity: z.literal('rackRow'), record: rackRowSchema }),
  z.object({ entity: z.literal('bay'), record: baySchema }),
  z.object({ entity: z.literal('palletLocation'), record: palletLocationSchema }),
  z.object({ entity: z.literal('inspection'), record: inspectionSchema }),
  z.object({ entity: z.literal('bayCheck'), record: bayCheckSchema }),
  z.object({ entity: z.literal('deficiency'), record: deficiencySchema }),
  z.object({ entity: z.literal('photo'), record: photoSchema }),
  z.object({ entity: z.literal('history'), record: historyEntrySchema }),
  z.object({ entity: z.literal('conflict'), record: conflictSchema }),
]);

/** The new state of one record. */
export type Change = z.infer<typeof changeSchema>;
export type Entity = Change['entity'];
export type RecordOf<E extends Entity> = { [C in Change as C['entity']]: C['record'] }[E];
