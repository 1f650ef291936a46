import type { ErrorRequestHandler } from 'express';

import { ERROR_STATUS, type ErrorReply } from '@shared/schema/errors';

import { isDatabaseUnavailable } from '../db/errors';
import { ApiError, RateLimitError } from './errors';

export const answerErrors: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const refusal = toApiError(error);
  const status = ERROR_STATUS[refusal.code];
  // The request's log line carries it.
  if (status >= 500) response.err = error;
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (refusal instanceof RateLimitError) {
    response.set('Retry-After', String(refusal.retryAfterSeconds));
  }
  const reply: ErrorReply = { error: { code: refusal.code, message: refusal.message } };
  response.status(status).type('json').set('Cache-Control', 'no-store').json(reply);
};

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark what is the caller's fault with a status.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large', 'The request is too large');
  if (status === 404) return new ApiError('not_found', 'There is nothing at this address');
  if (status >= 400 && status < 500) {
    return new ApiError('invalid_request', `The request could not be read: ${error.message}`);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'The database is not answering. Try again shortly.');
  }
  return new ApiError('internal', 'Something went wrong on the server');
}
