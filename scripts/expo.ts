import { spawnSync } from 'node:child_process';

export const EXPO_CLI: string = require.resolve('expo/bin/cli');

/** Keeps Expo's tools from contacting any other machine. */
export const QUIET_EXPO_ENV: Record<string, string> = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Ends this process if the export fails; Expo has then said why. */
export function exportApp(outputDir: string, options: string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [EXPO_CLI, 'export', '--output-dir', outputDir, '--source-maps', 'external', ...options],
    { stdio: 'inherit', env: { ...process.env, ...QUIET_EXPO_ENV, NODE_ENV: 'production' } },
  );
  if (status !== 0) process.exit(1);
}
