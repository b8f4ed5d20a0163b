import { screen, userEvent } from '@testing-library/react-native';

import { setAirplaneMode } from './deviceEvents';
import { createFakeServer } from './fakeServer';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** A fake server with one open tour, on which `ana`, `jose` and `mei` are booked as parties of 4, 1 and 1. */
export function arrangeOpenTour(partnerFields) {
  const server = createFakeServer(partnerFields);
  const tour = server.addTour();
  const [ana, jose, mei] = [
    { full_name: 'Ana de la Cruz', booking_ref: 'R2HD8N', party_size: 4, phone: '+447700900412' },
    { full_name: 'José Díaz', booking_ref: 'T8CV4G' },
    { full_name: 'Mei Chen', booking_ref: 'W9PA3T' },
  ].map((fields) => server.addGuest(tour, fields));
  return { server, tour, ana, jose, mei };
}

export function renderTourOverview(server, tour, options) {
  return renderApp(server, { initialUrl: `/tours/${tour.id}`, ...options });
}

export function renderGuestDetail(server, guest) {
  return renderApp(server, { initialUrl: `/tours/${guest.tour_id}/guests/${guest.id}` });
}

/** Returns the guest names of an open tour's rows. */
export function listRowNames() {
  const controlLabelPrefix = /^(Check in|.+ Change status of) /;
  return screen
    .queryAllByLabelText(controlLabelPrefix)
    .map((control) => control.props.accessibilityLabel.replace(controlLabelPrefix, ''));
}

export async function checkInOffline(server, guestName) {
  await setAirplaneMode(server, true);
  await pressButton(`Check in ${guestName}`);
}

export function openStatusSheet(guestName) {
  return pressButton(new RegExp(`Change status of ${guestName}$`));
}

export function pressCounter(statusLabel) {
  return userEvent.press(screen.getByLabelText(new RegExp(`^${statusLabel}: `)));
}
