// Import this first in a test that renders the phone app. Each mock is the library's own, but for
// the file system and notifications, whose fakes follow their native source.
jest.mock('expo-file-system', () => require('./fakeExpoFileSystem'));
jest.mock('expo-notifications', () => require('./fakeExpoNotifications'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
