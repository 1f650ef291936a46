import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { EXPO_CLI, QUIET_EXPO_ENV } from '../../scripts/expo';

/** What a prebuild would write into the Xcode and Gradle projects. */
async function introspect(serverUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...QUIET_EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl } },
  );
  return JSON.parse(stdout);
}

let config, infoPlist, manifest;

beforeAll(async () => {
  config = await introspect(' HTTPS://Racks.example.com/ ');
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('the server address comes from the environment, tidied', () => {
  expect(config.extra.serverUrl).toBe('https://racks.example.com');
});

test('an address that the app could not use stops the build', async () => {
  await expect(introspect('racks.example.com')).rejects.toThrow('EXPO_PUBLIC_SERVER_URL must');
});

test('iOS asks for the camera alone, and says why', () => {
  const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(purposes).toEqual([['NSCameraUsageDescription', expect.stringContaining('rack damage')]]);
});

test('Android asks only for the permissions that the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('both platforms rotate, and open the single sign-on return address', () => {
  const [activity] = manifest.application[0].activity;
  const links = activity['intent-filter'].flatMap(({ data = [] }) => data);

  expect(activity.$['android:screenOrientation']).toBe('unspecified');
  expect(links).toContainEqual({ $: { 'android:scheme': 'rackwalk' } });
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('rackwalk');
});

test('the app has its own name, identifiers, icons and splash screen', async () => {
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: 'Rackwalk',
    UILaunchStoryboardName: 'SplashScreen',
  });
  expect(config.ios).toMatchObject({ bundleIdentifier: 'com.rackwalk.app', supportsTablet: true });
  expect(config.android.package).toBe('com.rackwalk.app');
  for (const icon of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
    expect(await sharp(icon).metadata()).toMatchObject({ width: 1024, height: 1024 });
  }
});
