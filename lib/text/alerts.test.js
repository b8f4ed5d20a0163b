import { describeAlert, describeLateChange, listAlertGuestNames, summarizeAlerts } from './alerts';

const timeFormat = { timeZone: 'America/Los_Angeles' };
const ALERT = {
  reason: 'tour_closed',
  guest_name: 'Ana',
  to_status: 'checked_in',
  reject_reason: null,
  created_at: '2027-01-08T16:42:00Z',
  winning_event: null,
};

function buildConflictAlert(reason, to_status, winningStatus) {
  const winning_event = { actor_name: 'Tiago', to_status: winningStatus, at: '2027-01-08T16:40:00Z' };
  return { ...ALERT, reason, to_status, winning_event };
}

it.each([
  ['duplicate_check_in', 'checked_in', 'checked_in', 'Ana was checked in by Tiago at 08:40'],
  ['overwritten', 'checked_in', 'booked', 'Ana was set back to booked by Tiago at 08:40'],
  ['invalid_transition', 'no_show', 'checked_in', 'Ana was checked in by Tiago at 08:40'],
  ['guest_rejected', 'checked_in', 'rejected', 'Ana was rejected by Tiago at 08:40'],
])('names the winning change of a %s alert', (reason, toStatus, winningStatus, expectedText) => {
  const { message } = describeAlert(buildConflictAlert(reason, toStatus, winningStatus), { timeFormat });

  expect(message).toContain(expectedText);
});

it.each([
  ['tour_closed', 'Someone closed the manifest before Ana’s 08:42 check-in could sync.'],
  ['guest_not_found', 'Ana’s booking was deleted before your 08:42 check-in could sync.'],
  ['invalid_qr_token', 'The code scanned for Ana isn’t valid. Check them in by hand.'],
  ['guest_rejected', 'Ana’s status was changed on another phone, so your 08:42 check-in didn’t apply.'],
  ['invalid_input', 'The server didn’t accept Ana’s 08:42 check-in. Set the status again.'],
])('names the guest and the cause of a %s alert without a winning change', (reason, expectedMessage) => {
  expect(describeAlert({ ...ALERT, reason }, { timeFormat, closedByName: null }).message).toBe(
    expectedMessage,
  );
});

it('names who closed the manifest when it is cached', () => {
  expect(describeAlert(ALERT, { timeFormat, closedByName: 'Tiago' }).message).toMatch(/^Tiago closed/);
});

it('prefills an override note with the original time and reason', () => {
  const noteText = describeLateChange(
    { ...ALERT, to_status: 'rejected', reject_reason: 'No ID' },
    timeFormat,
  );

  expect(noteText).toBe('Rejected at 08:42 (No ID). The manifest was closed before this could sync.');
});

it.each([
  [1, 'A check-in wasn’t saved: Ana'],
  [2, '2 changes need your attention'],
])('summarizes %i alerts', (alertCount, expectedSummary) => {
  expect(summarizeAlerts(Array(alertCount).fill(ALERT), timeFormat)).toBe(expectedSummary);
});

it('lists three distinct guest names and counts the rest', () => {
  const alerts = ['Ana', 'Ana', 'Bo', 'Cy', 'Di', 'Ed'].map((guest_name) => ({ guest_name }));

  expect(listAlertGuestNames(alerts)).toBe('Ana, Bo, Cy and 2 more');
});
