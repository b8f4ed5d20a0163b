import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildInvitation, buildPasskey } from '../../support/builders';
import { submitWithLostResponse, UNCONFIRMED_TEXT, waitForSaveLookup } from '../../support/lostResponse';
import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressRadio,
} from '../../support/userActions';

let server, tour, guest;

beforeEach(() => {
  ({ server, tour, bookedGuest: guest } = arrangePartlyCheckedInTour());
});

const getGuestPath = () => `/tours/${tour.id}/guests/${guest.id}`;
const getStaffPath = () => `/staff/${server.guide.id}`;

function arrangeLateChange() {
  server.closeTour(tour);
  server.addLateChange(guest);
}

// `checkboxes`, `buttons` and `radios` are pressed after `fields` are filled. `submit` then requests `route`.
const FORMS_WITH_LOOKUP = [
  {
    name: 'New tour',
    getPath: () => '/tours/new',
    fields: { 'Tour name': 'Belém Walk', 'Departure time': '11:00', Capacity: '20' },
    submit: () => pressButton('Save tour'),
    route: 'POST /tours',
    successText: 'Tour created',
  },
  {
    name: 'New series',
    getPath: () => '/tours/new',
    fields: { 'Tour name': 'Belém Walk', 'Departure time': '11:00', Capacity: '20' },
    checkboxes: ['Sunday'],
    submit: () => pressButton('Save 4 tours'),
    route: 'POST /tours/batch',
    successText: '4 tours created',
  },
  {
    name: 'Delete series',
    getPath: () => `/tours/${server.addTour({ series_id: randomUUID() }).id}/edit`,
    buttons: [/^Delete tour/, 'This and later ones…'],
    submit: () => pressButton('Delete tours'),
    route: 'DELETE /tours/{tour_id}/series',
    successText: '1 tour deleted',
  },
  {
    name: 'Edit tour',
    getPath: () => `/tours/${tour.id}/edit`,
    fields: { 'Departure time': '1130', Capacity: '10' },
    submit: () => pressButton('Save tour'),
    route: 'PATCH /tours/{tour_id}',
    successText: 'Tour saved',
  },
  {
    name: 'Delete tour',
    getPath: () => `/tours/${tour.id}/edit`,
    arrange: () => server.database.guests.forEach((row) => server.changeGuestStatus(row, 'no_show')),
    buttons: [/^Delete tour/],
    submit: () => pressDialogButton('Delete Sintra Palaces?', 'Delete tour'),
    route: 'DELETE /tours/{tour_id}',
    successText: 'Tour deleted',
  },
  {
    name: 'Add guest',
    getPath: () => `/tours/${tour.id}/guests/new`,
    fields: { 'Full name': 'Omar Haddad' },
    submit: () => pressButton('Save and show QR code'),
    route: 'POST /guests',
    successText: 'Guest pass',
  },
  {
    name: 'Edit guest',
    getPath: () => `${getGuestPath()}/edit`,
    fields: { 'Party size': '3', 'Booking reference (optional)': '' },
    submit: () => pressButton('Save guest'),
    route: 'PATCH /guests/{guest_id}',
    successText: /^Guest saved/,
  },
  {
    name: 'Delete guest',
    getPath: getGuestPath,
    buttons: ['More actions', 'Delete guest'],
    submit: () => pressDialogButton('Delete Amara Okafor?', 'Delete guest'),
    route: 'DELETE /guests/{guest_id}',
    successText: 'Booking deleted',
  },
  {
    name: 'Add several guests',
    getPath: () => `/tours/${tour.id}/guests/batch`,
    fields: { 'One booking a line': 'Omar Haddad\nKim Park' },
    buttons: ['Preview'],
    submit: () => pressButton('Add 2 guests'),
    route: 'POST /guests/batch',
    successText: 'Pass 1 of 2',
  },
  {
    name: 'Move booking',
    getPath: () => `${getGuestPath()}/move`,
    arrange: () => server.addTour({ name: 'Belém Walk' }),
    radios: [/Belém Walk/],
    submit: () => pressButton('Move and show new pass'),
    route: 'POST /guests/{guest_id}/move',
    successText: 'Guest pass',
  },
  {
    name: 'Replace pass',
    getPath: getGuestPath,
    buttons: ['More actions', 'Replace pass'],
    submit: () => pressDialogButton('Replace the pass?', 'Replace pass'),
    route: 'POST /guests/{guest_id}/pass',
    successText: 'Guest pass',
  },
  {
    name: 'Close manifest',
    getPath: () => `/tours/${tour.id}/close`,
    fields: { 'Type CLOSE to confirm': 'CLOSE' },
    submit: () => pressButton(/no-show & close/i),
    route: 'POST /tours/{tour_id}/close',
    successText: /^Closed at 08:14/,
  },
  {
    name: 'Reopen',
    getPath: () => `/tours/${tour.id}/manifest`,
    arrange: () => server.closeTour(tour),
    buttons: ['Reopen'],
    submit: () => pressButton('Reopen tour'),
    route: 'POST /tours/{tour_id}/reopen',
    successText: 'Tour reopened',
  },
  {
    name: 'Override note',
    getPath: () => `/tours/${tour.id}/note`,
    arrange: () => server.closeTour(tour),
    fields: { 'What happened?': 'Coach left 10 minutes late.' },
    submit: () => pressButton('Add note'),
    route: 'POST /manifests/{manifest_id}/notes',
    successText: 'Override note added',
  },
  {
    name: 'Record late changes',
    getPath: () => `/tours/${tour.id}/late-changes`,
    arrange: arrangeLateChange,
    submit: () => pressButton('Record 1 override'),
    route: 'POST /tours/{tour_id}/late-changes/resolve',
    successText: '1 override recorded',
  },
  {
    name: 'Discard late changes',
    getPath: () => `/tours/${tour.id}/late-changes`,
    arrange: arrangeLateChange,
    buttons: ['Discard'],
    submit: () => pressButton('Discard change'),
    route: 'POST /tours/{tour_id}/late-changes/resolve',
    successText: '1 change discarded',
  },
  {
    name: 'Invite',
    getPath: () => '/staff/invite',
    fields: { 'Full name': 'Kim Park', Username: 'kim', Email: 'kim@example.com' },
    submit: () => pressButton('Send invitation'),
    route: 'POST /staff',
    successText: /^Code .* kim@example.com/,
  },
  {
    name: 'Staff account',
    getPath: getStaffPath,
    fields: { Username: 'Reis', Email: 'reis@Example.com' },
    submit: () => pressButton('Save changes'),
    route: 'PATCH /staff/{user_id}',
    successText: 'Account updated',
  },
  {
    name: 'Disable account',
    getPath: getStaffPath,
    buttons: [/^Disable account/],
    submit: () => pressDialogButton('Disable Marta Reis?', 'Disable account'),
    route: 'PATCH /staff/{user_id}',
    successText: 'Account disabled',
  },
  {
    name: 'Enable account',
    getPath: getStaffPath,
    arrange: () => Object.assign(server.guide, { active: false }),
    buttons: [/^Enable account/],
    submit: () => pressDialogButton('Enable Marta Reis?', 'Enable account'),
    route: 'PATCH /staff/{user_id}',
    successText: 'Account enabled',
  },
  {
    name: 'Become a guide',
    getPath: () => `/staff/${server.supervisor.id}`,
    buttons: [/^Become a guide/],
    submit: () => pressDialogButton('Become a guide?', 'Become a guide'),
    route: 'PATCH /staff/{user_id}',
    successText: 'Your role is now Guide',
  },
  {
    name: 'Send a new code',
    getPath: getStaffPath,
    buttons: [/^Send a new code/],
    submit: () => pressDialogButton('Send a new code?', 'Send a new code'),
    route: 'POST /staff/{user_id}/invitation',
    successText: /^Code .* marta@example.com/,
  },
  {
    name: 'Delete invitation',
    getPath: getStaffPath,
    arrange: () => Object.assign(server.guide, { is_activated: false, invitation: buildInvitation() }),
    buttons: [/^Delete invitation/],
    submit: () => pressDialogButton(/^Delete the invitation/, 'Delete invitation'),
    route: 'DELETE /staff/{user_id}',
    successText: 'Invitation deleted',
  },
  {
    name: 'Add a passkey',
    getPath: () => '/account',
    submit: () => pressButton('Add a passkey'),
    route: 'POST /auth/passkeys',
    successText: 'Passkey added',
  },
  {
    name: 'Remove passkey',
    getPath: () => '/account',
    arrange: () => server.database.passkeys.push(buildPasskey({ name: 'Tablet' })),
    buttons: ['Remove Tablet'],
    submit: () => pressButton('Remove passkey'),
    route: 'DELETE /auth/passkeys/{passkey_id}',
    successText: 'Passkey removed',
  },
];

