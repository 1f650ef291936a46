import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

/** Runs one of the project's entry points as a process, which ends with the test at the latest. */
export function startCommand(args: string[], settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    env: { ...process.env, ...settings },
  });
  onTestFinished(() => void child.kill());
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));

  function findInOutput(pattern: RegExp) {
    const match = pattern.exec(output.stdout);
    if (!match) throw new Error(`${pattern} is not in: ${output.stdout}${output.stderr}`);
    return match;
  }

  return {
    signal: (name: NodeJS.Signals) => child.kill(name),
    printed: (pattern: RegExp) => vi.waitFor(() => findInOutput(pattern), { timeout: 90_000 }),
    finished: once(child, 'close').then(([status]) => ({ status, ...output })),
  };
}
