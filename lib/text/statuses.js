import { formatPeople } from './counts';
import { joinDetails } from './details';

/** The order in which statuses are offered to the user. */
export const STATUS_CHOICE_ORDER = ['checked_in', 'no_show', 'rejected', 'booked'];

export const STATUS_TEXT = {
  booked: {
    label: 'Booked',
    buttonLabel: 'Back to booked',
    historyTitle: 'Set back to booked',
    changeNoun: 'change to booked',
    pastTense: 'set back to booked',
  },
  checked_in: {
    label: 'Checked-in',
    buttonLabel: 'Checked-in',
    historyTitle: 'Checked in',
    changeNoun: 'check-in',
    pastTense: 'checked in',
  },
  no_show: {
    label: 'No-show',
    buttonLabel: 'No-show',
    historyTitle: 'Marked as no-show',
    changeNoun: 'no-show',
    pastTense: 'marked as no-show',
  },
  rejected: {
    label: 'Rejected',
    buttonLabel: 'Rejected',
    historyTitle: 'Rejected',
    changeNoun: 'rejection',
    pastTense: 'rejected',
  },
};

/** Shown above the status buttons, by the guest's current status. It explains the disabled button. */
export const TRANSITION_HINTS = {
  checked_in: 'To mark a no-show, set this guest back to booked first.',
  no_show: 'To reject, set this guest back to booked first.',
  rejected: 'To mark a no-show, set this guest back to booked first.',
};

export function formatCurrentStatus(status) {
  return `Now ${STATUS_TEXT[status].label.toLowerCase()}`;
}

/** Confirms a change that the user has just made. */
export function describeStatusChange(toStatus, partySize) {
  return joinDetails(
    STATUS_TEXT[toStatus].historyTitle,
    toStatus === 'checked_in' && formatPeople(partySize),
  );
}

export function describeStatusFilter(statuses) {
  return statuses.length === 1 ? STATUS_TEXT[statuses[0]].label : `${statuses.length} statuses`;
}

const METHOD_PREFIXES = {
  scan: 'Scanned by',
  manual: 'By hand ·',
  close: 'Manifest closed by',
  override: 'Override note ·',
};

/** The lines under a history entry: how and by whom, why, where, and whether it has synced. */
export function describeEventDetails({ method, actor_name, reject_reason, lat, lng }, isWaitingToSync) {
  const lines = [
    `${METHOD_PREFIXES[method]} ${actor_name}`,
    reject_reason && `Reason: ${reject_reason}`,
    lat !== null && `Location ${lat.toFixed(4)}, ${lng.toFixed(4)}`,
    isWaitingToSync && 'Waiting to sync',
  ];
  return lines.filter(Boolean).join('\n');
}
