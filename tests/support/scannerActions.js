import { screen } from '@testing-library/react-native';

import { formatQrPayload } from '../../lib/domain/qrPayload';
import { scanCode } from './deviceEvents';
import { renderApp } from './renderApp';

export function renderScanner(server, tour, options) {
  return renderApp(server, { initialUrl: `/tours/${tour.id}/scan`, ...options });
}

export function scanPass(guest) {
  return scanCode(formatQrPayload(guest));
}

export function getScanBanner() {
  return screen.getByRole('alert');
}
