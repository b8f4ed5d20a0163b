import { formatCount } from './counts';

const ERROR_TEXT_BY_CODE = {
  // Server codes
  account_activated: 'They have already used their invitation. Disable the account instead.',
  account_disabled: 'Access revoked – contact your partner',
  capacity_exceeded: 'There aren’t enough seats on this tour.',
  duplicate_booking_ref: 'Another guest on this tour has this reference. Change it, or leave it blank.',
  duplicate_username: 'Someone already has this username. Choose another.',
  email_missing: 'Add an email address first.',
  guest_checked_in:
    'This guest is checked in. If they aren’t aboard, set them back to booked, then delete them.',
  id_conflict: 'This couldn’t be saved. Close the form, then enter it again.',
  internal_error: 'Something went wrong on the server. Try again, and report it if it keeps happening.',
  invalid_credentials: 'Invalid credentials',
  invalid_input: 'The server didn’t accept this. Check what you entered.',
  invalid_passkey: 'That passkey couldn’t be verified. Try again.',
  last_supervisor: 'Your team needs one active supervisor. Make someone else a supervisor first.',
  method_not_allowed: 'The server didn’t understand this version of the app. Check for an update.',
  nonexistent_time: 'The clocks skip this time on that date. Choose another.',
  not_found: 'This has been deleted on another phone.',
  payload_too_large: 'That is too much to send at once.',
  permission_denied: 'Only a supervisor can do this.',
  service_unavailable: 'The server is having trouble. Try again in a moment.',
  session_expired: 'Your session has ended. Sign in again, and any unsent check-ins will sync.',
  status_unchanged: 'The guest already has this status. Choose another, or No change.',
  too_many_attempts: 'Too many attempts. Try again later, or ask a supervisor for a new code.',
  tour_changed: 'Someone is still changing this tour. Wait a moment, then try again.',
  tour_closed: 'The manifest has been closed, so this tour can’t be changed.',
  tour_has_checked_in_guests: 'This tour can’t be deleted, because a guest is checked in.',
  tour_not_closed: 'This tour has been reopened, so statuses can be changed directly.',
  wrong_password: 'That isn’t your current password.',

  // Device codes
  actions_pending: 'Your latest changes haven’t synced yet. Try again in a moment.',
  bookings_added: 'Not deleted yet: this tour has new bookings. Check, then confirm again.',
  close_summary_changed: 'The guest list has changed. Check it again, then confirm.',
  guest_ambiguous: 'Several guests match. Tap the one that this note is about.',
  guest_unmatched: 'No guest matches. Correct the name, or clear it for a note about the whole tour.',
  invalid_transition: 'This guest’s status has just changed. Check it, then try again.',
  late_changes_added: 'More changes have just synced, and reopening records them too. Check, then try again.',
  network_unavailable: 'Can’t reach the server. Check your signal, then try again.',
  passkey_biometrics_required: 'Passkeys need Face ID or Touch ID. Turn it on, or use your password.',
  passkey_exists: 'This phone already has a passkey for your account.',
  passkey_failed: 'This phone couldn’t use a passkey. Check that it has a screen lock, or use your password.',
  passkey_missing: 'This phone has no passkey yet. Sign in with your password, then add one in Settings.',
  passkey_rejected: 'Invalid credentials. That passkey may have been removed, so use your password.',
  passkey_unsupported: 'This phone doesn’t support passkeys. Use your password.',
  queue_corrupt: 'Unsent changes on this phone were damaged and can’t be sent. Check your latest check-ins.',
  record_corrupt: 'Some saved data was damaged and will be downloaded again. Your unsent changes are safe.',
  restore_failed: 'Your session couldn’t be opened. Sign in again, and any unsent check-ins will sync.',
  request_timed_out: 'The server is taking too long to answer. Check your signal, then try again.',
  save_missing: 'This hasn’t been saved. Try again.',
  save_unconfirmed: 'Couldn’t confirm that this was saved. Check your signal. It’s safe to try again.',
  share_failed: 'This phone couldn’t share the file. Check that it has free space, then try again.',
  storage_read_failed: 'This phone’s storage couldn’t be read. Nothing was deleted. Restart the app.',
  storage_write_failed: 'This phone’s storage is full. Free up some space so that changes can be saved.',
  sync_incomplete: 'Some lists couldn’t be updated. Try again in a moment.',
  token_store_failed: 'This phone’s secure storage isn’t available. You may need to sign in again.',
};

const INVALID_PASSWORD_TEXT = 'This is too long or has a hidden character. Type it instead of pasting it.';
const INVALID_INPUT_TEXT_BY_FIELD = {
  current_password: INVALID_PASSWORD_TEXT,
  email: 'Mail can’t be sent to this address. Check its dots, its symbols and the part after the @.',
  invitation_code: 'This is too long for a code. Enter only the code from your email.',
  new_password: INVALID_PASSWORD_TEXT,
  phone: 'This number has too many digits. Check it.',
  tour_date: 'Choose a date between the years 2000 and 2100.',
};

export function describeErrorCode(code) {
  return ERROR_TEXT_BY_CODE[code] ?? 'Something went wrong. Try again.';
}

export function describeFieldError(code, fieldName) {
  return (code === 'invalid_input' && INVALID_INPUT_TEXT_BY_FIELD[fieldName]) || describeErrorCode(code);
}

export function formatThrottleMessage(minuteCount) {
  return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}, or ask a supervisor for a new code.`;
}
