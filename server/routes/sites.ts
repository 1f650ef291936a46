import { Router } from 'express';

import { siteSchema } from '@shared/schema/layout';

import type { ServerContext } from '../context';
import { callerOf, requireActiveSubscription } from '../lib/authenticate';
import { parseInput } from '../lib/parseInput';
import { listSites } from '../services/sites';
import { readBundle } from '../services/sync/bundle';

const sitePathSchema = siteSchema.pick({ id: true });

export function siteRoutes({ db }: ServerContext): Router {
  return Router()
    .use('/sites', requireActiveSubscription)
    .get('/sites', async (_request, response) => {
      response.json({ sites: await listSites(db, callerOf(response).user) });
    })
    .get('/sites/:id/bundle', async (request, response) => {
      const { id } = parseInput(sitePathSchema, request.params);
      response.json(await readBundle(db, callerOf(response).user, id));
    });
}
