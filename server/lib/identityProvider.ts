import * as oidc from 'openid-client';

import type { SsoSettings } from '../settings';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';
const TIMEOUT_SECONDS = 10;

/** What ties the provider's answer to the request that we made. */
export interface SsoChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider vouches for it. */
  verifiedEmail: string | null;
}

export interface IdentityProvider {
  signInUrl(checks: SsoChecks): Promise<URL>;
  identify(callbackQuery: string, checks: SsoChecks): Promise<Identity>;
}

export function createIdentityProvider(settings: SsoSettings): IdentityProvider {
  const issuer = new URL(settings.OIDC_ISSUER);
  const callbackUrl = settings.PUBLIC_URL + SSO_CALLBACK_PATH;

  // Looked up on first use, so that the server starts while the provider is down.
  let discovered: oidc.Configuration | undefined;
  async function discover(): Promise<oidc.Configuration> {
    const { OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = settings;
    discovered ??= await oidc.discovery(issuer, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, undefined, {
      timeout: TIMEOUT_SECONDS,
      // The settings allow plain HTTP only on loopback.
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    });
    return discovered;
  }

  return {
    async signInUrl({ state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await discover(), {
        redirect_uri: callbackUrl,
        scope: 'openid email',
        // Tablets are shared: the last person's session at the provider must not sign in the next.
        prompt: 'login',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
    },

    async identify(callbackQuery, { state, nonce, codeVerifier }) {
      const config = await discover();
      const tokens = await oidc.authorizationCodeGrant(
        config,
        new URL(callbackUrl + callbackQuery),
        {
          expectedState: state,
          expectedNonce: nonce,
          pkceCodeVerifier: codeVerifier,
        },
      );
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token');
      // The standard puts the email in UserInfo; many providers copy it into the ID token.
      const { email, email_verified } =
        'email_verified' in claims
          ? claims
          : await oidc.fetchUserInfo(config, tokens.access_token, claims.sub);
      const verifiedEmail = email_verified === true && typeof email === 'string' ? email : null;
      return { issuer: claims.iss, subject: claims.sub, verifiedEmail };
    },
  };
}
