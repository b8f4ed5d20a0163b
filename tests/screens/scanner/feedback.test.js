import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { formatQrPayload } from '../../../lib/domain/qrPayload';
import { advanceTime, scanCode } from '../../support/deviceEvents';
import { spyOnErrorLog } from '../../support/errorLog';
import { createFakeServer } from '../../support/fakeServer';
import { playSound } from '../../support/mocks/expoAudio';
import { renderScanner, scanPass } from '../../support/scannerActions';
import { pressButton } from '../../support/userActions';

let server, tour, guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
  guest = server.addGuest(tour, { full_name: 'Søren Lindqvist', party_size: 3 });
});

async function scanCodesSequentially(payloads) {
  for (const payload of payloads) {
    await scanCode(payload);
    await advanceTime(2000);
  }
}

it('announces an unrecognized code, a code from another tour and a valid code with no tap between', async () => {
  const otherGuest = server.addGuest(server.addTour({ tour_date: '2027-03-01' }));
  await renderScanner(server, tour);

  await scanCodesSequentially(['hello', formatQrPayload(otherGuest), formatQrPayload(guest)]);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Unrecognized code. This isn’t a Tour Check pass'],
    ['Not on this tour. This pass is for a different tour'],
    ['Søren Lindqvist. Checked in · Party of 3'],
  ]);
});

it('has a haptic pattern for each severity', async () => {
  await renderScanner(server, tour);

  await scanCodesSequentially([formatQrPayload(guest), formatQrPayload(guest), 'hello']);

  expect(notificationAsync.mock.calls).toEqual([['success'], ['warning'], ['error']]);
});

it('has a tone for each severity', async () => {
  await renderScanner(server, tour);

  await scanCodesSequentially([formatQrPayload(guest), formatQrPayload(guest), 'hello']);

  expect(playSound.mock.calls).toEqual([['scan-success.wav'], ['scan-warning.wav'], ['scan-error.wav']]);
});

it('repeats a tone for the next guest', async () => {
  const nextGuest = server.addGuest(tour);
  await renderScanner(server, tour);

  await scanCodesSequentially([formatQrPayload(guest), formatQrPayload(nextGuest)]);

  expect(playSound.mock.calls).toEqual([['scan-success.wav'], ['scan-success.wav']]);
});

it('is only haptic when sounds are off', async () => {
  await renderScanner(server, tour);
  await pressButton('Turn sounds off');

  await scanPass(guest);

  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(playSound).not.toHaveBeenCalled();
});

it('logs a refused audio session instead of throwing', async () => {
  const audioError = new Error('Session activation failed');
  const errorLog = spyOnErrorLog();
  playSound.mockImplementationOnce(() => {
    throw audioError;
  });
  await renderScanner(server, tour);

  await scanPass(guest);

  expect(errorLog).toHaveBeenCalledWith(expect.stringContaining('playScanTone'));
});
