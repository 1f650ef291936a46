import { z } from 'zod';

/** Every error that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  code_wrong: 400,
  code_expired: 400,
  sso_failed: 400,
  site_unknown: 400,
  unauthorized: 401,
  forbidden: 403,
  site_forbidden: 403,
  sso_not_invited: 403,
  subscription_inactive: 403,
  not_found: 404,
  email_taken: 409,
  last_admin: 409,
  cursor_unknown: 410,
  too_large: 413,
  photo_unreadable: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
  photo_storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const healthReplySchema = z.object({ service: z.literal('rackwalk') });
