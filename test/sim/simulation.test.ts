import { afterAll, expect, it } from 'vitest';

import { simulate } from './simulate';
import { startUnsteadyServer } from './unsteadyServer';

const servers = [await startUnsteadyServer(), await startUnsteadyServer()];
afterAll(() => Promise.all(servers.map((server) => server.stop())));

it.each([1, 2])('keeps every guarantee through the faults of seed %i', async (seed) => {
  const { saves, replays, conflicts, deaths } = await simulate(servers[0], seed);
  expect(saves).toBe(200);
  expect(Math.min(replays, conflicts, deaths)).toBeGreaterThan(0);
});

it('replays a seed the same way', async () => {
  expect(await simulate(servers[0], 3)).toEqual(await simulate(servers[1], 3));
});
