import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatCount } from '../../lib/text/counts';
import { formatShortDate } from '../../lib/text/dates';
import { describeSeriesDeletion } from '../../lib/text/series';
import { returnToTourList } from '../navigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function formatDeleteConfirmation(bookingCount) {
  if (bookingCount === 0) return 'The tour is removed from every phone. This can’t be undone.';
  const bookings = bookingCount === 1 ? 'booking' : formatCount(bookingCount, 'booking');
  return `The tour and its ${bookings} are removed, and every QR pass for it stops working. This can’t be undone.`;
}

/** For a tour of a series, it also offers the later tours, which have a confirmation of their own. */
export function DeleteTourDialog({ tourView, onClose }) {
  const { tour } = tourView;
  const bookingCount = tourView.guests.length;
  const { tours, series } = useSession();
  const { today } = useClock();
  const [includesLaterTours, setIncludesLaterTours] = useState(false);

  function reportDeletion(message) {
    returnToTourList();
    showToast({ subject: tour.name, message });
  }

  if (includesLaterTours) {
    const keptTours = bookingCount > 0 ? 'Tours with bookings, like this one,' : 'Tours with bookings';
    return (
      <ConfirmDialog
        key="series"
        title="Delete this and later tours?"
        message={`${tour.name} stops repeating from ${formatShortDate(tour.tour_date, today)}. ${keptTours} are kept. This can’t be undone.`}
        confirmLabel="Delete tours"
        isDestructive
        onConfirm={() => series.deleteSeries(tour)}
        onSuccess={(counts) => reportDeletion(describeSeriesDeletion(counts))}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      title={`Delete ${tour.name}?`}
      message={formatDeleteConfirmation(bookingCount)}
      confirmLabel={tour.series_id ? 'Delete only this tour' : 'Delete tour'}
      alternativeLabel={tour.series_id && 'This and later ones…'}
      isDestructive
      onConfirm={() => tours.deleteTour(tourView)}
      onAlternative={() => setIncludesLaterTours(true)}
      onSuccess={() => reportDeletion('Tour deleted')}
      onClose={onClose}
    />
  );
}
