import { screen } from '@testing-library/react-native';

import { formatQrPayload } from '../../lib/domain/qrPayload';
import { FOREIGN_CODE_DELAY_MS } from '../../lib/domain/scanDebouncer';
import { advanceTime, scanCode } from './deviceEvents';
import { renderApp } from './renderApp';

export function renderScanner(server, tour, options) {
  return renderApp(server, { initialUrl: `/tours/${tour.id}/scan`, ...options });
}

export function scanPass(guest) {
  return scanCode(formatQrPayload(guest));
}

export async function scanOtherTourPass(guest) {
  await scanPass(guest);
  await advanceTime(FOREIGN_CODE_DELAY_MS);
}

export function getScanBanner() {
  return screen.getByRole('alert');
}
