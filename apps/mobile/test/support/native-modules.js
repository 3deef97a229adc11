require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-linking', () => ({
  createURL: (path) => `investornetwork:/${path}`,
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: (source) => ({ source }) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@investor-network/chat-engine/engine.html', () => 1, { virtual: true });

jest.mock('expo-localization', () => {
  const getCalendars = () => [{ uses24hourClock: true, timeZone: 'UTC' }];
  return { getCalendars, useCalendars: getCalendars };
});

// Nothing has a size here, so FlashList is told one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// What Hermes lacks, so that code which needs it fails here as it would on a phone.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

require('./server');
