import {
  confirmDialog,
  getTab,
  INVITED_GUIDE,
  openOwnAccount,
  openStaffAccount,
  submitInvitationForm,
} from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { captureScreen } from '../support/screenshots';
import { getApiUrl } from '../support/server';

const LONG_USERNAME = 'maria.albuquerque.vasconcelos.figueiredo';

/** For states that a healthy server does not reach within a test. */
function stubResponses(phone, path, json, status = 200) {
  return phone.route(`${getApiUrl(0)}${path}`, (route) => route.fulfill({ status, json }));
}

function buildInvitedGuide(template, displayName, status) {
  const username = displayName.split(' ')[0].toLowerCase();
  const invitation = { ...template.invitation, status };
  const email = `${username}@example.com`;
  return { ...template, id: username, username, email, display_name: displayName, invitation };
}

test('staff list, staff account and its dialogs', async ({ partner, openPhone }) => {
  const lena = await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const rui = { ...buildInvitedGuide(lena, 'Rui Santos', 'sent'), active: false };
  const phone = await openPhone({ user: partner.supervisor });
  await stubResponses(phone, '/staff', [
    ...(await partner.supervisor.api.listStaffUsers()),
    buildInvitedGuide(lena, 'Omar Haddad', 'not_sent'),
    buildInvitedGuide(lena, 'Sofia Almeida', 'expired'),
    rui,
  ]);
  await getTab(phone, 'Staff').click();
  await expect(phone.getByText('Not sent')).toBeVisible();
  await captureScreen(phone, 'staff');

  await openStaffAccount(phone, lena);
  await captureScreen(phone, 'staff-account');

  await phone.getByRole('button', { name: 'Disable account' }).click();
  await captureScreen(phone, 'staff-account-disable');

  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Close').click();
  await openStaffAccount(phone, rui);
  await captureScreen(phone, 'staff-account-disabled');
});

test('own staff account, invitation form and unknown account', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.supervisor });
  await openStaffAccount(phone, partner.supervisor);
  await captureScreen(phone, 'staff-account-own');

  await phone.getByRole('button', { name: 'Become a guide' }).click();
  await confirmDialog(phone, 'Become a guide');
  await expect(phone.getByText('Your team needs one active supervisor.')).toBeVisible();
  await captureScreen(phone, 'staff-account-last-supervisor');

  await phone.goto('/staff/unknown');
  await expect(phone.getByText('Account not found')).toBeVisible();
  await captureScreen(phone, 'staff-account-not-found');

  await phone.goto('/staff/invite');
  await submitInvitationForm(phone, {
    display_name: 'Marta Lopes',
    username: 'marta',
    email: 'lopes@example.com',
  });
  await expect(phone.getByText('Someone already has this username.')).toBeVisible();
  await captureScreen(phone, 'staff-invite');
});

test('staff list: offline, loading and failed', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.supervisor });
  await getTab(phone, 'Staff').click();
  await phone.getByText('Marta Reis').waitFor();
  await phone.setAirplaneMode(true);
  await expect(phone.getByText('Changes to staff need a connection.')).toBeVisible();
  await captureScreen(phone, 'staff-offline');

  await phone.reload();
  await expect(phone.getByText('Staff accounts need a connection.')).toBeVisible();
  await captureScreen(phone, 'staff-offline-unloaded');

  await phone.route(`${getApiUrl(0)}/staff`, () => {});
  await phone.setAirplaneMode(false);
  await phone.reload();
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(phone, 'staff-loading');

  await stubResponses(phone, '/staff', { code: 'service_unavailable', message: 'database unavailable' }, 503);
  await phone.reload();
  await expect(phone.getByText('This didn’t load')).toBeVisible();
  await captureScreen(phone, 'staff-failed');
});

test('staff and settings with 80-character names', async ({ partner, openPhone }) => {
  const names = { display_name: LONG_GUEST_NAME, username: LONG_USERNAME };
  await partner.supervisor.api.inviteStaffUser({ ...INVITED_GUIDE, ...names });
  const account = await partner.supervisor.api.getAccount();
  const phone = await openPhone({ user: partner.supervisor });
  await stubResponses(phone, '/auth/me', {
    user: { ...account.user, ...names },
    partner: { ...account.partner, name: LONG_TOUR_NAME },
  });
  await phone.goto('/staff');
  await expect(phone.getByText('Invited')).toBeVisible();
  await captureScreen(phone, 'staff-long-names');

  await openStaffAccount(phone, names);
  await captureScreen(phone, 'staff-account-long-names');

  await getButton(phone, 'Close').click();
  await openOwnAccount(phone);
  await expect(phone.getByText('No passkeys yet')).toBeVisible();
  await captureScreen(phone, 'account-long-names');
});
