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
function stubResponses(page, path, json, status = 200) {
  return page.route(`${getApiUrl(0)}${path}`, (route) => route.fulfill({ status, json }));
}

function buildInvitedGuide(template, displayName, status) {
  const username = displayName.split(' ')[0].toLowerCase();
  const invitation = { ...template.invitation, status };
  const email = `${username}@example.com`;
  return { ...template, id: username, username, email, display_name: displayName, invitation };
}

test('staff list, staff account and its dialogs', async ({ partner, openApp }) => {
  const lena = await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const rui = { ...buildInvitedGuide(lena, 'Rui Santos', 'sent'), active: false };
  const page = await openApp({ user: partner.supervisor });
  await stubResponses(page, '/staff', [
    ...(await partner.supervisor.api.listStaffUsers()),
    buildInvitedGuide(lena, 'Omar Haddad', 'not_sent'),
    buildInvitedGuide(lena, 'Sofia Almeida', 'expired'),
    { ...buildInvitedGuide(lena, 'Paulo Nunes', 'sent'), is_activated: true },
    rui,
  ]);
  await getTab(page, 'Staff').click();
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'staff');

  await openStaffAccount(page, lena);
  await captureScreen(page, 'staff-account');

  await page.getByRole('button', { name: 'Disable account' }).click();
  await captureScreen(page, 'staff-account-disable');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await openStaffAccount(page, rui);
  await captureScreen(page, 'staff-account-disabled');
});

test('a lost phone, a new code and a deleted invitation', async ({ partner, openApp }) => {
  const lena = await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const page = await openApp({ user: partner.supervisor });
  await openStaffAccount(page, partner.guide);
  await page.getByRole('button', { name: 'Cut off a lost phone' }).click();
  await captureScreen(page, 'staff-account-lost-phone');

  await confirmDialog(page, 'Sign them out');
  await expect(page.getByText('Signed out, passkeys removed')).toBeVisible();
  await captureScreen(page, 'staff-account-signed-out');

  await getButton(page, 'Close').click();
  await openStaffAccount(page, lena);
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await confirmDialog(page, 'Send a new code');
  await expect(page.getByText('Code sent to lena@example.com')).toBeVisible();
  await captureScreen(page, 'staff-account-code-sent');

  await page.getByRole('button', { name: 'Delete invitation' }).click();
  await captureScreen(page, 'staff-account-delete');

  await partner.supervisor.api.deleteInvitedUser(lena.id);
  await expect(page.getByText('This invitation was deleted')).toBeVisible();
  await captureScreen(page, 'staff-account-deleted');
});

test('own staff account, invitation form and unknown account', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  await openStaffAccount(page, partner.supervisor);
  await captureScreen(page, 'staff-account-own');

  await page.getByRole('button', { name: 'Become a guide' }).click();
  await confirmDialog(page, 'Become a guide');
  await expect(page.getByText('Your team needs one active supervisor.')).toBeVisible();
  await captureScreen(page, 'staff-account-last-supervisor');

  await page.goto('/staff/unknown');
  await expect(page.getByText('Account not found')).toBeVisible();
  await captureScreen(page, 'staff-account-not-found');

  await page.goto('/staff/invite');
  await submitInvitationForm(page, {
    display_name: 'Marta Lopes',
    username: 'marta',
    email: 'lopes@example.com',
  });
  await expect(page.getByText('Someone already has this username.')).toBeVisible();
  await captureScreen(page, 'staff-invite');
});

test('staff list without guides', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  const staffUsers = await partner.supervisor.api.listStaffUsers();
  const supervisors = staffUsers.filter(({ role }) => role === 'supervisor');
  await stubResponses(page, '/staff', supervisors);
  await getTab(page, 'Staff').click();
  await expect(page.getByText(/^Nobody yet/)).toBeVisible();
  await captureScreen(page, 'staff-no-guides');
});

test('staff list: offline, loading and failed', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  await getTab(page, 'Staff').click();
  await page.getByText('Marta Reis').waitFor();
  await page.setAirplaneMode(true);
  await expect(page.getByText('Changes to staff need a connection.')).toBeVisible();
  await captureScreen(page, 'staff-offline');

  await page.reload();
  await expect(page.getByText('Staff accounts need a connection.')).toBeVisible();
  await captureScreen(page, 'staff-offline-unloaded');

  await page.route(`${getApiUrl(0)}/staff`, () => {});
  await page.setAirplaneMode(false);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'staff-loading');

  await stubResponses(page, '/staff', { code: 'service_unavailable', message: 'database unavailable' }, 503);
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreen(page, 'staff-failed');
});

test('staff and settings with 80-character names', async ({ partner, openApp }) => {
  const names = { display_name: LONG_GUEST_NAME, username: LONG_USERNAME };
  await partner.supervisor.api.inviteStaffUser({ ...INVITED_GUIDE, ...names });
  const account = await partner.supervisor.api.getAccount();
  const page = await openApp({ user: partner.supervisor });
  await stubResponses(page, '/auth/me', {
    user: { ...account.user, ...names },
    partner: { ...account.partner, name: LONG_TOUR_NAME },
  });
  await page.goto('/staff');
  await expect(page.getByText('Invited')).toBeVisible();
  await captureScreen(page, 'staff-long-names');

  await openStaffAccount(page, names);
  await captureScreen(page, 'staff-account-long-names');

  await getButton(page, 'Close').click();
  await openOwnAccount(page);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await captureScreen(page, 'account-long-names');
});
