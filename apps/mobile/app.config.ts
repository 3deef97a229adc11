// Lets Node load the workspace's TypeScript packages.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_ID, PRODUCT_NAME, WEB_APP_PATH } from '@investor-network/contract/product';
import { colors } from '@investor-network/design-tokens';

export default {
  name: PRODUCT_NAME,
  slug: 'investor-network',
  scheme: 'investornetwork',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      UIBackgroundModes: ['audio', 'voip'],
      // Save Image, in the share sheet, ends an app that lacks this.
      NSPhotoLibraryAddUsageDescription: 'Save pictures and videos from your chats.',
    },
  },
  android: {
    package: APP_ID,
    // Android delivers pushes only to an app built with the operator's own file. See docs/calls.md.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.page },
  experiments: { baseUrl: WEB_APP_PATH },
  plugins: [
    // iOS 27 stops an app at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-secure-store',
    ['expo-notifications', { icon: './assets/mark.png', color: colors.accent }],
    [
      '@config-plugins/react-native-webrtc',
      {
        cameraPermission: 'Let others see you in video calls.',
        microphonePermission: 'Let others hear you in calls.',
      },
    ],
    './plugins/with-ios-calls.ts',
    './plugins/with-android-calls.ts',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    ['expo-image-picker', { photosPermission: 'Choose pictures for your profile, posts and chats.' }],
  ],
} satisfies ExpoConfig;
