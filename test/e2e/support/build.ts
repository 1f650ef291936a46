import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const COMMON_SOURCES = ['shared', 'package-lock.json'];

const BUILDS = [
  { script: 'build:server', lastOutput: 'dist/server/index.mjs', sources: ['server'] },
  {
    script: 'build:web',
    lastOutput: 'dist/web/sw.js',
    sources: ['client', 'public', 'assets', 'scripts', 'app.config.ts', 'metro.config.js'],
  },
];

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  const children = stats?.isDirectory() ? readdirSync(path) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...children.map((name) => lastChange(join(path, name))));
}

export default function buildWhatChanged() {
  for (const { script, lastOutput, sources } of BUILDS) {
    const builtAt = lastChange(lastOutput);
    if ([...COMMON_SOURCES, ...sources].every((source) => lastChange(source) < builtAt)) continue;
    execSync(`npm run --silent ${script}`, {
      stdio: ['ignore', 'ignore', 'inherit'],
      // Without an address, the app talks to whichever test server serves it.
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: '' },
    });
  }
}
