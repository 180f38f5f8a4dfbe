require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
// Jest runs `import()` only with Node's experimental VM modules.
jest.mock('../src/screens/lazyComponents', () => ({
  get LicenseList() {
    return require('../src/features/account/about/LicenseList').LicenseList;
  },
  get RoomMap() {
    return require('../src/features/map/components/RoomMap').RoomMap;
  },
}));
