module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['<rootDir>/testing/native-modules.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|iconsax|nativewind|standard-navigation))',
  ],
  moduleNameMapper: {
    '^axios$': require.resolve('axios/dist/browser/axios.cjs'),
  },
  testTimeout: 60_000,
};
