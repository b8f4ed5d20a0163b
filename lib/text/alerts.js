import { getCurrentStatus, isWarningAlert } from '../domain/alerts';
import { formatNumber } from '../domain/digits';
import { formatCount, formatPeople } from './counts';
import { formatTime, formatTourWithDeparture } from './dates';
import { joinDetails } from './details';
import { formatCurrentStatus, STATUS_TEXT } from './statuses';

const MAX_LISTED_NAME_COUNT = 3;

function formatReason(rejectReason) {
  return rejectReason ? ` (${rejectReason})` : '';
}

function formatChange({ created_at, to_status, reject_reason }, timeFormat) {
  return `${formatTime(created_at, timeFormat)} ${STATUS_TEXT[to_status].changeNoun}${formatReason(reject_reason)}`;
}

function describeOtherEvent({ guest_name, other_event: event }, timeFormat) {
  if (!event) return `${guest_name}’s status was changed on another phone`;
  const { pastTense } = STATUS_TEXT[event.to_status];
  return `${guest_name} was ${pastTense} by ${event.actor_name} at ${formatTime(event.at, timeFormat)}${formatReason(event.reject_reason)}`;
}

function describePartySizeChange({ guest_name, party_size_change: sizes }) {
  if (!sizes) return '';
  return `You checked in ${guest_name} as a party of ${sizes.from}, but the booking had changed to ${formatPeople(sizes.to)}. Check how many boarded.`;
}

export function formatAlertTitle({ reason, to_status, other_event }) {
  const { changeNoun } = STATUS_TEXT[to_status];
  switch (reason) {
    case 'duplicate_check_in':
      return 'Checked in twice';
    case 'duplicate_rejection':
      return 'Rejected twice';
    case 'party_size_changed':
      return 'The party size changed';
    case 'replaced_event':
      return `You replaced a ${STATUS_TEXT[other_event.to_status].changeNoun}`;
    case 'overwritten':
      return `Your ${changeNoun} was replaced`;
    case 'tour_closed':
      return `A ${changeNoun} synced too late`;
    default:
      return `A ${changeNoun} wasn’t saved`;
  }
}

export function formatAlertMessage(alert, timeFormat) {
  const { guest_name, closed_by_name } = alert;
  const change = formatChange(alert, timeFormat);
  const otherEvent = describeOtherEvent(alert, timeFormat);

  switch (alert.reason) {
    case 'duplicate_check_in':
      return `${otherEvent}, before your ${change} synced. Check that only one party boarded.`;
    case 'duplicate_rejection':
      return `${otherEvent}, before your ${change} synced. Your reason wasn’t saved.`;
    case 'party_size_changed':
      return describePartySizeChange(alert);
    case 'replaced_event':
      return `${otherEvent}. Your ${change} synced later and replaced that. ${describePartySizeChange(alert)}`.trim();
    case 'overwritten':
      return `${otherEvent}.`;
    case 'guest_changed':
    case 'guest_rejected':
    case 'invalid_transition':
      return `${otherEvent}, so your ${change} didn’t apply.`;
    case 'tour_closed':
      return `${closed_by_name ?? 'Someone'} closed the manifest before ${guest_name}’s ${change} could sync.`;
    case 'guest_not_found':
      return `${guest_name}’s booking was deleted or moved before your ${change} could sync.`;
    case 'invalid_qr_token':
      return `${guest_name}’s pass was replaced, and your ${change} used the old one. Check who boarded, then check them in by hand.`;
    default:
      return `The server didn’t accept ${guest_name}’s ${change}. Set the status again.`;
  }
}

/** Replaces the message of a guest_not_found alert when the booking's new `tour` is cached. */
export function formatMovedBookingMessage(alert, tour, clock) {
  return `${alert.guest_name}’s booking was moved to ${formatTourWithDeparture(tour, clock)} before your ${formatChange(alert, clock)} could sync.`;
}

/** The guest's current status and the tour. `tourView` is null when the tour is not cached. */
export function formatAlertContext(alert, tourView, clock) {
  const status = getCurrentStatus(alert, tourView);
  return joinDetails(
    status && formatCurrentStatus(status),
    tourView ? formatTourWithDeparture(tourView.tour, clock) : alert.tour_name,
  );
}

export function selectAlertTone(alerts) {
  return alerts.every(isWarningAlert) ? 'warning' : 'error';
}

export function formatAlertCount(alertCount) {
  return `${formatCount(alertCount, 'change needs', 'changes need')} your attention`;
}

export function summarizeAlerts(alerts) {
  if (alerts.length > 1) return formatAlertCount(alerts.length);
  return `${formatAlertTitle(alerts[0])}: ${alerts[0].guest_name}`;
}

export function listAlertGuestNames(alerts) {
  const names = [...new Set(alerts.map((alert) => alert.guest_name))];
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${formatNumber(remainingCount)} more` : listedNames;
}
