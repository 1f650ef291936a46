import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

/** Keeps what users saved and what the server answered, for the checks at the end. */
export function createWitness(readChangeCount) {
  const trace = createHash('sha256');
  const witness = {
    /** By operation id: the operation, its `save`, and the `finding` that its author saw. */
    saves: new Map(),
    /** By operation id, in the order in which the server first accepted them. */
    accepted: new Map(),
    /** By photo id. */
    photoWidths: new Map(),
    counts: { saves: 0, requests: 0, replays: 0, conflicts: 0, rejections: 0, deaths: 0 },
    log: (event) => void trace.update(event),
    trace: () => trace.copy().digest('hex'),

    async note(message, reply) {
      witness.counts.requests += 1;
      witness.log(`${message.sender} ${message.path} ${reply.status}`);
      assert.notEqual(reply.status, 500, `${message.path} failed on the server`);
      if (message.path !== '/sync/push' || !reply.ok) return reply;
      for (const { id, result, record } of (await reply.json()).results) {
        witness.log(id + result);
        const first = witness.accepted.get(id);
        if (first) assert.equal(result, first.result, 'A replay got another result');
        else if (result !== 'rejected')
          witness.accepted.set(id, { result, version: record?.version });
        if (first) witness.counts.replays += 1;
        else if (result === 'conflict') witness.counts.conflicts += 1;
        else if (result === 'rejected') witness.counts.rejections += 1;
      }
      return reply;
    },

    async watch(message, exchange) {
      const isReplay =
        message.path === '/sync/push' &&
        JSON.parse(message.init.body).every(({ id }) => witness.accepted.has(id));
      const before = isReplay && (await readChangeCount());
      const reply = await witness.note(message, await exchange());
      if (isReplay) assert.equal(await readChangeCount(), before, 'A replay changed the site');
      return reply;
    },
  };
  return witness;
}
