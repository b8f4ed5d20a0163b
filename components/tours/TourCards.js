import { useState } from 'react';

import { findNextDeparture } from '../../lib/domain/tourList';
import { useClock } from '../../lib/hooks/useClock';
import { formatCount } from '../../lib/text/counts';
import { formatCountdown } from '../../lib/text/dates';
import { ListStatusBar } from '../sync/ListStatusBar';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { TourCard } from './TourCard';

/** The cards of a result of useTourList. `onNextTourLayout` is for the tour that is next at the first render. */
export function TourCards({ date, tourList, onNextTourLayout }) {
  const { today, nowMs } = useClock();
  const { tours, overnightTours, refreshedAt } = tourList;
  const nextTour = date === today ? findNextDeparture(tours, nowMs) : null;
  const [initialNextTourId] = useState(nextTour?.id);
  const hasOvernightTours = overnightTours.length > 0;

  return (
    <>
      <ListStatusBar
        title={hasOvernightTours ? 'Still open from yesterday' : formatCount(tours.length, 'tour')}
        refreshedAt={refreshedAt}
      />
      {overnightTours.map((tour) => (
        <TourCard key={tour.id} tour={tour} />
      ))}
      {hasOvernightTours && <SectionTitle>Today’s tours</SectionTitle>}
      {tours.map((tour) => (
        <TourCard
          key={tour.id}
          tour={tour}
          countdown={tour === nextTour && formatCountdown(tour.departure_at, nowMs)}
          onLayout={tour.id === initialNextTourId ? onNextTourLayout : undefined}
        />
      ))}
      {refreshedAt && tours.length === 0 && <Text color="textMuted">No tours for this date.</Text>}
    </>
  );
}
