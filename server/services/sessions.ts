import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, eq, gt, lte, not, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { memoByIdentity } from '@shared/rules/memo';
import type { Organization, SignInReply, User } from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { organizations, sessions, users } from '../db/schema/accounts';
import { ApiError } from '../lib/errors';
import { readToken, signToken } from '../lib/tokens';
import { userColumns } from './users';

const ACCESS_TOKEN_MINUTES = 15;
const IDLE_SESSION_DAYS = 90;

export interface Caller {
  user: User;
  organization: Organization;
}

const signInEnded = (): ApiError =>
  new ApiError('unauthorized', 'Your sign-in has ended. Sign in again.');

export async function startSession(context: ServerContext, userId: string): Promise<SignInReply> {
  const id = randomUUID();
  const expiresAt = addDays(context.now(), IDLE_SESSION_DAYS);
  await context.db.insert(sessions).values({ id, userId, expiresAt });
  return issueTokens(context, id, 0);
}

/** A token works until its successor is used, so a reply lost on the way signs nobody out. */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SignInReply> {
  const claims = await readToken(context, 'refresh', refreshToken);
  if (!claims) throw signInEnded();

  const { sid, generation } = claims;
  const now = context.now();
  const { rowCount } = await context.db
    .update(sessions)
    .set({ generation, expiresAt: addDays(now, IDLE_SESSION_DAYS) })
    .where(
      and(eq(sessions.id, sid), lte(sessions.generation, generation), gt(sessions.expiresAt, now)),
    );
  if (!rowCount) throw signInEnded();
  return issueTokens(context, sid, generation + 1);
}

export async function endSession(
  context: ServerContext,
  tokenKind: 'access' | 'refresh',
  token: string,
): Promise<void> {
  const claims = await readToken(context, tokenKind, token);
  if (claims) await context.db.delete(sessions).where(eq(sessions.id, claims.sid));
}

export async function findCaller(context: ServerContext, accessToken: string): Promise<Caller> {
  const claims = await readToken(context, 'access', accessToken);
  if (!claims) throw signInEnded();
  return loadCaller(context, claims.sid);
}

export async function deleteExpiredSessions({ db, now }: ServerContext): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
}

// Prepared, because it runs on every request and planning it costs more than running it.
const callerQuery = memoByIdentity((db: Database) =>
  db
    .select({ user: userColumns, organization: organizations })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), not(users.disabled)))
    .prepare('caller'),
);

async function loadCaller({ db }: ServerContext, sessionId: string): Promise<Caller> {
  const [found] = await callerQuery(db).execute({ sessionId });
  if (!found) throw signInEnded();

  const updatedAt = found.organization.updatedAt.toISOString();
  return { user: found.user, organization: { ...found.organization, updatedAt } };
}

async function issueTokens(
  context: ServerContext,
  sid: string,
  generation: number,
): Promise<SignInReply> {
  const { user, organization } = await loadCaller(context, sid);
  const exp = getUnixTime(addMinutes(context.now(), ACCESS_TOKEN_MINUTES));
  return {
    accessToken: await signToken(context, 'access', { sid, exp, jti: randomUUID() }),
    refreshToken: await signToken(context, 'refresh', { sid, generation }),
    user,
    subscriptionStatus: organization.subscriptionStatus,
  };
}
