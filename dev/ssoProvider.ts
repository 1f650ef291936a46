import escapeHtml from 'escape-html';
import express, { urlencoded } from 'express';
import { exportJWK, generateKeyPair } from 'jose';
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { Provider } from 'oidc-provider';

import { SSO_CALLBACK_PATH } from '../server/lib/identityProvider';
import { listen, stopListening } from '../server/lib/listen';
import { page } from './page';

const CLIENT_ID = 'rackwalk';
const HOUR = 3600;

export interface SsoAccount {
  /** Also the account's subject. */
  name: string;
  email: string;
  about: string;
  isEmailVerified?: boolean;
}

export interface SsoProvider {
  /** The server's settings for this provider. */
  settings: Record<'OIDC_ISSUER' | 'OIDC_CLIENT_ID' | 'OIDC_CLIENT_SECRET', string>;
  stop(): Promise<void>;
}

/** A real OpenID provider on a free loopback port, whose page signs anyone in with one tap. */
export async function startSsoProvider(
  serverUrl: string,
  accounts: SsoAccount[],
): Promise<SsoProvider> {
  const app = express();
  const http = createServer(app);
  const settings = {
    OIDC_ISSUER: `http://127.0.0.1:${await listen(http)}`,
    OIDC_CLIENT_ID: CLIENT_ID,
    OIDC_CLIENT_SECRET: randomUUID(),
  };
  const provider = await createProvider(settings, serverUrl, accounts);

  app.get('/interaction/:id', (_request, response) => {
    response.send(accountsPage(accounts));
  });
  app.post('/interaction/:id', urlencoded(), async (request, response) => {
    const accountId = String(request.body.account);
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());
  return { settings, stop: () => stopListening(http, 0) };
}

async function createProvider(
  settings: SsoProvider['settings'],
  serverUrl: string,
  accounts: SsoAccount[],
): Promise<Provider> {
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  return new Provider(settings.OIDC_ISSUER, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: settings.OIDC_CLIENT_SECRET,
        redirect_uris: [serverUrl + SSO_CALLBACK_PATH],
      },
    ],
    jwks: { keys: [await exportJWK(privateKey)] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    ttl: { AccessToken: HOUR, Grant: HOUR, IdToken: HOUR, Interaction: HOUR, Session: HOUR },
    // The library's own pages load a font from another host.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    renderError(context, { error, error_description }) {
      context.type = 'html';
      context.body = page('Sign-in failed', `<p>${escapeHtml(error_description ?? error)}</p>`);
    },
    findAccount(_context, sub) {
      const account = accounts.find(({ name }) => name === sub);
      if (!account) return undefined;
      const { email, isEmailVerified = true } = account;
      return { accountId: sub, claims: () => ({ sub, email, email_verified: isEmailVerified }) };
    },
  });
}

function accountsPage(accounts: SsoAccount[]): string {
  const buttons = accounts.map(
    ({ name, email, about }) => `
      <button class="card" name="account" value="${escapeHtml(name)}">
        <strong>${escapeHtml(name)}</strong>${escapeHtml(about)}<small>${escapeHtml(email)}</small>
      </button>`,
  );
  return page(
    'Choose a test login',
    `<p>This page stands in for your company's sign-in.</p>
     <form method="post">${buttons.join('')}</form>`,
  );
}
