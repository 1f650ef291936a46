import { bigint, integer, json, timestamp } from 'drizzle-orm/pg-core';

import type { FieldStamps } from '@shared/rules/apply/stamps';

export const TIME = { withTimezone: true, precision: 3 } as const;

export const versioned = {
  version: integer().notNull(),
  updatedAt: timestamp(TIME).notNull(),
  /** Where the record's latest change stands among all the changes of its site. */
  changeNumber: bigint({ mode: 'number' }).notNull(),
};

/** For records that are merged field by field. Never queried, so json avoids jsonb's encoding. */
export const stamped = { stamps: json().$type<FieldStamps>() };
