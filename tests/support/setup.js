import AsyncStorage from '@react-native-async-storage/async-storage';
import failOnConsole from 'jest-fail-on-console';

import { resetLocation } from './mocks/expoLocation';
import { resetPasskeys } from './mocks/passkeys';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-location', () => require('./mocks/expoLocation'));
jest.mock('expo-network', () => require('./mocks/expoNetwork'));
jest.mock('react-native-passkeys', () => require('./mocks/passkeys'));

// Jest sets 100. React captures a stack trace for each element, and jest-expo reads the source file of each
// frame when it loads a native module.
Error.stackTraceLimit = 10;

failOnConsole();
// The logger reports expected failures at this level. Its unexpected ones fail the test.
jest.spyOn(console, 'info').mockImplementation();

beforeEach(async () => {
  resetLocation();
  resetPasskeys();
  await AsyncStorage.clear();
});
