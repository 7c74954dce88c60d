// The library's own test double: its native view, which reports the insets, does not exist in Jest.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
