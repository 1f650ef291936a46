import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ofSite } from './layout';
import { versioned } from './siteColumns';

export const operationResult = pgEnum('operation_result', ['applied', 'conflict']);

/** Every operation that took effect, so that one sent again takes none. */
export const operations = pgTable('operations', {
  id: uuid().primaryKey(),
  userId: uuid().notNull(),
  result: operationResult().notNull(),
});

export const conflicts = pgTable(
  'conflicts',
  {
    ...ofSite,
    ...versioned,
    entity: text().notNull(),
    entityId: uuid().notNull(),
    field: text().notNull(),
    kept: jsonb().notNull(),
    lost: jsonb().notNull(),
    restoredFor: uuid(),
    clearedBy: uuid().array().notNull(),
  },
  (table) => [index().on(table.siteId, table.changeNumber)],
);
