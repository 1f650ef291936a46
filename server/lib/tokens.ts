import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { createHmac } from 'node:crypto';

import type { ServerContext } from '../context';

interface ClaimsByPurpose {
  access: { sid: string; exp: number };
  refresh: { sid: string; generation: number };
  /** The `state` sent to the SSO provider. It opens nothing and holds no secret. */
  sso: { returnTo: string; challenge: string; nonce: string; exp: number };
}
type Purpose = keyof ClaimsByPurpose;

/** Keyed, so that a copy of the database is not enough to try all six-digit codes. */
export function keyedHash({ settings }: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function signToken<Use extends Purpose>(
  { settings }: ServerContext,
  purpose: Use,
  claims: ClaimsByPurpose[Use] & JWTPayload,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(purpose)
    .sign(Buffer.from(settings.TOKEN_SECRET));
}

/** Null when the token has expired, was made for another purpose or is not ours. */
export async function readToken<Use extends Purpose>(
  { settings, now }: ServerContext,
  purpose: Use,
  token: string,
): Promise<ClaimsByPurpose[Use] | null> {
  try {
    const key = Buffer.from(settings.TOKEN_SECRET);
    const options = { algorithms: ['HS256'], audience: purpose, currentDate: now() };
    return (await jwtVerify<ClaimsByPurpose[Use]>(token, key, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
