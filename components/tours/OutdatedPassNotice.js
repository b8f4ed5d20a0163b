import { parseTimeInput } from '../../lib/domain/timeInput';
import { convertToTimeZone } from '../../lib/domain/timeZone';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { formatFullTimestamp } from '../../lib/text/dates';
import { Notice } from '../ui/Notice';

const TITLE = 'Sent passes show the old departure';

/** Warns while the Tour editor's `fieldValues` move the departure of a tour that has bookings. */
export function OutdatedPassNotice({ tourView: { tour, guests }, fieldValues }) {
  const timeFormat = useTimeFormat();
  const { date, time } = convertToTimeZone(tour.departure_at, timeFormat.timeZone);
  const isMoved = fieldValues.tour_date !== date || parseTimeInput(fieldValues.departure_time) !== time;
  const isVisible = isMoved && guests.length > 0;
  useAnnouncement(isVisible ? TITLE : null);

  if (!isVisible) return null;
  return (
    <Notice
      tone="warning"
      title={TITLE}
      message={`They still scan, but say ${formatFullTimestamp(tour.departure_at, timeFormat)}. Tell your guests, or share the passes again.`}
    />
  );
}
