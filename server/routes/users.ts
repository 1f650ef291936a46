import { Router, type RequestHandler } from 'express';

import { can } from '@shared/rules/permissions';
import { invitationSchema, userEditSchema, userSchema } from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import { callerOf, requireActiveSubscription } from '../lib/authenticate';
import { ApiError } from '../lib/errors';
import { parseInput } from '../lib/parseInput';
import { inviteUser } from '../services/invitations';
import { editUser, listUsers } from '../services/users';

const userPathSchema = userSchema.pick({ id: true });

const requireAdmin: RequestHandler = (_request, response, next) => {
  if (!can(callerOf(response).user.role, 'manageUsers')) {
    throw new ApiError('forbidden', 'Only admins can manage users');
  }
  next();
};

export function userRoutes(context: ServerContext): Router {
  return Router()
    .get('/me', (_request, response) => {
      response.json(callerOf(response));
    })
    .use('/users', requireActiveSubscription, requireAdmin)
    .get('/users', async (_request, response) => {
      response.json({ users: await listUsers(context.db, callerOf(response).user.orgId) });
    })
    .post('/users', async (request, response) => {
      const invitation = parseInput(invitationSchema, request.body);
      const user = await inviteUser(context, callerOf(response), invitation);
      response.status(201).json({ user });
    })
    .patch('/users/:id', async (request, response) => {
      const { id } = parseInput(userPathSchema, request.params);
      const edit = parseInput(userEditSchema, request.body);
      response.json({ user: await editUser(context.db, callerOf(response).user.orgId, id, edit) });
    });
}
