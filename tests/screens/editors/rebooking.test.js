import { screen, userEvent } from '@testing-library/react-native';

import { buildGuest } from '../../support/builders';
import { arrangeOpenTour, checkInOffline, renderTourOverview } from '../../support/checkInScenario';
import { setAirplaneMode } from '../../support/deviceEvents';
import { getScanBanner, renderScanner, scanPass } from '../../support/scannerActions';
import { pressButton, pressDialogButton, pressRadio } from '../../support/userActions';

let server, tour, ana, targetTour;

beforeEach(() => {
  ({ server, tour, ana } = arrangeOpenTour());
  targetTour = server.addTour({ name: 'Belém Walk', tour_date: '2027-01-09', capacity: 5 });
});

async function openGuestDetail() {
  await renderTourOverview(server, tour, { user: server.supervisor });
  await userEvent.press(await screen.findByText('Ana de la Cruz'));
}

async function openTargetDate() {
  await pressButton('More actions');
  await pressButton('Move booking');
  await pressRadio(/^Saturday, 9 January/);
}

function moveOnOtherPhone() {
  const { id, qr_token } = buildGuest();
  const body = { id, qr_token, tour_id: targetTour.id };
  return server.sendRequestAs(server.supervisor, 'POST', `/guests/${ana.id}/move`, body);
}

it('moves a booking to another date in 5 taps, and returns from its pass to the guest list', async () => {
  await openGuestDetail();

  await openTargetDate();
  await pressRadio(/Belém Walk/);
  await pressButton('Move and show new pass');

  expect(await screen.findByRole('img', { name: 'QR code for Ana de la Cruz' })).toBeOnTheScreen();
  expect([tour.totals.pax_expected, targetTour.totals.pax_expected]).toEqual([2, 4]);

  await pressButton('Close');
  expect(screen).toHavePathname(`/tours/${tour.id}`);
});

it('does not offer a tour with too few seats', async () => {
  server.addGuest(targetTour, { party_size: 3 });
  await openGuestDetail();

  await openTargetDate();

  expect(await screen.findByRole('radio', { name: /Only 2 seats left/ })).toBeDisabled();
});

it('explains that a checked-in guest cannot be moved', async () => {
  server.changeGuestStatus(ana, 'checked_in');
  await openGuestDetail();

  await pressButton('More actions');
  await pressButton('Move booking');

  expect(await screen.findByText(/set them back to booked, then move them/)).toBeOnTheScreen();
});

it('replaces a pass in 3 taps', async () => {
  const { qr_token } = ana;
  await openGuestDetail();

  await pressButton('More actions');
  await pressButton('Replace pass');
  await pressDialogButton('Replace the pass?', 'Replace pass');

  expect(await screen.findByRole('img', { name: 'QR code for Ana de la Cruz' })).toBeOnTheScreen();
  expect(ana.previous_qr_token).toBe(qr_token);
});

it('opens the moved booking from the scan of its old pass', async () => {
  const oldPass = { tour_id: tour.id, qr_token: ana.qr_token };
  const movedGuest = moveOnOtherPhone();
  await renderScanner(server, tour);

  await scanPass(oldPass);
  expect(getScanBanner()).toHaveTextContent(/Now for Tomorrow 09:30 · Belém Walk/);

  await pressButton(/^This booking has moved/);
  expect(screen).toHavePathname(`/tours/${targetTour.id}/guests/${movedGuest.id}`);
});

it('tells a phone that was offline where the booking has moved', async () => {
  await renderTourOverview(server, tour);
  await checkInOffline(server, 'Ana de la Cruz');
  moveOnOtherPhone();

  await setAirplaneMode(server, false);
  await pressButton(/^A check-in wasn’t saved/);

  expect(await screen.findByText(/booking was moved to Tomorrow 09:30 · Belém Walk/)).toBeOnTheScreen();
});
