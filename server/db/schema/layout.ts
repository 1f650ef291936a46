import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { organizations } from './accounts';
import { stamped, TIME, versioned } from './siteColumns';

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    ...versioned,
    name: text().notNull(),
    city: text().notNull(),
    widthM: doublePrecision().notNull(),
    depthM: doublePrecision().notNull(),
    mediumDueDays: smallint().notNull(),
    deleted: boolean().notNull(),
    ...stamped,
    // The rest sums up the site's records, and is written with every commit.
    changeCount: bigint({ mode: 'number' }).notNull().default(0),
    commitId: uuid().notNull().defaultRandom(),
    openHigh: integer().notNull().default(0),
    openMedium: integer().notNull().default(0),
    openLow: integer().notNull().default(0),
    lastInspectionAt: timestamp(TIME),
  },
  (table) => [index().on(table.orgId)],
);

export const ofSite = {
  id: uuid().primaryKey(),
  siteId: uuid()
    .notNull()
    .references(() => sites.id),
};

/** Cursors name these. A database that was restored from a backup lacks the latest ones. */
export const siteCommits = pgTable('site_commits', {
  ...ofSite,
  changeCount: bigint({ mode: 'number' }).notNull(),
});

export const rackRows = pgTable(
  'rack_rows',
  {
    ...ofSite,
    ...versioned,
    /** How the ids of its bays and locations begin. */
    rowKey: text().notNull().unique(),
    code: text().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    lengthM: doublePrecision().notNull(),
    depthM: doublePrecision().notNull(),
    rotationDeg: smallint().notNull(),
    bayCount: smallint().notNull(),
    levelCount: smallint().notNull(),
    positionCount: smallint().notNull(),
    ratedCapacityKg: doublePrecision(),
    peakBayCount: smallint().notNull(),
    peakLevelCount: smallint().notNull(),
    peakPositionCount: smallint().notNull(),
    deleted: boolean().notNull(),
    ...stamped,
  },
  (table) => [index().on(table.siteId, table.changeNumber)],
);

/** Only the bays that were ever edited; the others follow from their row. */
export const bays = pgTable(
  'bays',
  {
    ...ofSite,
    ...versioned,
    rowId: uuid()
      .notNull()
      .references(() => rackRows.id),
    index: smallint().notNull(),
    levelCount: smallint(),
    ratedCapacityKg: doublePrecision(),
    ...stamped,
  },
  (table) => [index().on(table.siteId, table.changeNumber)],
);

/** Only the locations that were ever edited. */
export const palletLocations = pgTable(
  'pallet_locations',
  {
    ...ofSite,
    ...versioned,
    bayId: uuid().notNull(),
    level: smallint().notNull(),
    position: smallint().notNull(),
    ratedCapacityKg: doublePrecision(),
    declaredLoadKg: doublePrecision(),
    ...stamped,
  },
  (table) => [index().on(table.siteId, table.changeNumber)],
);
