import { z } from 'zod';

import { conflictSchema } from './conflict';
import { uncheckedObject } from './fields';
import { inspectionSchema } from './inspection';
import { rackRowSchema, siteSchema } from './layout';

/**
 * One field of some records: a cell for each, or one cell for all, or the distinct values with each
 * record's index into them, or the name of an earlier field with the same cells.
 */
export type Column = unknown[] | { values: unknown[]; indexes: number[] } | string;

// A large site has a million cells, so only the shape around them is checked.
const table = z.object({ count: z.int().min(0), columns: uncheckedObject<Column>() });

/** Records of one kind, turned into a column per field. */
export type PackedTable = z.infer<typeof table>;

const denseTable = table.extend({ ids: z.string() });

/** A table whose `id` column is one string of 32 hex digits per record, and whose times are numbers. */
export type DenseTable = z.infer<typeof denseTable>;

/** The edited locations of a row, sorted by slot: the last four hex digits of their ids. */
export type LocationTable = {
  slots: number[];
  ratings: (number | null)[];
  loads: (number | null)[];
  versions: number[];
};

/** One inspection's checks of a row, at bay index - 1. A rank of 0 is unchecked. */
export type CheckTable = { ranks: number[]; versions: number[] };

export const packedHeadSchema = z.object({
  site: siteSchema,
  rows: z.array(rackRowSchema),
  inspections: z.array(inspectionSchema),
  conflicts: z.array(conflictSchema),
});
export type PackedHead = z.infer<typeof packedHeadSchema>;

export const packedSiteSchema = packedHeadSchema.extend({
  contents: z.object({
    rows: table,
    bays: table,
    checks: table,
    deficiencies: denseTable,
    photos: denseTable,
    history: denseTable,
  }),
});
export type PackedSite = z.infer<typeof packedSiteSchema>;
