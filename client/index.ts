import './lib/configureZod';

import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { App } from './App';
import { createBrowserRoot } from './browserRoot';
import { createDeviceAdapters, deviceFeatures } from './lib/device';

function createDeviceRoot(): ComponentType {
  const adapters = createDeviceAdapters();
  return function DeviceRoot() {
    return createElement(App, { adapters, platform: deviceFeatures });
  };
}

registerRootComponent(Platform.OS === 'web' ? createBrowserRoot() : createDeviceRoot());
