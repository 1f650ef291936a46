import type { Request, RequestHandler, Response } from 'express';
import { pino, stdSerializers, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { driverError } from '../db/errors';

function describeError(error: Error): object {
  // Drizzle's wrapper quotes the query's parameters, and the driver's `detail` quotes rows.
  const { type, message, code, stack } = stdSerializers.err(driverError(error));
  return { type, message, code, stack };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino(
    { timestamp: stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}

/** A line per request, without the headers, query and body, where codes and tokens travel. */
export function logRequests(log: Logger): RequestHandler {
  return pinoHttp({
    logger: log,
    wrapSerializers: false,
    customLogLevel: (_request, { statusCode }) => (statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      err: describeError,
      req: ({ method, path, ip }: Request) => ({ method, path, ip }),
      res: ({ statusCode, locals }: Response) => ({ statusCode, userId: locals.caller?.user.id }),
    },
  });
}
