import {
  boolean,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { COMPONENT_TYPES, PHOTO_KINDS, PRIORITIES, STATUSES } from '@shared/schema/deficiency';

import { stamped, TIME, versioned } from './siteColumns';

export const componentType = pgEnum('component_type', COMPONENT_TYPES);
export const priority = pgEnum('priority', PRIORITIES);
export const deficiencyStatus = pgEnum('deficiency_status', STATUSES);
export const photoKind = pgEnum('photo_kind', PHOTO_KINDS);

export const deficiencies = pgTable(
  'deficiencies',
  {
    id: uuid().primaryKey(),
    // A foreign key would repeat per row what a push proves once, by locking the site.
    siteId: uuid().notNull(),
    ...versioned,
    bayId: uuid().notNull(),
    locationId: uuid(),
    inspectionId: uuid(),
    componentType: componentType().notNull(),
    componentPosition: text().notNull(),
    priority: priority().notNull(),
    prioritySince: timestamp(TIME).notNull(),
    description: text().notNull(),
    recommendedAction: text().notNull(),
    status: deficiencyStatus().notNull(),
    dismissReason: text(),
    needsReview: boolean().notNull(),
    createdBy: uuid().notNull(),
    createdByName: text().notNull(),
    createdAt: timestamp(TIME).notNull(),
    ...stamped,
  },
  (table) => [index().on(table.bayId), index().on(table.siteId, table.changeNumber)],
);

const ofDeficiency = {
  id: uuid().primaryKey(),
  siteId: uuid().notNull(),
  deficiencyId: uuid()
    .notNull()
    .references(() => deficiencies.id),
};

export const photos = pgTable(
  'photos',
  {
    ...ofDeficiency,
    ...versioned,
    kind: photoKind().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: timestamp(TIME).notNull(),
    remoteKey: text(),
    createdBy: uuid().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [index().on(table.deficiencyId), index().on(table.siteId, table.changeNumber)],
);

export const historyEntries = pgTable(
  'history_entries',
  {
    ...ofDeficiency,
    ...versioned,
    userId: uuid().notNull(),
    userName: text().notNull(),
    deviceId: text().notNull(),
    baseVersion: integer().notNull(),
    /** Not jsonb, which would reorder the fields. */
    changes: json().notNull(),
    askedStatus: deficiencyStatus(),
    askedPriority: priority(),
    action: text(),
    reason: text(),
    alarm: text(),
    spentPhotoIds: uuid().array(),
  },
  (table) => [index().on(table.deficiencyId), index().on(table.siteId, table.changeNumber)],
);
