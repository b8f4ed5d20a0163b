import { useState } from 'react';

import { formatCount } from '../../lib/text/counts';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { DeleteTourDialog } from './DeleteTourDialog';

function describeDeleteRestriction({ tour, totals }) {
  if (tour.status === 'closed') return 'Not possible, because the manifest is closed';
  if (totals.checked_in === 0) return null;
  return `Not possible while ${formatCount(totals.checked_in, 'booking is', 'bookings are')} checked in`;
}

export function DeleteTourRow({ tourView }) {
  const { guests } = tourView;
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRestriction = describeDeleteRestriction(tourView);
  const deleteEffect =
    guests.length > 0 ? `Also removes its ${formatCount(guests.length, 'booking')}` : 'It has no bookings';

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="trash-outline" tone={deleteRestriction ? 'neutral' : 'error'} />}
          title="Delete tour"
          subtitle={deleteRestriction ?? deleteEffect}
          disabled={deleteRestriction !== null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && <DeleteTourDialog tourView={tourView} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
