import { resolve } from 'node:path';
import { z } from 'zod';

import { SetupError } from './lib/errors';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

const webOrigin = address(/^https?$/, 'https://racks.example.com')
  .transform((value) => new URL(value))
  .refine((url) => url.pathname === '/', 'must have no path: Rackwalk is served from the root')
  .transform((url) => url.origin);

const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const databaseVariables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/rackwalk'),
});

const serverVariables = databaseVariables.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: webOrigin,
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters (openssl rand -hex 32)'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must be a sender like Rackwalk <racks@example.com>'),
  PHOTO_DIR: z.string().transform((folder) => resolve(folder)),
  WEB_DIR: z.string().default('dist/web'),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  EXTRA_WEB_ORIGINS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(webOrigin))
    .default([]),
  RATE_LIMIT_PER_USER: wholeNumber(1, 10_000_000).default(60_000),
  RATE_LIMIT_PER_ADDRESS: wholeNumber(1, 10_000_000).default(6000),
  OIDC_ISSUER: z.undefined().optional(),
});

const serverVariablesWithSso = serverVariables.extend({
  OIDC_ISSUER: z
    .string()
    .regex(
      /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/,
      'must start with https://, unless the issuer runs on this machine',
    )
    .pipe(address(/^https?$/, 'https://login.example.com')),
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
});

export type SsoSettings = z.infer<typeof serverVariablesWithSso>;
export type Settings = z.infer<typeof serverVariables> | SsoSettings;
type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = environment;
  return OIDC_ISSUER || OIDC_CLIENT_ID || OIDC_CLIENT_SECRET
    ? readVariables(serverVariablesWithSso, environment)
    : readVariables(serverVariables, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return readVariables(databaseVariables, environment).DATABASE_URL;
}

/** The origins that the web app is served from. */
export function webOrigins(settings: Settings): string[] {
  return [settings.PUBLIC_URL, ...settings.EXTRA_WEB_ORIGINS];
}

/** Names every missing or bad setting at once, and never repeats a value, which may be secret. */
function readVariables<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? message : 'is not set'}`;
  });
  throw new SetupError(['Check these settings (see docs/deployment.md):', ...problems].join('\n'));
}
