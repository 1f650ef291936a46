import { z } from 'zod';

import { id } from './fields';
import { CHECK_RESULTS, inspectionSchema } from './inspection';

export const INSPECTION_HISTORY_PAGE_SIZE = 10;

export const inspectionHistoryQuerySchema = z.object({
  before: id.optional().describe('The id of the last inspection of the previous page'),
});

const checkTableSchema = z.object({
  ranks: z
    .array(z.int().min(0).max(CHECK_RESULTS.length))
    .describe('By bay, from the first: 0 unchecked, 1 skipped, 2 OK, 3 deficient'),
  versions: z.array(z.int()),
});

const pastInspectionSchema = z.object({
  inspection: inspectionSchema,
  checksByRowKey: z.record(z.string(), checkTableSchema),
});
export type PastInspection = z.infer<typeof pastInspectionSchema>;

export const inspectionHistorySchema = z.object({
  /** Latest first. */
  items: z.array(pastInspectionSchema),
  hasMore: z.boolean(),
});
export type InspectionHistory = z.infer<typeof inspectionHistorySchema>;
