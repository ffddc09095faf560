import type { ExpoConfig } from 'expo/config';
import tokens from './constants/tokens.json';
import permissionTexts from './locales/en/permissions.json';
import { version } from './package.json';

const APP_ID = 'app.dotcast.controller';

/** Apple grants this entitlement on request, and signing fails without the grant. Discovery works without it. */
const hasMulticastEntitlement = process.env.DOTCAST_IOS_MULTICAST === '1';

const config: ExpoConfig = {
  name: 'Dotcast',
  slug: 'dotcast',
  scheme: 'dotcast',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: tokens.colors.background,
  icon: './assets/images/icon.png',
  locales: {
    en: './locales/en/permissions.json',
    es: './locales/es/permissions.json',
    'zh-Hans': './locales/zh/permissions.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: hasMulticastEntitlement ? { 'com.apple.developer.networking.multicast': true } : {},
    infoPlist: {
      ...permissionTexts.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Sheets, the editor and selection mode handle Back through BackHandler.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: tokens.logoGroundColor,
    },
    // Android 12 and later grant fine location only together with coarse.
    permissions: ['android.permission.ACCESS_COARSE_LOCATION'],
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      // react-native-udp declares it for multicast groups, which discovery does not join.
      'CHANGE_WIFI_MULTICAST_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'react-native-wifi-reborn',
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    // A right-to-left layout swaps `left` and `right`, which would mirror every program's layers.
    ['expo-localization', { supportedLocales: ['en', 'es', 'zh-Hans'], supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/adaptive-icon.png', imageWidth: 260, backgroundColor: tokens.colors.background },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
    './plugins/withoutMlKitLogging',
  ],
};

export default config;