// No read reveals a password or another phone's session.
const FORMS_WITHOUT_LOOKUP = [
  {
    name: 'Change password',
    getPath: () => '/account/password',
    fields: { 'Current password': 'an old password', 'New password': 'a new password' },
    submit: () => pressButton('Save password'),
    route: 'POST /auth/password',
    successText: 'Password changed',
  },
  {
    name: 'Activation',
    getPath: () => '/auth/activate',
    appOptions: { user: null },
    fields: {
      'Partner code': 'LISBON',
      Username: 'marta',
      'Invitation code': 'K7M4-QX2B',
      'New password': 'a new password',
    },
    submit: () => pressButton('Set password and sign in'),
    route: 'POST /auth/activate',
    successText: 'Sintra Palaces',
  },
  {
    name: 'Cut off a lost phone',
    getPath: getStaffPath,
    buttons: [/^Cut off a lost phone/],
    submit: () => pressButton('Sign them out'),
    route: 'POST /staff/{user_id}/revoke-devices',
    successText: 'Signed out, passkeys removed',
  },
  {
    name: 'Cut off a lost phone in Your account',
    getPath: () => '/account',
    buttons: [/^Cut off a lost phone/],
    submit: () => pressButton('Sign them out'),
    route: 'POST /auth/revoke-devices',
    successText: 'Other phones signed out, passkeys removed',
  },
];

