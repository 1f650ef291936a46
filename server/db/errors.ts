import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import { errorCode } from '../lib/errors';

// SQLSTATE classes: connection, rollback (deadlock), resources, shutdown; and a demoted primary.
const PASSING_SQL_STATE = /^(08|40|53|57|25006)/;
const NETWORK_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
// pg gives these no code.
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

export function driverError(error: Error): Error {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function isDatabaseUnavailable(error: Error): boolean {
  const cause = driverError(error);
  const code = errorCode(cause) ?? '';
  if (cause instanceof DatabaseError) {
    return cause.severity === 'FATAL' || PASSING_SQL_STATE.test(code);
  }
  const failedToConnect = 'syscall' in cause && cause.syscall === 'connect';
  return failedToConnect || NETWORK_CODE.test(code) || LOST_CONNECTION.test(cause.message);
}

export function isUniqueViolation(error: Error): boolean {
  return errorCode(driverError(error)) === '23505';
}
