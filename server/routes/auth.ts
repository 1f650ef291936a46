import { Router } from 'express';

import {
  codeRequestSchema,
  codeVerifySchema,
  logoutRequestSchema,
  refreshRequestSchema,
} from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import { bearerToken } from '../lib/authenticate';
import { parseInput } from '../lib/parseInput';
import { endSession, refreshSession } from '../services/sessions';
import { mailSignInCode, signInWithCode } from '../services/signInCodes';

export function authRoutes(context: ServerContext): Router {
  return Router()
    .get('/auth/methods', (_request, response) => {
      response.json({ sso: context.settings.OIDC_ISSUER !== undefined });
    })
    .post('/auth/code/request', async (request, response) => {
      const { email } = parseInput(codeRequestSchema, request.body);
      await mailSignInCode(context, email);
      response.status(202).json({});
    })
    .post('/auth/code/verify', async (request, response) => {
      const { email, code } = parseInput(codeVerifySchema, request.body);
      response.json(await signInWithCode(context, email, code));
    })
    .post('/auth/refresh', async (request, response) => {
      const { refreshToken } = parseInput(refreshRequestSchema, request.body);
      response.json(await refreshSession(context, refreshToken));
    })
    .post('/auth/logout', async (request, response) => {
      const { refreshToken } = parseInput(logoutRequestSchema, request.body ?? {});
      const accessToken = bearerToken(request);
      if (refreshToken) await endSession(context, 'refresh', refreshToken);
      if (accessToken) await endSession(context, 'access', accessToken);
      response.json({});
    });
}
