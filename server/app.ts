import compression from 'compression';
import cors from 'cors';
import express, { json, type Express, type RequestHandler } from 'express';

import type { ServerContext } from './context';
import { answerErrors } from './lib/answerErrors';
import { authenticate, callerOf } from './lib/authenticate';
import { ApiError } from './lib/errors';
import { limitRate } from './lib/limitRate';
import { logRequests } from './lib/log';
import { securityHeaders } from './lib/securityHeaders';
import { apiRoutes, PUBLIC_PATHS, SIGNED_IN_PATHS } from './routes';
import { webAppRoutes } from './routes/webApp';

// Both count bytes after decompression.
const PUBLIC_BODY_LIMIT = '16kb';
const SIGNED_IN_BODY_LIMIT = '10mb';

const neverCache: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const refuseUnknownPath: RequestHandler = () => {
  throw new ApiError('not_found', 'There is nothing at this address');
};

export function createApp(context: ServerContext): Express {
  const { settings, log } = context;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.use(logRequests(log), securityHeaders, compression());
  app.use(
    [...PUBLIC_PATHS, ...SIGNED_IN_PATHS],
    cors({ origin: settings.EXTRA_WEB_ORIGINS, exposedHeaders: 'Retry-After', maxAge: 7200 }),
    neverCache,
  );
  app.use(
    PUBLIC_PATHS,
    limitRate(settings.RATE_LIMIT_PER_ADDRESS, (request) => String(request.ip)),
    json({ limit: PUBLIC_BODY_LIMIT }),
  );
  app.use(
    SIGNED_IN_PATHS,
    authenticate(context),
    limitRate(settings.RATE_LIMIT_PER_USER, (_request, response) => callerOf(response).user.id),
    json({ limit: SIGNED_IN_BODY_LIMIT }),
  );
  app.use(apiRoutes(context), webAppRoutes(settings.WEB_DIR), refuseUnknownPath, answerErrors);
  return app;
}
