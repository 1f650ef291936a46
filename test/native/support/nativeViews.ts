import 'react-native-gesture-handler/jestSetup';

import { View } from 'react-native';

import { CameraView } from './CameraView';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 750, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1000),
    measureFirstChildLayout: box(1000),
    measureItemLayout: box(100),
  };
});

// Host views have this method, but the preset's View mock does not.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 750, height: 600 });

const core = jest.requireMock('expo-modules-core');
const exposMock = core.requireNativeViewManager;
core.requireNativeViewManager = (name) => (name === 'ExpoCamera' ? CameraView : exposMock(name));
