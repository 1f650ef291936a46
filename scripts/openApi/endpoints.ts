import { z } from 'zod';

import * as accounts from '@shared/schema/accounts';
import { healthReplySchema, type ErrorCode } from '@shared/schema/errors';
import { id, time } from '@shared/schema/fields';
import {
  inspectionHistoryQuerySchema,
  inspectionHistorySchema,
} from '@shared/schema/inspectionHistory';
import { MAX_OPERATIONS_PER_PUSH } from '@shared/schema/limits';
import { operationSchema, payloadSchemas } from '@shared/schema/operations';
import * as sync from '@shared/schema/sync';

export interface Endpoint {
  summary: string;
  path?: z.ZodObject;
  query?: z.ZodObject;
  header?: z.ZodObject;
  body?: z.ZodType;
  /** JSON unless given. */
  bodyType?: string;
  /** 200 unless given. */
  status?: number;
  reply?: z.ZodType;
  replyType?: string;
  /** Besides those that any call can get. */
  errors?: ErrorCode[];
}

const nothing = z.object({});
export const jpeg = z.file().mime('image/jpeg');
const byId = z.object({ id });
const operation = z.union(
  Object.entries(payloadSchemas).map(([entity, payload]) =>
    operationSchema.extend({ entity: z.literal(entity), payload: payload.optional() }),
  ),
);

const ADMIN_ERRORS: ErrorCode[] = ['forbidden', 'subscription_inactive'];
const SITE_ERRORS: ErrorCode[] = ['site_forbidden', 'subscription_inactive', 'not_found'];

export const ENDPOINTS: Record<string, Endpoint> = {
  'GET /health': {
    summary: 'Check that the server and its database answer',
    reply: healthReplySchema,
  },
  'GET /auth/methods': {
    summary: 'Ask whether single sign-on is set up',
    reply: accounts.signInMethodsSchema,
  },
  'POST /auth/code/request': {
    summary: 'Mail a sign-in code. An unknown address gets the same reply',
    body: accounts.codeRequestSchema,
    status: 202,
    reply: nothing,
    errors: ['mail_unavailable'],
  },
  'POST /auth/code/verify': {
    summary: 'Sign in with a mailed code',
    body: accounts.codeVerifySchema,
    reply: accounts.signInReplySchema,
    errors: ['code_wrong', 'code_expired'],
  },
  'POST /auth/refresh': {
    summary: 'Get new tokens. The old refresh token works until its successor is used',
    body: accounts.refreshRequestSchema,
    reply: accounts.signInReplySchema,
    errors: ['unauthorized'],
  },
  'POST /auth/logout': {
    summary: 'End the session of the refresh token, or of the bearer token',
    body: accounts.logoutRequestSchema,
    reply: nothing,
  },
  'GET /auth/sso/start': {
    summary: "Send a browser to the provider's sign-in page",
    query: accounts.ssoStartSchema,
    status: 302,
    errors: ['not_found'],
  },
  'GET /auth/sso/callback': {
    summary: "Take the provider's answer, and return to the app with a code or an error",
    query: z.object({
      state: z.string(),
      code: z.string().optional(),
      error: z.string().optional(),
    }),
    status: 302,
    errors: ['sso_failed', 'not_found'],
  },
  'POST /auth/sso/finish': {
    summary: 'Sign in with the code that the browser brought back',
    body: accounts.ssoFinishSchema,
    reply: accounts.signInReplySchema,
    errors: ['sso_failed', 'unauthorized'],
  },
  'GET /me': { summary: 'Read the caller and their organization', reply: accounts.meReplySchema },
  'GET /users': {
    summary: "List the organization's users",
    reply: accounts.usersReplySchema,
    errors: ADMIN_ERRORS,
  },
  'POST /users': {
    summary: 'Invite a user by mail',
    body: accounts.invitationSchema,
    status: 201,
    reply: accounts.userReplySchema,
    errors: [...ADMIN_ERRORS, 'site_unknown', 'email_taken', 'mail_unavailable'],
  },
  'PATCH /users/{id}': {
    summary: 'Change or disable a user',
    path: byId,
    body: accounts.userEditSchema,
    reply: accounts.userReplySchema,
    errors: [...ADMIN_ERRORS, 'site_unknown', 'not_found', 'email_taken', 'last_admin'],
  },
  'GET /sites': {
    summary: "List the caller's sites with their counts",
    reply: sync.sitesReplySchema,
    errors: ['subscription_inactive'],
  },
  'GET /sites/{id}/bundle': {
    summary: "Download a site's offline copy and its cursor",
    path: byId,
    reply: sync.bundleSchema,
    errors: SITE_ERRORS,
  },
  'GET /sites/{id}/inspections': {
    summary: "Page through a site's completed inspections and their bay checks, latest first",
    path: byId,
    query: inspectionHistoryQuerySchema,
    reply: inspectionHistorySchema,
    errors: SITE_ERRORS,
  },
  'POST /sync/push': {
    summary: 'Apply operations in order. Each gets its own result',
    header: z
      .object({
        'X-Device-Id': z.string().describe("A device's own edits never conflict with each other"),
        'X-Device-Time': time.describe("The device's clock, by which edit times are corrected"),
        Prefer: z.literal('return=minimal').describe('Leaves the records out of the results'),
      })
      .partial(),
    body: z.array(operation).max(MAX_OPERATIONS_PER_PUSH),
    reply: sync.pushReplySchema,
  },
  'GET /sync/pull': {
    summary: "Read one site's changes since a cursor",
    query: sync.pullReplySchema.pick({ cursor: true }),
    reply: sync.pullReplySchema,
    errors: [...SITE_ERRORS, 'cursor_unknown'],
  },
  'POST /photos': {
    summary: 'Upload the bytes of a photo whose record has been pushed',
    body: sync.photoUploadSchema.extend({ file: jpeg }),
    bodyType: 'multipart/form-data',
    reply: sync.photoUploadReplySchema,
    errors: ['forbidden', 'site_forbidden', 'not_found', 'photo_unreadable', 'photo_storage_full'],
  },
  'GET /photos/{key}': {
    summary: 'Read a photo or its thumbnail',
    path: z.object({ key: id }),
    query: z.object({ size: z.enum(['full', 'thumb']).optional() }),
    reply: jpeg,
    replyType: 'image/jpeg',
    errors: SITE_ERRORS,
  },
};
