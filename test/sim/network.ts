import { setImmediate as settle } from 'node:timers/promises';

/**
 * Holds every request and reply until the simulation moves it. Devices do nothing else that takes
 * real time, so a seed alone decides the order of all events.
 */
export function heldNetwork(server, dice, witness) {
  const held = [];

  async function exchange({ url, init }) {
    const { Prefer, ...headers } = init.headers;
    const response = await fetch(url, { method: init.method, body: init.body, headers });
    const bytes = await response.arrayBuffer();
    const { ok, status } = response;
    const json = async () => JSON.parse(Buffer.from(bytes).toString());
    return { ok, status, headers: response.headers, json, arrayBuffer: async () => bytes };
  }

  const serve = (message) => witness.watch(message, () => exchange(message));
  const take = (message) => held.splice(held.indexOf(message), 1)[0];
  const lose = (message) => message.reject(new TypeError('Network request failed'));

  async function deliver(message) {
    message.resolve(message.reply ?? (await serve(message)));
    await settle();
  }

  const fates = {
    deliver,
    loseRequest: lose,
    loseReply: (message) => serve(message).then(() => lose(message)),
    delayReply: async (message) => held.push({ ...message, reply: await serve(message) }),
    repeatLater(message) {
      held.push({ ...message, resolve() {}, reject() {} });
      return deliver(message);
    },
    async restartServer(message) {
      await server.restartDuring(() => serve(message));
      for (const cut of [message, ...held.splice(0)]) lose(cut);
    },
    /** A second push starts later and, if the server lets it, commits and is pulled first. */
    async beOvertaken(slow) {
      const isRival = ({ path, reply, sender }) =>
        path === slow.path && !reply && sender !== slow.sender;
      if (slow.path !== '/sync/push' || !held.some(isRival)) return deliver(slow);
      const fast = take(held.find(isRival));
      let fastReply;
      const slowReply = await server.stallCommit(
        () => exchange(slow),
        async () => {
          if (!(await server.finishesUnblocked((fastReply = exchange(fast))))) return;
          fast.resolve(await fastReply);
          await settle();
          for (const pull of held.filter(({ path }) => path === '/sync/pull'))
            await deliver(take(pull));
        },
      );
      const replies = [slowReply, await (fastReply ?? exchange(fast))];
      slow.resolve(await witness.note(slow, replies[0]));
      fast.resolve(await witness.note(fast, replies[1]));
    },
  };

  return {
    fetchFor: (sender) => (url, init) =>
      new Promise((resolve, reject) => {
        const message = { sender, url, path: new URL(url).pathname, init, resolve, reject };
        held.push(message);
        init.signal.addEventListener('abort', () => {
          // A write that its device has given up can still reach the server. A read no longer matters.
          if (init.method === 'GET' && held.includes(message)) take(message);
          reject(init.signal.reason);
        });
      }),
    async moveOneBadly() {
      if (held.length === 0) return;
      const message = take(dice.pick(held));
      const fate = dice.weighted({
        deliver: 120,
        beOvertaken: 40,
        delayReply: 14,
        repeatLater: 10,
        loseReply: 8,
        loseRequest: 6,
        restartServer: 1,
      });
      await fates[message.reply ? 'deliver' : fate](message);
      await settle();
    },
    async deliverAll() {
      await settle();
      for (let count = 0; held.length > 0; count += 1) {
        if (count > 5000) throw new Error('The devices never stop sending');
        await deliver(held.shift());
      }
    },
  };
}
