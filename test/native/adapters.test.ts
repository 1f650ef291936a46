import { File, Paths } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { Linking } from 'react-native';

import { createDeviceAdapters } from '@/lib/device';

import { describePhoto, sidewaysPhoto, uprightJpeg } from '../support/sidewaysPhoto';
import { cameraShot } from './support/cameraShot';
import { expoModules, keychain, setServerUrl } from './support/expoModules';
import { databases, setAppState, setNetwork } from './support/reactNativeModules';

let adapters: ReturnType<typeof createDeviceAdapters>;

beforeEach(async () => {
  adapters = createDeviceAdapters();
  await setAppState('active');
});

test('a build without a server address names the missing setting', () => {
  setServerUrl(undefined);
  expect(createDeviceAdapters).toThrow('EXPO_PUBLIC_SERVER_URL');
});

test('stores with different names share nothing', async () => {
  await adapters.openStore('first').setMany({ kept: '1', removed: '2' });
  await adapters.openStore('first').removeMany(['removed']);

  expect(await adapters.openStore('first').getAllKeys()).toEqual(['kept']);
  expect(await adapters.openStore('second').getMany(['kept'])).toEqual({ kept: null });
});

test('secrets go to the keychain and nowhere else', async () => {
  await adapters.secrets.set('token', 'secret');
  expect([[...keychain], databases.size]).toEqual([[['token', 'secret']], 0]);

  await adapters.secrets.remove('token');
  expect(await adapters.secrets.get('token')).toBeNull();
});

describe('photo files', () => {
  test('a write replaces the file, is listed by its folder and leaves nothing behind', async () => {
    const { photoFiles } = adapters;
    await photoFiles.write('site/a.jpg', Uint8Array.of(1, 2, 3));
    await photoFiles.write('site/a.jpg', Uint8Array.of(4));
    await photoFiles.write('other/b.jpg', Uint8Array.of(5));

    const { uri } = await photoFiles.show('site/a.jpg');
    expect([...(await new File(uri).bytes())]).toEqual([4]);
    expect(await photoFiles.list('site')).toEqual(['site/a.jpg']);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('a file or folder that is gone is no error', async () => {
    const { photoFiles } = adapters;
    await photoFiles.write('site/a.jpg', Uint8Array.of(1));
    await photoFiles.remove(['site/never.jpg', 'site/a.jpg']);

    expect(await photoFiles.show('site/a.jpg')).toBeNull();
    expect(await photoFiles.asFormPart('site/a.jpg')).toBeNull();
    expect(await photoFiles.list('nowhere')).toEqual([]);
  });
});

describe('compression', () => {
  const { unreleased } = expoModules.ExpoImageManipulator;

  test('never enlarges a photo, and releases the decoded images', async () => {
    const shot = cameraShot(await sidewaysPhoto(640, 480));
    const { uri, ...size } = await adapters.images.toJpeg(shot, 1600);

    expect(size).toEqual({ width: 480, height: 640 });
    expect(await describePhoto(await new File(uri).bytes())).toEqual(uprightJpeg(480, 640));
    expect(unreleased.size).toBe(0);
  });

  test('refuses a file that is no image, and goes on to the next', async () => {
    const shots = [Uint8Array.of(1, 2, 3), await sidewaysPhoto(640, 480)].map(cameraShot);
    const outcomes = await Promise.allSettled(shots.map((uri) => adapters.images.toJpeg(uri, 320)));

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(unreleased.size).toBe(0);
  });
});

describe('connectivity', () => {
  test('reports only the loss and the return of a network, and probes no host', async () => {
    const listener = jest.fn();
    const unsubscribe = adapters.connectivity.onNetworkChange(listener);
    for (const type of ['cellular', 'none', 'unknown', 'wifi'] as const) setNetwork(type);
    unsubscribe();
    setNetwork('none');
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([[false], [true]]);
    expect(expoModules.ExpoFetchModule.requested).toEqual([]);
  });

  test('notices a network that returned while the app was in the background', async () => {
    const onForeground = jest.fn();
    adapters.connectivity.onForeground(onForeground);
    setNetwork('none');
    await setAppState('background');
    setNetwork('wifi', { silently: true });
    expect(adapters.connectivity.hasNetwork()).toBe(false);

    await setAppState('active');
    expect(adapters.connectivity.hasNetwork()).toBe(true);
    expect(onForeground).toHaveBeenCalledTimes(1);
  });
});

describe('single sign-on', () => {
  const START_URL = 'https://rackwalk.invalid/auth/sso/start';

  /** iOS hands the return address back from its sheet. Android opens a tab, then gets a link. */
  async function roundTrip(returnQuery: (state: string) => string | null) {
    let asked: URLSearchParams;
    const returnUrl = (url: string) => {
      asked = new URL(url).searchParams;
      const query = returnQuery(asked.get('state'));
      return query && `${asked.get('redirect_uri')}?${query}`;
    };
    expoModules.ExpoWebBrowser.openAuthSessionAsync.mockImplementation(async (opened) => {
      const url = returnUrl(opened);
      return url ? { type: 'success', url } : { type: 'cancel' };
    });
    expoModules.ExpoWebBrowser.openBrowserAsync.mockImplementation(async (opened) => {
      const url = returnUrl(opened);
      const follow = () => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
      setImmediate(() => (url ? follow() : setAppState('active')));
      return { type: 'opened' };
    });
    const result = await adapters.ssoBrowser.authorize(START_URL);
    return { result, asked: Object.fromEntries(asked) };
  }

  test('returns the code with the verifier of the challenge that it sent', async () => {
    const { result, asked } = await roundTrip((state) => `code=abc&state=${state}`);

    expect(result.code).toBe('abc');
    expect(asked).toMatchObject({
      redirect_uri: 'rackwalk://sso',
      code_challenge_method: 'S256',
      code_challenge: createHash('sha256').update(result.codeVerifier).digest('base64url'),
    });
  });

  test.each([
    ['a refusal', (state) => `error=sso_not_invited&state=${state}`, { error: 'sso_not_invited' }],
    ['the answer to another request', () => 'code=abc&state=other', { error: 'state_mismatch' }],
    ['a closed browser', () => null, null],
  ])('yields no code for %s', async (_case, returnQuery, expected) => {
    expect((await roundTrip(returnQuery)).result).toEqual(expected);
  });
});
