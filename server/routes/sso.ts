import { Router } from 'express';

import { ssoFinishSchema, ssoStartSchema } from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import { ApiError } from '../lib/errors';
import {
  createIdentityProvider,
  SSO_CALLBACK_PATH,
  type IdentityProvider,
} from '../lib/identityProvider';
import { parseInput } from '../lib/parseInput';
import { continueSso, finishSso, startSso } from '../services/sso';

export function ssoRoutes(context: ServerContext): Router {
  const { settings } = context;
  const provider = settings.OIDC_ISSUER === undefined ? null : createIdentityProvider(settings);

  function requireProvider(): IdentityProvider {
    if (!provider) throw new ApiError('not_found', 'Single sign-on is not set up on this server');
    return provider;
  }

  return Router()
    .get('/auth/sso/start', async (request, response) => {
      const next = await startSso(
        context,
        requireProvider(),
        parseInput(ssoStartSchema, request.query),
      );
      response.redirect(next.href);
    })
    .get(SSO_CALLBACK_PATH, async (request, response) => {
      const { search } = new URL(request.url, settings.PUBLIC_URL);
      const next = await continueSso(context, requireProvider(), search);
      response.redirect(next.href);
    })
    .post('/auth/sso/finish', async (request, response) => {
      const { code, codeVerifier } = parseInput(ssoFinishSchema, request.body);
      response.json(await finishSso(context, code, codeVerifier));
    });
}
