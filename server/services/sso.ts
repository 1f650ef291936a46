/**
 * Two exchanges with PKCE, one inside the other: the app's with this server, and this server's
 * with the provider. Only single-use codes travel in addresses.
 */
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { eq, lte } from 'drizzle-orm';
import { calculatePKCECodeChallenge, randomNonce } from 'openid-client';

import { emailSchema, type SignInReply, type SsoStart } from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import { ssoCodes, users } from '../db/schema/accounts';
import { ApiError } from '../lib/errors';
import type { Identity, IdentityProvider, SsoChecks } from '../lib/identityProvider';
import { keyedHash, readToken, signToken } from '../lib/tokens';
import { webOrigins } from '../settings';
import { startSession } from './sessions';
import { findEnabledUser } from './users';

const NATIVE_RETURN_ADDRESS = 'rackwalk://sso';
const WEB_RETURN_PATH = '/app/sso';
const MINUTES_AT_PROVIDER = 30;
const CODE_MINUTES = 2;

/** Returns where to send the browser: to the provider, or back to the app with an error. */
export async function startSso(
  context: ServerContext,
  provider: IdentityProvider,
  request: SsoStart,
): Promise<URL> {
  const webAddresses = webOrigins(context.settings).map((origin) => origin + WEB_RETURN_PATH);
  if (![NATIVE_RETURN_ADDRESS, ...webAddresses].includes(request.redirect_uri)) {
    throw new ApiError('invalid_request', "redirect_uri: Not one of this app's return addresses");
  }
  const returnTo = `${request.redirect_uri}?${new URLSearchParams({ state: request.state })}`;
  const nonce = randomNonce();
  const state = await signToken(context, 'sso', {
    returnTo,
    challenge: request.code_challenge,
    nonce,
    exp: getUnixTime(addMinutes(context.now(), MINUTES_AT_PROVIDER)),
  });
  return provider
    .signInUrl(checksFor(context, state, nonce))
    .catch((error: unknown) => returnWithError(context, returnTo, error));
}

/** Takes the provider's answer, and returns the app's address with a `code` or an `error`. */
export async function continueSso(
  context: ServerContext,
  provider: IdentityProvider,
  callbackQuery: string,
): Promise<URL> {
  const state = new URLSearchParams(callbackQuery).get('state') ?? '';
  const started = await readToken(context, 'sso', state);
  if (!started) throw startAgain();
  try {
    const checks = checksFor(context, state, started.nonce);
    const code = randomNonce();
    await context.db.insert(ssoCodes).values({
      userId: await linkInvitedUser(context, await provider.identify(callbackQuery, checks)),
      codeHash: keyedHash(context, code),
      codeChallenge: started.challenge,
      expiresAt: addMinutes(context.now(), CODE_MINUTES),
    });
    return new URL(`${started.returnTo}&code=${code}`);
  } catch (error) {
    return returnWithError(context, started.returnTo, error);
  }
}

export async function finishSso(
  context: ServerContext,
  code: string,
  codeVerifier: string,
): Promise<SignInReply> {
  const [issued] = await context.db
    .delete(ssoCodes)
    .where(eq(ssoCodes.codeHash, keyedHash(context, code)))
    .returning();
  const challenge = await calculatePKCECodeChallenge(codeVerifier);
  if (issued?.codeChallenge !== challenge || issued.expiresAt <= context.now()) throw startAgain();
  return startSession(context, issued.userId);
}

export async function deleteExpiredSsoCodes({ db, now }: ServerContext): Promise<void> {
  await db.delete(ssoCodes).where(lte(ssoCodes.expiresAt, now()));
}

/** The verifier is derived, so whichever server gets the callback knows it. */
function checksFor(context: ServerContext, state: string, nonce: string): SsoChecks {
  return { state, nonce, codeVerifier: keyedHash(context, 'code verifier', nonce) };
}

/** The first sign-in links the user to one account at the provider. Returns the user's id. */
async function linkInvitedUser({ db }: ServerContext, identity: Identity): Promise<string> {
  const { issuer, subject, verifiedEmail } = identity;
  const email = emailSchema.safeParse(verifiedEmail).data;
  if (!email) throw new ApiError('sso_not_invited', 'The provider gave no verified email');

  const user = await findEnabledUser(db, email);
  if (!user) throw new ApiError('sso_not_invited', 'No enabled user has this email');
  if (user.authIssuer === issuer && user.authSubject !== subject) {
    throw new ApiError(
      'sso_not_invited',
      "The user is linked to another of the provider's accounts",
    );
  }
  await db
    .update(users)
    .set({ authIssuer: issuer, authSubject: subject })
    .where(eq(users.id, user.id));
  return user.id;
}

function returnWithError({ log }: ServerContext, returnTo: string, err: unknown): URL {
  log.warn({ err }, 'single sign-on failed');
  return new URL(`${returnTo}&error=${err instanceof ApiError ? err.code : 'sso_failed'}`);
}

function startAgain(): ApiError {
  return new ApiError('sso_failed', 'This sign-in has expired. Start again from the app.');
}
