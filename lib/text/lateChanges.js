import { formatNumber } from '../domain/digits';
import { formatCount } from './counts';
import { formatTimestamp, formatTimestampPhrase } from './dates';
import { joinDetails } from './details';
import { STATUS_TEXT } from './statuses';

/** "5 check-ins synced after the close". Any other status among them makes them "changes". */
export function formatLateChangeCount(lateChanges) {
  const noun = lateChanges.every(({ to_status }) => to_status === 'checked_in') ? 'check-in' : 'change';
  return `${formatCount(lateChanges.length, noun)} synced after the close`;
}

export function describeHeadCountChange({ addedCount, removedCount }) {
  const formatSubject = (count) => formatCount(count, 'person is', 'people are');
  const sentences = [
    addedCount > 0 && `${formatSubject(addedCount)} not counted yet.`,
    removedCount > 0 && `${formatSubject(removedCount)} still counted as aboard.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Not recorded yet.';
}

function formatLateAction({ method, to_status }) {
  if (to_status === 'no_show') return 'Marked not aboard';
  return method === 'scan' ? 'Scanned' : STATUS_TEXT[to_status].historyTitle;
}

/** "Scanned at 15:44", with the reason of a rejection. */
export function describeLateChange(lateChange, clock) {
  const isManualCheckIn = lateChange.method === 'manual' && lateChange.to_status === 'checked_in';
  const action = isManualCheckIn ? 'Checked in by hand' : formatLateAction(lateChange);
  return joinDetails(`${action} ${formatTimestampPhrase(lateChange.at, clock)}`, lateChange.reject_reason);
}

/** "Scanned by Tiago Melo, 15:44", with the reason of a rejection. */
export function describeLateChangeWithActor(lateChange, clock) {
  const { actor_name, at, reject_reason } = lateChange;
  return joinDetails(
    `${formatLateAction(lateChange)} by ${actor_name}, ${formatTimestamp(at, clock)}`,
    reject_reason,
  );
}

/** Like describeLateChangeWithActor, with only the first word of `actor_name`, to fit beside a chip. */
export function describeLateChangeBriefly(lateChange, clock) {
  return describeLateChangeWithActor(
    { ...lateChange, actor_name: lateChange.actor_name.split(' ')[0] },
    clock,
  );
}

/** `recordedCount` differs from the request when a colleague has resolved some of the late changes first. */
export function describeResolution({ resolution, requestedCount, recordedCount }) {
  if (resolution === 'discard') {
    return recordedCount === 0
      ? `${formatCount(requestedCount, 'change')} discarded`
      : `${formatNumber(recordedCount)} of ${formatNumber(requestedCount)} had already been recorded on another phone.`;
  }
  return recordedCount === requestedCount
    ? `${formatCount(recordedCount, 'override')} recorded`
    : `${formatNumber(recordedCount)} of ${formatNumber(requestedCount)} recorded. The rest had just been discarded or changed on another phone.`;
}
