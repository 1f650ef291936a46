import { z } from 'zod';

import { id, text, time } from './fields';
import { LIMITS } from './limits';

export const ROLES = ['inspector', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const SUBSCRIPTIONS = ['active', 'inactive'] as const;
export const subscriptionSchema = z.enum(SUBSCRIPTIONS);
export type Subscription = z.infer<typeof subscriptionSchema>;

export const organizationSchema = z.object({
  id,
  name: text(LIMITS.name),
  subscriptionStatus: subscriptionSchema,
  updatedAt: time,
});
export type Organization = z.infer<typeof organizationSchema>;

const userFields = z.object({
  email: emailSchema,
  name: text(LIMITS.name),
  role: z.enum(ROLES),
  siteIds: z
    .array(id)
    .max(5000)
    .overwrite((ids) => [...new Set(ids)]),
  disabled: z.boolean(),
});

export const userSchema = userFields.extend({ id, orgId: id });
export type User = z.infer<typeof userSchema>;

export const invitationSchema = userFields.partial({ siteIds: true, disabled: true });
export type Invitation = z.infer<typeof invitationSchema>;

export const userEditSchema = userFields.partial();
export type UserEdit = z.infer<typeof userEditSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerifySchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'The code has 6 digits'),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(500) });
export const logoutRequestSchema = refreshRequestSchema.partial();

export const ssoStartSchema = z.object({
  redirect_uri: z.string().max(300),
  state: z.string().min(1).max(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'Must be a SHA-256 hash in base64url'),
  code_challenge_method: z.literal('S256'),
});
export type SsoStart = z.infer<typeof ssoStartSchema>;

export const ssoFinishSchema = z.object({
  code: z.string().min(1).max(500),
  codeVerifier: z.string().min(43).max(128),
});

export const signInReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  subscriptionStatus: subscriptionSchema,
});
export type SignInReply = z.infer<typeof signInReplySchema>;

export const signInMethodsSchema = z.object({ sso: z.boolean() });
export const meReplySchema = z.object({ user: userSchema, organization: organizationSchema });
export const userReplySchema = z.object({ user: userSchema });
export const usersReplySchema = z.object({ users: z.array(userSchema) });
