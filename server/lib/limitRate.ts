import type { Request, RequestHandler, Response } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { RateLimitError } from './errors';

/** Counts in this process, so that a refusal costs the database nothing more. */
export function limitRate(
  requestsPerMinute: number,
  keyOf: (request: Request, response: Response) => string,
): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, response, next) => {
    await limiter.consume(keyOf(request, response)).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new RateLimitError('Too many requests', msBeforeNext);
    });
    next();
  };
}
