const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/native-modules.js', '<rootDir>/test/support/call-modules.js'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { name: 'metro', platform } }],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|@react-navigation|@shopify|p-limit|yocto-queue|marked|country-to-currency|@hookform))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
