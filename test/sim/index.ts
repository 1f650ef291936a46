import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { simulate } from './simulate';
import { startUnsteadyServer } from './unsteadyServer';

const count = z.coerce.number().int();
const optionsSchema = z.object({
  seeds: count.min(1).default(20),
  'first-seed': count.min(0).default(1),
  jobs: count.min(1).default(availableParallelism()),
});

async function runHere(first, seeds) {
  const server = await startUnsteadyServer();
  const totals = {};
  let passed = 0;
  for (let seed = first; seed < first + seeds; seed += 1) {
    try {
      const { trace, ...counts } = await simulate(server, seed);
      for (const [name, value] of Object.entries(counts))
        totals[name] = (totals[name] ?? 0) + value;
      passed += 1;
    } catch (error) {
      console.error(`Seed ${seed} failed: ${error.stack.slice(0, 4000)}`);
      console.error(`Replay it with: npm run sim -- --seeds 1 --first-seed ${seed}`);
    }
  }
  await server.stop();
  const seen = Object.entries(totals).map(([name, value]) => `${value} ${name}`);
  console.log(
    `Seeds ${first} to ${first + seeds - 1}: ${passed} of ${seeds} passed (${seen.join(', ')})`,
  );
  return passed === seeds;
}

async function runInProcesses(first, seeds, jobs) {
  const startOf = (job) => first + Math.floor((seeds * job) / jobs);
  const exits = Array.from({ length: jobs }, (_, job) => {
    const share = [`--first-seed=${startOf(job)}`, `--seeds=${startOf(job + 1) - startOf(job)}`];
    return once(fork(process.argv[1], [...share, '--jobs=1']), 'exit');
  });
  return (await Promise.all(exits)).every(([code]) => code === 0);
}

async function main() {
  const flags = Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]);
  const parsed = optionsSchema.safeParse(parseArgs({ options: Object.fromEntries(flags) }).values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { seeds, 'first-seed': first } = parsed.data;
  const jobs = Math.min(parsed.data.jobs, seeds);
  const allPassed = await (jobs > 1 ? runInProcesses(first, seeds, jobs) : runHere(first, seeds));
  if (!allPassed) process.exitCode = 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
