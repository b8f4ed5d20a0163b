import { formatTimestampPhrase, formatTourWithDeparture } from './dates';
import { describeErrorCode } from './errors';
import { describeOutage } from './outages';

function describeOldPassAction({ guest, tour, isOnTour }, clock) {
  if (!isOnTour) return `Now for ${formatTourWithDeparture(tour, clock)}`;
  if (guest.status === 'checked_in')
    return `Already checked in ${formatTimestampPhrase(guest.checked_in_at, clock)}`;
  if (guest.status === 'rejected') return `Rejected: ${guest.reject_reason}`;
  return 'Check their ID, then tap to check in';
}

/**
 * Returns the banner for a scan result. `severity` selects its color, haptic pattern and sound.
 * `isDaySearch` says that the passes of all tours of a day are valid.
 */
export function describeScanResult(scanResult, { clock, outage, isDaySearch }) {
  const { kind, guest, tour, actorName, errorCode } = scanResult;
  const describeRefusal = (title, detail) => ({
    severity: 'error',
    title,
    guestName: guest?.full_name,
    detail,
  });

  switch (kind) {
    case 'valid': {
      const summary = `Checked in · Party of ${guest.party_size}`;
      return {
        severity: 'success',
        title: guest.full_name,
        detail: isDaySearch ? `${summary}\n${formatTourWithDeparture(tour, clock)}` : summary,
        remark: guest.remark,
      };
    }
    case 'duplicate':
      return {
        severity: 'warning',
        title: `Already checked in ${formatTimestampPhrase(guest.checked_in_at, clock)}`,
        guestName: guest.full_name,
        detail: actorName && `by ${actorName}`,
        remark: guest.remark,
      };
    case 'rejected':
      return describeRefusal('Guest is rejected', guest.reject_reason);
    case 'other_tour':
      return describeRefusal(
        isDaySearch ? 'Not on this day' : 'Not on this tour',
        `This pass is for ${tour ? formatTourWithDeparture(tour, clock) : 'a different tour'}`,
      );
    case 'pass_replaced':
      return describeRefusal('This pass was replaced', describeOldPassAction(scanResult, clock));
    case 'booking_moved':
      return describeRefusal(
        scanResult.isOnTour ? 'Old pass, moved to this tour' : 'This booking has moved',
        describeOldPassAction(scanResult, clock),
      );
    case 'unknown_guest':
      return describeRefusal(
        'Booking not found',
        outage
          ? `${describeOutage(outage).cause}, so a new booking may be missing`
          : 'This pass isn’t on the guest list',
      );
    case 'tour_closed':
      return describeRefusal('The manifest is closed', 'Record a late guest with an override note');
    case 'save_failed':
      return describeRefusal('Not checked in', describeErrorCode(errorCode));
    default:
      return describeRefusal('Unrecognized code', 'This isn’t a Tour Check pass');
  }
}

/** The text of a banner, for screen readers. */
export function formatScanAnnouncement({ title, guestName, detail, remark }) {
  return [title, guestName, detail, remark].filter(Boolean).join('. ');
}
