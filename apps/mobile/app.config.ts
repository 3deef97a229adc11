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
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.page },
  experiments: { baseUrl: WEB_APP_PATH },
  plugins: [
    'expo-secure-store',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    ['expo-image-picker', { photosPermission: 'Choose pictures for your profile, posts and chats.' }],
  ],
} satisfies ExpoConfig;
