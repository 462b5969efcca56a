import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** A development build is a separate app, and the only one that may use the network, to reach Metro. */
const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? 'app.sevenpoint.logbook.dev' : 'app.sevenpoint.logbook';

const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: isDevelopment ? 'Sevenpoint Dev' : 'Sevenpoint',
  slug: 'sevenpoint',
  scheme: 'sevenpoint',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: appId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : ['INTERNET'])].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#A01818',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    // Together these show the Documents folder, which holds the backups, in the Files app.
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#FFF0F0',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#3D1010' },
      },
    ],
  ],
};

export default config;
