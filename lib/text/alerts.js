import { formatCount } from './counts';
import { formatTime } from './dates';
import { STATUS_TEXT } from './statuses';

const MAX_LISTED_NAME_COUNT = 3;

function describeWinningEvent({ guest_name, winning_event: event }, timeFormat) {
  if (!event) return `${guest_name}’s status was changed on another phone`;
  const { pastTense } = STATUS_TEXT[event.to_status];
  return `${guest_name} was ${pastTense} by ${event.actor_name} at ${formatTime(event.at, timeFormat)}`;
}

/** `closedByName` is null when the tour's manifest is not cached. */
export function describeAlert(alert, { timeFormat, closedByName }) {
  const { changeNoun } = STATUS_TEXT[alert.to_status];
  const change = `${formatTime(alert.created_at, timeFormat)} ${changeNoun}`;
  const title = `A ${changeNoun} wasn’t saved`;

  switch (alert.reason) {
    case 'duplicate_check_in':
      return {
        title: 'Checked in twice',
        message: `${describeWinningEvent(alert, timeFormat)}, before your ${change} synced. Check that only one party boarded.`,
      };
    case 'overwritten':
      return {
        title: `Your ${changeNoun} was replaced`,
        message: `${describeWinningEvent(alert, timeFormat)}.`,
      };
    case 'guest_rejected':
    case 'invalid_transition':
      return {
        title,
        message: `${describeWinningEvent(alert, timeFormat)}, so your ${change} didn’t apply.`,
      };
    case 'tour_closed':
      return {
        title,
        message: `${closedByName ?? 'Someone'} closed the manifest before ${alert.guest_name}’s ${change} could sync.`,
      };
    case 'guest_not_found':
      return {
        title,
        message: `${alert.guest_name}’s booking was deleted before your ${change} could sync.`,
      };
    case 'invalid_qr_token':
      return {
        title,
        message: `The code scanned for ${alert.guest_name} isn’t valid. Check them in by hand.`,
      };
    default:
      return {
        title,
        message: `The server didn’t accept ${alert.guest_name}’s ${change}. Set the status again.`,
      };
  }
}

/** The prefilled text of an override note for a change that reached the server after the close. */
export function describeLateChange(alert, timeFormat) {
  const { historyTitle } = STATUS_TEXT[alert.to_status];
  const reason = alert.reject_reason ? ` (${alert.reject_reason})` : '';
  return `${historyTitle} at ${formatTime(alert.created_at, timeFormat)}${reason}. The manifest was closed before this could sync.`;
}

/** A duplicate check-in is a warning, because the guest has the requested status. Other alerts are errors. */
export function selectAlertTone(alerts) {
  return alerts.every((alert) => alert.reason === 'duplicate_check_in') ? 'warning' : 'error';
}

export function formatAlertCount(alertCount) {
  return `${formatCount(alertCount, 'change needs', 'changes need')} your attention`;
}

export function summarizeAlerts(alerts, timeFormat) {
  if (alerts.length > 1) return formatAlertCount(alerts.length);
  return `${describeAlert(alerts[0], { timeFormat }).title}: ${alerts[0].guest_name}`;
}

export function listAlertGuestNames(alerts) {
  const names = [...new Set(alerts.map((alert) => alert.guest_name))];
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}
