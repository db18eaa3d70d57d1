import { View } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native's mock of View lacks this method.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ width: 300 }),
});
