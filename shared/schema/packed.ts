import { z } from 'zod';

import { conflictSchema } from './conflict';
import { inspectionSchema } from './inspection';
import { rackRowSchema, siteSchema } from './layout';

/**
 * One field of some records: a cell for each, or one cell for all, or the distinct cells with each
 * record's pick among them, or the name of an earlier field with the same cells.
 */
export type Column = unknown[] | { cells: unknown[]; picks: number[] } | string;

/** Records of one kind, turned into a column per field. */
export interface PackedTable {
  count: number;
  columns: Record<string, Column>;
}

// A large site has a million cells, so only the shape around them is checked.
const table = z.object({
  count: z.int().min(0),
  columns: z
    .custom<PackedTable['columns']>((value) => typeof value === 'object' && value !== null)
    .meta({ type: 'object' }),
});

/** The edited locations of a row, sorted by slot: the last four hex digits of their ids. */
export type LocationTable = {
  slots: number[];
  ratings: (number | null)[];
  loads: (number | null)[];
  versions: number[];
};

/** One inspection's checks of a row, at bay index - 1. A rank of 0 is unchecked. */
export type CheckTable = { ranks: number[]; versions: number[] };

export const packedRowSchema = z.object({
  bays: table,
  /** Each slot is given as its distance from the one before. */
  locations: table,
  checks: z.record(z.string(), table),
  deficiencies: table,
  /** In these two, `deficiencyId` is an index into `deficiencies`. */
  photos: table,
  history: table,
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
