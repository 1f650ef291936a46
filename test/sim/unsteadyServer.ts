import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { createApp } from '../../server/app';
import { openDatabase } from '../../server/db/connection';
import { listen, stopListening } from '../../server/lib/listen';
import { findSiteHead } from '../../server/services/sites';
import { fakeClock } from '../support/fakeClock';
import { startTestServer } from '../support/testServer';

// Simulated days pass in real seconds, which the rate limits count in.
const NO_RATE_LIMITS = { RATE_LIMIT_PER_ADDRESS: '1000000', RATE_LIMIT_PER_USER: '1000000' };

/**
 * Two real servers on one database: a steady one for setting up and checking, and the one that
 * devices talk to, which can restart, or stall just before a commit.
 */
export async function startUnsteadyServer() {
  const steady = await startTestServer({ settings: NO_RATE_LIMITS, now: () => server.clock.now() });
  let db;
  let app;
  let beforeNextCommit;

  function boot() {
    db = openDatabase(steady.database.url);
    db.$client.on('connect', (client) => {
      const query = client.query.bind(client);
      client.query = (statement, ...rest) => {
        const step = statement.text === 'commit' && beforeNextCommit;
        if (!step) return query(statement, ...rest);
        beforeNextCommit = undefined;
        return step(client).then(() => query(statement, ...rest));
      };
    });
    app = createApp({ ...steady.context, db });
  }

  async function withCommitStep(step, request) {
    beforeNextCommit = step;
    return request().finally(() => (beforeNextCommit = undefined));
  }

  boot();
  const http = createServer({ keepAliveTimeout: 600_000 }, (request, response) =>
    app(request, response),
  );
  const server = {
    steady,
    clock: fakeClock(),
    url: `http://127.0.0.1:${await listen(http)}`,
    changeCountOf: async (siteId) => (await findSiteHead(steady.db, siteId)).changeCount,
    /** The request's transaction, if it has one, dies with the server. */
    async restartDuring(request) {
      await withCommitStep((client) => client.end(), request);
      await db.$client.end();
      boot();
    },
    /** Holds the request's commit back until `meanwhile` has run. */
    stallCommit: (request, meanwhile) => withCommitStep(meanwhile, request),
    /** False when the request has to wait for a lock instead. */
    async finishesUnblocked(request) {
      let isFinished = false;
      void request.then(() => (isFinished = true));
      while (!isFinished) {
        const waiting = await steady.db.$client.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        if (waiting.rowCount > 0) return false;
        await setTimeout(1);
      }
      return true;
    },
    async stop() {
      await stopListening(http, 0);
      await db.$client.end();
      await steady.stop();
    },
  };
  return server;
}
