import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Background services log each route that a test's fake API does not handle.
jest.mock('../../src/runtime/log-error', () => ({ logError: jest.fn() }));

configure({ asyncUtilTimeout: 15_000 });
