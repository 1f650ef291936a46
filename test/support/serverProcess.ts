import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Settings } from '../../server/settings';

/** Runs Node with these arguments, and resolves once the server that they start is listening. */
export async function launchServer(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
      if (line.includes('"statusCode":500')) console.error(line);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** For one more server on the database and photo folder of a test server, taking the same tokens. */
export function siblingSettings(settings: Settings) {
  const { DATABASE_URL, PUBLIC_URL, TOKEN_SECRET, SMTP_URL, MAIL_FROM, PHOTO_DIR } = settings;
  const shared = { DATABASE_URL, PUBLIC_URL, TOKEN_SECRET, SMTP_URL, MAIL_FROM, PHOTO_DIR };
  return { ...shared, HOST: '127.0.0.1', PORT: '0' };
}

export function startServerProcess(
  settings: Settings,
  args = ['--import', 'tsx', 'server/index.ts'],
) {
  return launchServer(args, { ...process.env, ...siblingSettings(settings) });
}
