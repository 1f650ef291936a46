import { exportApp } from './expo';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

exportApp('dist/native', ['--platform', 'ios', '--platform', 'android', ...bytecode]);
