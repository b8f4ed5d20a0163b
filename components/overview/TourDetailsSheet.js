import { useAccount } from '../../lib/hooks/session/useAccount';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { formatPeople, formatSeatsLeft } from '../../lib/text/counts';
import { formatFullTimestamp, formatTimeZone } from '../../lib/text/dates';
import { openTour, openTourCopy } from '../navigation';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

/** The tour's details in full, with the supervisor's way to the Tour editor. */
export function TourDetailsSheet({ tour, totals, onClose }) {
  const { isSupervisor } = useAccount();
  const timeFormat = useTimeFormat();

  function handleEdit() {
    onClose();
    openTour(tour.id, 'edit');
  }

  function handleCopy() {
    onClose();
    openTourCopy(tour.id);
  }

  return (
    <Sheet title={tour.name} onClose={onClose}>
      <RowGroup>
        <Row
          leading={<IconTile icon="time-outline" />}
          title={formatFullTimestamp(tour.departure_at, timeFormat)}
          subtitle={formatTimeZone(timeFormat.timeZone)}
        />
        {tour.meeting_point && (
          <Row
            leading={<IconTile icon="location-outline" />}
            title="Meeting point"
            subtitle={tour.meeting_point}
          />
        )}
        <Row
          leading={<IconTile icon="people-outline" />}
          title={formatSeatsLeft(tour.capacity - totals.pax_expected)}
          subtitle={`${formatPeople(totals.pax_expected)} booked, capacity ${tour.capacity}`}
        />
      </RowGroup>
      {isSupervisor && tour.status === 'open' && (
        <Button label="Edit tour" icon="create-outline" onPress={handleEdit} />
      )}
      {isSupervisor && tour.status === 'closed' && (
        <Button label="Copy to another date" icon="copy-outline" onPress={handleCopy} />
      )}
    </Sheet>
  );
}
