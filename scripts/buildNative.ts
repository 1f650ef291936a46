import { readdirSync } from 'node:fs';

import { exportApp } from './expo';

const PLATFORMS = ['ios', 'android'];
// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

exportApp('dist/native', [...PLATFORMS.flatMap((name) => ['--platform', name]), ...bytecode]);

for (const platform of PLATFORMS) {
  const files = readdirSync(`dist/native/_expo/static/js/${platform}`);
  const extra = files.find((name) => !name.startsWith('index-'));
  if (extra) throw new Error(`A device loads one bundle, and ${platform} has another: ${extra}`);
}
