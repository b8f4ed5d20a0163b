import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatCount } from '../../lib/text/counts';
import { replaceWithTourCopy, returnToTourList } from '../navigation';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

function describeDeleteRestriction({ tour, totals }) {
  if (tour.status === 'closed') return 'Not possible, because the manifest is closed';
  if (totals.checked_in === 0) return null;
  return `Not possible while ${formatCount(totals.checked_in, 'booking is', 'bookings are')} checked in`;
}

function formatDeleteConfirmation(bookingCount) {
  if (bookingCount === 0) return 'The tour is removed from every phone. This can’t be undone.';
  return `The tour and its ${formatCount(bookingCount, 'booking')} are removed, and every QR pass for it stops working. This can’t be undone.`;
}

/** Copy and Delete, under the fields of the Tour editor. */
export function TourActions({ tourView }) {
  const { tour, guests } = tourView;
  const { deleteTour } = useSession().tours;
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRestriction = describeDeleteRestriction(tourView);
  const deleteEffect =
    guests.length > 0 ? `Also removes its ${formatCount(guests.length, 'booking')}` : 'It has no bookings';

  function handleDeleted() {
    returnToTourList();
    showToast({ subject: tour.name, message: 'Tour deleted' });
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="copy-outline" />}
          title="Copy to another date"
          subtitle="Same details, no guests"
          hasChevron
          onPress={() => replaceWithTourCopy(tour.id)}
        />
        <Row
          leading={<IconTile icon="trash-outline" tone={deleteRestriction ? 'neutral' : 'error'} />}
          title="Delete tour"
          subtitle={deleteRestriction ?? deleteEffect}
          disabled={deleteRestriction !== null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${tour.name}?`}
          message={formatDeleteConfirmation(guests.length)}
          confirmLabel="Delete tour"
          isDestructive
          onConfirm={() => deleteTour(tour.id)}
          onSuccess={handleDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
