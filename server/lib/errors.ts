import type { ErrorCode } from '@shared/schema/errors';

/** A refusal that the caller gets as `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(cause: string, waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
    super('rate_limited', `${cause}. Try again in ${minutes} min.`);
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}

/** Something for whoever runs a command to put right. It is printed without a stack trace. */
export class SetupError extends Error {}

/** The `code` of a system or PostgreSQL error, such as `EADDRINUSE` or `28P01`. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function errorText(error: unknown): string {
  // A refused connection to a name with several addresses has a code and an empty message.
  return (error instanceof Error && error.message) || errorCode(error) || String(error);
}
