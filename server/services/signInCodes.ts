import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';

import type { SignInReply } from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import { inTransaction } from '../db/connection';
import { signInCodes } from '../db/schema/accounts';
import { ApiError, RateLimitError } from '../lib/errors';
import { keyedHash } from '../lib/tokens';
import { signInCodeMail } from './mails';
import { startSession } from './sessions';
import { findEnabledUser } from './users';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const DAY_MINUTES = 24 * 60;

/** Unused codes per address. Signing in clears the count. */
const REQUEST_LIMITS = [
  { codes: 20, minutes: DAY_MINUTES },
  { codes: 5, minutes: CODE_MINUTES },
];

export async function mailSignInCode(context: ServerContext, email: string): Promise<void> {
  const { db, mailer } = context;
  const user = await findEnabledUser(db, email);
  const thisRequest = eq(signInCodes.id, await countRequest(context, email));
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    // An unknown address waits for the mail server too, and fails when it is down.
    await (user ? mailer.send(signInCodeMail(email, code, CODE_MINUTES)) : mailer.check());
  } catch (error) {
    await db.delete(signInCodes).where(thisRequest);
    throw error;
  }
  // Only now can it be guessed, so the uncounted requests of a mail outage give no free tries.
  await db
    .update(signInCodes)
    .set({ codeHash: keyedHash(context, email, code) })
    .where(thisRequest);
}

/** Any live code of the address counts, since a slow mail may arrive after a second request. */
export async function signInWithCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<SignInReply> {
  const { db, now } = context;
  const ofAddress = eq(signInCodes.email, email);
  const isFresh = gt(signInCodes.createdAt, subMinutes(now(), CODE_MINUTES));
  const live = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofAddress, isFresh, lt(signInCodes.tries, MAX_TRIES)))
    .returning();
  if (live.length === 0) throw codeExpired();

  const typedHash = keyedHash(context, email, code);
  const match = live.find(({ codeHash }) => codeHash === typedHash);
  const user = match && (await findEnabledUser(db, email));
  if (!user) throw new ApiError('code_wrong', 'That code is not right. Check it and try again.');

  // Of two requests with the right code, only one deletes it.
  const spent = await db.delete(signInCodes).where(ofAddress).returning();
  if (!spent.some(({ id }) => id === match.id)) throw codeExpired();
  return startSession(context, user.id);
}

/** Codes outlive their use by a day, because the request limits count them. */
export async function deleteOldSignInCodes({ db, now }: ServerContext): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.createdAt, subMinutes(now(), DAY_MINUTES)));
}

/** Returns the id of the new request, or refuses it when the address has had too many. */
function countRequest({ db, now }: ServerContext, email: string): Promise<string> {
  return inTransaction(db, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
    const newestFirst = await transaction
      .select({ createdAt: signInCodes.createdAt })
      .from(signInCodes)
      .where(eq(signInCodes.email, email))
      .orderBy(desc(signInCodes.createdAt));

    for (const { codes, minutes } of REQUEST_LIMITS) {
      const oldestCounted = newestFirst[codes - 1]?.createdAt.getTime() ?? -Infinity;
      const waitMs = oldestCounted - subMinutes(now(), minutes).getTime();
      if (waitMs > 0) throw new RateLimitError('Too many codes were requested', waitMs);
    }
    const id = randomUUID();
    await transaction.insert(signInCodes).values({ id, email, createdAt: now() });
    return id;
  });
}

function codeExpired(): ApiError {
  return new ApiError(
    'code_expired',
    'That code has expired, was used or was tried too often. Ask for a new one.',
  );
}