async function submitUnconfirmed({
  getPath,
  arrange,
  appOptions,
  fields = {},
  checkboxes = [],
  buttons = [],
  radios = [],
  submit,
  route,
}) {
  arrange?.();
  await renderApp(server, { user: server.supervisor, initialUrl: getPath(), ...appOptions });
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  for (const checkboxName of checkboxes) await pressCheckbox(checkboxName);
  for (const buttonName of buttons) await pressButton(buttonName);
  for (const radioName of radios) await pressRadio(radioName);
  await submitWithLostResponse(server, route, submit);
}

it.each([...FORMS_WITH_LOOKUP, ...FORMS_WITHOUT_LOOKUP])(
  '$name succeeds on a retry, and sends no different request',
  async (form) => {
    await submitUnconfirmed(form);

    await form.submit();

    expect(await screen.findByText(form.successText)).toBeOnTheScreen();
    expect(new Set(server.listRequests(form.route).map((request) => JSON.stringify(request))).size).toBe(1);
  },
);

it.each(FORMS_WITH_LOOKUP)('$name succeeds without a retry once the server is reachable', async (form) => {
  await submitUnconfirmed(form);

  await waitForSaveLookup();

  expect(await screen.findByText(form.successText)).toBeOnTheScreen();
  expect(screen.queryByText(UNCONFIRMED_TEXT)).not.toBeOnTheScreen();
});
