import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

const IDENTIFIER = 'com.rackwalk.app';
const BRAND_BLUE = '#0078D4';

function readServerUrl(): string | undefined {
  const typed = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  if (!typed) return undefined;
  if (!/^https?:\/\/[^/?#]+\/?$/i.test(typed) || !URL.canParse(typed)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must look like https://rackwalk.example.com, not "${typed}".`,
    );
  }
  return new URL(typed).origin;
}

const config: ExpoConfig = {
  name: 'Rackwalk',
  slug: 'rackwalk',
  scheme: 'rackwalk',
  description,
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_BLUE,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    // A restored backup would give two tablets the same device id and the same queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './public/icons/192.png' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Rackwalk uses the camera to photograph rack damage and repairs.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_BLUE,
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
  locales: {
    fr: {
      ios: {
        NSCameraUsageDescription:
          'Rackwalk utilise l’appareil photo pour photographier les dommages et les réparations.',
      },
    },
    es: {
      ios: {
        NSCameraUsageDescription:
          'Rackwalk usa la cámara para fotografiar los daños y las reparaciones.',
      },
    },
  },
  extra: { serverUrl: readServerUrl() },
};

export default config;
