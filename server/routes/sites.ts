import { Router } from 'express';

import { inspectionHistoryQuerySchema } from '@shared/schema/inspectionHistory';
import { siteSchema } from '@shared/schema/layout';

import type { ServerContext } from '../context';
import { callerOf, requireActiveSubscription } from '../lib/authenticate';
import { parseInput } from '../lib/parseInput';
import { readInspectionHistory } from '../services/inspectionHistory';
import { listSites, requireSiteAccess } from '../services/sites';
import { Downloads } from '../services/sync/downloads';

const sitePathSchema = siteSchema.pick({ id: true });

export function siteRoutes({ db }: ServerContext): Router {
  const downloads = new Downloads(db);
  return Router()
    .use('/sites', requireActiveSubscription)
    .get('/sites', async (_request, response) => {
      response.json({ sites: await listSites(db, callerOf(response).user) });
    })
    .get('/sites/:id/inspections', async (request, response) => {
      const { id } = parseInput(sitePathSchema, request.params);
      const { before } = parseInput(inspectionHistoryQuerySchema, request.query);
      await requireSiteAccess(db, callerOf(response).user, id);
      response.json(await readInspectionHistory(db, id, before));
    })
    .get('/sites/:id/bundle', async (request, response) => {
      const { id } = parseInput(sitePathSchema, request.params);
      const parts = await downloads.jsonFor(callerOf(response).user, id);
      response.type('json');
      for (const part of parts) response.write(part);
      response.end();
    });
}
