import { act, screen } from '@testing-library/react-native';

import { emitAppState } from './mocks/appState';
import { CAMERA_TEST_ID } from './mocks/expoCamera';
import { emitNetworkState } from './mocks/expoNetwork';

/** Advances the fake clock. With 0, it only settles the pending storage calls and requests. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** @param {'active' | 'background' | 'inactive'} state */
export function setAppState(state) {
  return act(async () => emitAppState(state));
}

export function setAirplaneMode(server, isEnabled) {
  return act(async () => {
    server.setReachable(!isEnabled);
    emitNetworkState(!isEnabled);
  });
}

/** Returns the mounted CameraView, whose `props` hold `enableTorch` and the callbacks, or null. */
export function queryCameraView() {
  return screen.queryByTestId(CAMERA_TEST_ID, { includeHiddenElements: true });
}

/** Reports one camera frame that shows a QR code. */
export function scanCode(payload) {
  return act(async () => {
    queryCameraView().props.onBarcodeScanned({ type: 'qr', data: payload });
  });
}
