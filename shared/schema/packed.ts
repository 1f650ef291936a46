import { z } from 'zod';

import { conflictSchema } from './conflict';
import { inspectionSchema } from './inspection';
import { rackRowSchema, siteSchema } from './layout';

// A large site has a million cells, so only the shape around them is checked.
function column<Cell>(): z.ZodType<Cell[]> {
  return z.custom<Cell[]>(Array.isArray).meta({ type: 'array' });
}

/** Records of one kind, turned into one array per field. */
const columns = z.record(z.string(), column<unknown>());
export type Columns = z.infer<typeof columns>;

/** The edited locations of a row, sorted by slot: the last four hex digits of their ids. */
const locationTable = z.object({
  slots: column<number>(),
  ratings: column<number | null>(),
  loads: column<number | null>(),
  versions: column<number>(),
});
export type LocationTable = z.infer<typeof locationTable>;

/** One inspection's checks of a row, at bay index - 1. A rank of 0 is unchecked. */
const checkTable = z.object({ ranks: column<number>(), versions: column<number>() });
export type CheckTable = z.infer<typeof checkTable>;

export const packedRowSchema = z.object({
  bays: columns,
  locations: locationTable,
  checks: z.record(z.string(), checkTable),
  deficiencies: columns,
  photos: columns,
  history: columns,
});
export type PackedRow = z.infer<typeof packedRowSchema>;

export const packedHeadSchema = z.object({
  site: siteSchema,
  rows: z.array(rackRowSchema),
  inspections: z.array(inspectionSchema),
  conflicts: z.array(conflictSchema),
});
export type PackedHead = z.infer<typeof packedHeadSchema>;

export const packedSiteSchema = packedHeadSchema.extend({
  /** By row key. */
  contents: z.record(z.string(), packedRowSchema),
});
export type PackedSite = z.infer<typeof packedSiteSchema>;
