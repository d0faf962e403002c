// Jest set-up: every package with native code is replaced here, by its own mock
// where that serves, and else by a stand-in that `./native/phone` controls.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@notifee/react-native', () => require('./native/notifee'));
jest.mock('@react-native-community/geolocation', () =>
  require('./native/geolocation'),
);
jest.mock('@react-native-community/netinfo', () => require('./native/netInfo'));
jest.mock('react-native-config', () => require('./native/config'));
jest.mock('react-native-image-picker', () => require('./native/imagePicker'));
jest.mock('react-native-keychain', () => require('./native/keychain'));
jest.mock('react-native-maps', () => require('./native/maps'));
jest.mock('react-native-permissions', () => require('./native/permissions'));
jest.mock('react-native-vision-camera', () => require('./native/visionCamera'));
