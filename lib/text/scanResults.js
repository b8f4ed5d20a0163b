import { formatTimestampPhrase, formatTourWithDeparture } from './dates';
import { joinDetails } from './details';
import { describeErrorCode } from './errors';

/** Returns the banner for a scan result. `severity` selects its color, haptic pattern and sound. */
export function describeScanResult({ kind, guest, tour, actorName, errorCode }, { clock, isOnline }) {
  switch (kind) {
    case 'valid':
      return {
        severity: 'success',
        title: guest.full_name,
        detail: `Checked in · Party of ${guest.party_size}`,
        remark: guest.remark,
      };
    case 'duplicate':
      return {
        severity: 'warning',
        title: `Already checked in ${formatTimestampPhrase(guest.checked_in_at, clock)}`,
        detail: joinDetails(guest.full_name, actorName && `by ${actorName}`),
        remark: guest.remark,
      };
    case 'rejected':
      return {
        severity: 'error',
        title: 'Guest is rejected',
        detail: [guest.reject_reason, guest.full_name].filter(Boolean).join('\n'),
      };
    case 'other_tour':
      return {
        severity: 'error',
        title: 'Not on this tour',
        detail: `This pass is for ${tour ? formatTourWithDeparture(tour, clock) : 'a different tour'}`,
      };
    case 'unknown_guest':
      return {
        severity: 'error',
        title: 'Booking not found',
        detail: isOnline
          ? 'This pass isn’t on the guest list'
          : 'You’re offline, so a new booking may be missing',
      };
    case 'save_failed':
      return { severity: 'error', title: 'Not checked in', detail: describeErrorCode(errorCode) };
    default:
      return { severity: 'error', title: 'Unrecognized code', detail: 'This isn’t a Tour Check pass' };
  }
}

/** The text of a banner, for screen readers. */
export function formatScanAnnouncement({ title, detail, remark }) {
  return [title, detail, remark].filter(Boolean).join('. ');
}
