import { AppState, DeviceEventEmitter } from 'react-native';

export const databases = new Map<string, Map<string, string>>();

function database(name: string) {
  if (!databases.has(name)) databases.set(name, new Map());
  return databases.get(name)!;
}

let network = { type: 'wifi', isConnected: true };

export const reactNativeModules = {
  RNAsyncStorage: {
    getKeys: async (name) => [...database(name).keys()],
    getValues: async (name, keys) =>
      keys.map((key) => ({ key, value: database(name).get(key) ?? null })),
    setValues: async (name, entries) =>
      entries.forEach(({ key, value }) => database(name).set(key, value)),
    removeValues: async (name, keys) => keys.forEach((key) => database(name).delete(key)),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => network,
  },
};

export function setNetwork(
  type: 'wifi' | 'cellular' | 'unknown' | 'none',
  { silently = false } = {},
) {
  network = { type, isConnected: type !== 'none' && type !== 'unknown' };
  if (!silently) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
}

export async function setAppState(state: 'active' | 'background') {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  await new Promise(setImmediate);
}
