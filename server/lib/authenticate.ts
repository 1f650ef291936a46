import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { findCaller, type Caller } from '../services/sessions';
import { ApiError } from './errors';

declare module 'express-serve-static-core' {
  interface Locals {
    caller?: Caller;
  }
}

export function bearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

export function authenticate(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const accessToken = bearerToken(request);
    if (!accessToken) throw new ApiError('unauthorized', 'Sign in first');
    response.locals.caller = await findCaller(context, accessToken);
    next();
  };
}

/** Who is asking, with the role, sites and subscription that they have at this moment. */
export function callerOf(response: Response): Caller {
  const { caller } = response.locals;
  if (!caller) throw new Error('This route is not behind authenticate()');
  return caller;
}

export const requireActiveSubscription: RequestHandler = (_request, response, next) => {
  if (callerOf(response).organization.subscriptionStatus !== 'active') {
    throw new ApiError('subscription_inactive', "Your organization's subscription is inactive");
  }
  next();
};
