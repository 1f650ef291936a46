import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { CHECK_RESULTS, inspectionFields } from '@shared/schema/inspection';

import { ofSite } from './layout';
import { TIME, versioned } from './siteColumns';

export const inspectionState = pgEnum('inspection_state', inspectionFields.shape.state.enum);
export const checkResult = pgEnum('check_result', CHECK_RESULTS);

export const inspections = pgTable(
  'inspections',
  {
    ...ofSite,
    ...versioned,
    inspectorId: uuid().notNull(),
    inspectorName: text().notNull(),
    startedAt: timestamp(TIME).notNull(),
    completedAt: timestamp(TIME),
    state: inspectionState().notNull(),
    skippedReason: text(),
  },
  (table) => [index().on(table.siteId, table.changeNumber)],
);

/** One per inspection and bay, under the id that it was first given. */
export const bayChecks = pgTable(
  'bay_checks',
  {
    id: uuid().notNull(),
    siteId: uuid().notNull(),
    ...versioned,
    inspectionId: uuid()
      .notNull()
      .references(() => inspections.id),
    bayId: uuid().notNull(),
    result: checkResult().notNull(),
    checkedAt: timestamp(TIME).notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.inspectionId, table.bayId] }),
    index().on(table.id),
    index().on(table.siteId, table.changeNumber),
  ],
);
