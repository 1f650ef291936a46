import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_CLI, QUIET_EXPO_ENV } from '../scripts/expo';
import type { Addresses } from './addresses';

const POLL_MS = 250;

export interface Expo {
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export function startExpo({ isOnNetwork, appPort, appUrl, serverUrl }: Addresses): Expo {
  const options = ['--web', '--port', String(appPort), isOnNetwork ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [EXPO_CLI, 'start', ...options], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...QUIET_EXPO_ENV, BROWSER: 'none', EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
  const exited = once(child, 'exit');
  // Also when this process fails.
  process.on('exit', () => child.kill());
  return {
    ready: untilAnswering(`${appUrl}/status`),
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(POLL_MS, null, { ref: false });
}
