import { NativeModules } from 'react-native';

import { expoModules, keychain, setServerUrl } from './expoModules';
import { databases, reactNativeModules, setNetwork } from './reactNativeModules';

Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(reactNativeModules));

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const exposMock = core[lookUp];
  core[lookUp] = (name: string) => (expoModules[name] ??= exposMock(name));
}

// jest-expo leaves Node's FormData in place. A device has React Native's, patched by Expo.
globalThis.FormData = jest
  .requireActual('expo/src/winter/FormData')
  .installFormDataPatch(jest.requireActual('react-native/Libraries/Network/FormData').default);

beforeEach(() => {
  keychain.clear();
  databases.clear();
  expoModules.FileSystem?.__resetMockFileSystem();
  setNetwork('wifi', { silently: true });
  setServerUrl('https://rackwalk.invalid');
});
