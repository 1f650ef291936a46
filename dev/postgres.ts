import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { errorCode, errorText, SetupError } from '../server/lib/errors';

const EXAMPLE = 'DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres';
const INSUFFICIENT_PRIVILEGE = '42501';
const UNKNOWN_DATABASE = '3D000';

/** The PostgreSQL server for development and tests, which make databases of their own on it. */
function serverUrl(): URL {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/postgres`;
  if (!url.startsWith('postgres') || !URL.canParse(url)) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address. Write it like\n${EXAMPLE}`);
  }
  return new URL(url);
}

export function databaseUrl(name: string): string {
  const url = serverUrl();
  url.pathname = name;
  return url.href;
}

export async function databaseExists(name: string): Promise<boolean> {
  const { rows } = await queryServer('select from pg_database where datname = $1', [name]);
  return rows.length > 0;
}

export async function createDatabase(name: string): Promise<void> {
  await queryServer(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}

async function queryServer(statement: string, values?: string[]): Promise<QueryResult> {
  const url = serverUrl();
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new SetupError(explain(error, url.host, String(client.user)), { cause: error });
  } finally {
    await client.end();
  }
}

function explain(error: unknown, host: string, user: string): string {
  const code = errorCode(error) ?? '';
  const text = errorText(error);
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL user "${user}" may not create databases (${text}).\nAs a superuser, run: ALTER ROLE ${escapeIdentifier(user)} CREATEDB;`;
  }
  if (code.startsWith('28') || text.includes('password')) {
    return `PostgreSQL at ${host} refused the user "${user}" or its password.\nName a user who may create databases: ${EXAMPLE}`;
  }
  if (code === UNKNOWN_DATABASE) {
    return `PostgreSQL at ${host} says: ${text}.\nName any database that exists; it is left untouched: ${EXAMPLE}`;
  }
  return `PostgreSQL at ${host} is not available (${text}).\nStart it, or name another server: ${EXAMPLE}`;
}
