import { formatNumber } from '../../lib/domain/digits';
import { countFreeSeats } from '../../lib/domain/totals';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { formatPeople, formatSeatsLeft } from '../../lib/text/counts';
import { formatFullTimestamp, formatTimeZone } from '../../lib/text/dates';
import { describeTourSpreadsheet } from '../../lib/text/spreadsheets';
import { openTour, openTourCopy } from '../navigation';
import { SpreadsheetMenu } from '../tourParts/SpreadsheetMenu';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

/** The tour's menu: its details in full, and the actions on the whole tour. */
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
          leading={<IconTile icon="time-outline" tone="neutral" />}
          title={formatFullTimestamp(tour.departure_at, timeFormat)}
          subtitle={formatTimeZone(timeFormat.timeZone)}
        />
        {tour.meeting_point && (
          <Row
            leading={<IconTile icon="location-outline" tone="neutral" />}
            title="Meeting point"
            subtitle={tour.meeting_point}
          />
        )}
        <Row
          leading={<IconTile icon="people-outline" tone="neutral" />}
          title={formatSeatsLeft(countFreeSeats(tour, totals))}
          subtitle={`${formatPeople(totals.pax_expected)} booked, capacity ${formatNumber(tour.capacity)}`}
        />
      </RowGroup>
      <SpreadsheetMenu spreadsheets={[describeTourSpreadsheet(tour, timeFormat.timeZone)]} onShared={onClose}>
        {isSupervisor && (
          <Row
            aria-label="Copy tour"
            leading={<IconTile icon="copy-outline" />}
            title="Copy tour"
            subtitle="To other dates, no guests"
            hasChevron
            onPress={handleCopy}
          />
        )}
      </SpreadsheetMenu>
      {isSupervisor && tour.status === 'open' && (
        <Button label="Edit tour" icon="create-outline" onPress={handleEdit} />
      )}
    </Sheet>
  );
}
