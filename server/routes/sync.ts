import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';

import { text, time } from '@shared/schema/fields';
import { MAX_OPERATIONS_PER_PUSH } from '@shared/schema/limits';

import type { ServerContext } from '../context';
import { callerOf, requireActiveSubscription } from '../lib/authenticate';
import { ApiError } from '../lib/errors';
import { parseInput } from '../lib/parseInput';
import { readPullJson } from '../services/sync/pull';
import { push } from '../services/sync/push';

const batchSchema = z.array(z.unknown(), 'Send a JSON array of operations');
const pushHeadersSchema = z.object({
  'x-device-id': text({ min: 1, max: 100 }).optional(),
  'x-device-time': time.optional(),
  prefer: z.string().optional(),
});
const pullQuerySchema = z.object({ cursor: z.string().min(1) });

export function syncRoutes(context: ServerContext): Router {
  return Router()
    .post('/sync/push', async (request, response) => {
      const now = context.now().getTime();
      const { user, organization } = callerOf(response);
      if (Array.isArray(request.body) && request.body.length > MAX_OPERATIONS_PER_PUSH) {
        throw new ApiError('too_large', `A push holds up to ${MAX_OPERATIONS_PER_PUSH} operations`);
      }
      const headers = parseInput(pushHeadersSchema, request.headers);
      const deviceTime = headers['x-device-time'];
      const results = await push(context.db, {
        operations: parseInput(batchSchema, request.body),
        actor: user,
        deviceId: headers['x-device-id'] ?? randomUUID(),
        now,
        clockOffsetMs: deviceTime ? now - Date.parse(deviceTime) : 0,
        withRecords:
          organization.subscriptionStatus === 'active' &&
          !headers.prefer?.includes('return=minimal'),
      });
      response.json({ results });
    })
    .get('/sync/pull', requireActiveSubscription, async (request, response) => {
      const { cursor } = parseInput(pullQuerySchema, request.query);
      response.type('json').end(await readPullJson(context.db, callerOf(response).user, cursor));
    });
}
