import type { Router } from 'express';

import type { ServerContext } from '../context';
import { authRoutes } from './auth';
import { healthRoutes } from './health';
import { photoRoutes } from './photos';
import { siteRoutes } from './sites';
import { ssoRoutes } from './sso';
import { syncRoutes } from './sync';
import { userRoutes } from './users';

export const PUBLIC_PATHS = ['/auth', '/health'];
export const SIGNED_IN_PATHS = ['/me', '/users', '/sites', '/sync', '/photos'];

export function apiRoutes(context: ServerContext): Router[] {
  return [
    healthRoutes(context),
    authRoutes(context),
    ssoRoutes(context),
    userRoutes(context),
    siteRoutes(context),
    syncRoutes(context),
    photoRoutes(context),
  ];
}
