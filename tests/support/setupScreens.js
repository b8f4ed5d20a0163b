import { setUpTests } from 'react-native-reanimated';

import { NOW } from './builders';
import { resetAppState } from './mocks/appState';
import { cameraPermission } from './mocks/expoCamera';
import { setCalendarSettings } from './mocks/expoLocalization';
import { setWindowDimensions } from './windowDimensions';

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./mocks/BottomSheetModal'),
}));
jest.mock('expo-audio', () => require('./mocks/expoAudio'));
jest.mock('expo-camera', () => require('./mocks/expoCamera'));
jest.mock('expo-localization', () => require('./mocks/expoLocalization'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// jest-expo gives every asset the same value.
jest.mock('../../assets/sounds/scan-error.wav', () => 'scan-error.wav');
jest.mock('../../assets/sounds/scan-success.wav', () => 'scan-success.wav');
jest.mock('../../assets/sounds/scan-warning.wav', () => 'scan-warning.wav');

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  cameraPermission.reset();
  resetAppState();
  setCalendarSettings();
  // The preset's window has a fontScale of 2.
  setWindowDimensions();
});
