import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { ROLES, SUBSCRIPTIONS } from '@shared/schema/accounts';

export const role = pgEnum('role', ROLES);
export const subscriptionStatus = pgEnum('subscription_status', SUBSCRIPTIONS);

const randomId = () => uuid().primaryKey().defaultRandom();
const moment = () => timestamp({ withTimezone: true }).notNull();

export const organizations = pgTable('organizations', {
  id: randomId(),
  name: text().notNull(),
  subscriptionStatus: subscriptionStatus().notNull(),
  updatedAt: moment().defaultNow(),
});

export const users = pgTable(
  'users',
  {
    id: randomId(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    email: text().notNull().unique(),
    name: text().notNull(),
    role: role().notNull(),
    siteIds: uuid().array().notNull().default([]),
    disabled: boolean().notNull().default(false),
    /** Who the user is to the SSO provider, from their first sign-in there. */
    authIssuer: text(),
    authSubject: text(),
  },
  (table) => [index().on(table.orgId)],
);

/** One signed-in device. Its tokens are signed, so none is stored. */
export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The newest refresh token that was used. Older ones are refused. */
    generation: integer().notNull().default(0),
    expiresAt: moment(),
  },
  (table) => [index().on(table.userId)],
);

/** Kept by address, whether or not a user has it, so that every address gets the same replies. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: randomId(),
    email: text().notNull(),
    /** Null until the mail has left. */
    codeHash: text(),
    tries: integer().notNull().default(0),
    createdAt: moment(),
  },
  (table) => [index().on(table.email)],
);

/** The single-use codes that carry a finished SSO sign-in from the browser to the app. */
export const ssoCodes = pgTable('sso_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  codeChallenge: text().notNull(),
  expiresAt: moment(),
});
