import COLORS from '@vitrine/core/src/colors.json';
import type { ExpoConfig } from 'expo/config';

import { BLOCKED_ANDROID_PERMISSIONS } from './config/blocked-android-permissions';
import { parseApiUrl } from './config/parse-api-url';
import { version } from './package.json';

const APP_ID = 'app.vitrine.mobile';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const apiUrl = parseApiUrl(process.env.VITRINE_API_URL);

const config: ExpoConfig = {
  name: 'Vitrine',
  slug: 'vitrine',
  version,
  scheme: 'vitrine',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: COLORS.paper,
  primaryColor: COLORS.bronze,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  extra: { apiUrl: apiUrl.href },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    // The server's association file limits universal links to /s/*.
    associatedDomains: [`applinks:${apiUrl.host}`],
    infoPlist: {
      // Local networking lets a debug build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.carbon,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: apiUrl.hostname, pathPrefix: '/s/' }],
      },
    ],
  },
  plugins: [
    ['./config/with-async-storage-size', { sizeInMegabytes: 64 }],
    './config/without-push-entitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.bronze }],
    'expo-background-task',
    // Its backup rules exclude the secure store and the web view's cookies.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: COLORS.paper },
    ],
  ],
};

export default config;
