import { parseArgs } from 'node:util';
import { z } from 'zod';

import { organizationSchema, subscriptionSchema, userSchema } from '@shared/schema/accounts';

import { openDatabase, type Database } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { errorText, SetupError } from './lib/errors';
import { runCommand } from './lib/runCommand';
import { createOrganization, listOrganizations, setSubscription } from './services/organizations';
import { readDatabaseUrl } from './settings';

const USAGE = `Usage, with DATABASE_URL set:
  npm run admin -- create-org --name NAME --admin-email EMAIL --admin-name NAME
  npm run admin -- set-subscription --org ID --status active|inactive
  npm run admin -- list-orgs`;

/** Resolves with what to print. */
type Action = (db: Database) => Promise<string>;

function readAction([command, ...args]: string[]): Action {
  switch (command) {
    case 'create-org': {
      const options = readOptions(args, {
        name: organizationSchema.shape.name,
        'admin-email': userSchema.shape.email,
        'admin-name': userSchema.shape.name,
      });
      const admin = { email: options['admin-email'], name: options['admin-name'] };
      return async (db) => (await createOrganization(db, options.name, admin)).orgId;
    }
    case 'set-subscription': {
      const { org, status } = readOptions(args, {
        org: organizationSchema.shape.id,
        status: z.string().toLowerCase().pipe(subscriptionSchema),
      });
      return async (db) => {
        await setSubscription(db, org, status);
        return `The subscription is now ${status}.`;
      };
    }
    case 'list-orgs':
      readOptions(args, {});
      return async (db) =>
        (await listOrganizations(db))
          .map(({ id, subscriptionStatus, name }) => [id, subscriptionStatus, name].join('\t'))
          .join('\n');
    default:
      throw new SetupError(USAGE);
  }
}

function readOptions<Shape extends z.ZodRawShape>(args: string[], shape: Shape) {
  const options = Object.fromEntries(
    Object.keys(shape).map((name) => [name, { type: 'string' as const }]),
  );
  try {
    return z.object(shape).parse(parseArgs({ args, options }).values, {
      error: ({ input }) => (input === undefined ? 'Required' : undefined),
    });
  } catch (error) {
    const problems =
      error instanceof z.ZodError
        ? error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join('\n')
        : errorText(error);
    throw new SetupError(`${problems}\n\n${USAGE}`);
  }
}

runCommand(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);

  const action = readAction(args);
  const db = openDatabase(readDatabaseUrl(process.env));
  await migrateDatabase(db);
  console.log(await action(db));
  await db.$client.end();
});
