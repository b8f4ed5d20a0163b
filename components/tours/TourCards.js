import { useState } from 'react';

import { findNextDeparture } from '../../lib/domain/tourList';
import { useClock } from '../../lib/hooks/useClock';
import { formatCountdown } from '../../lib/text/dates';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { TourCard } from './TourCard';

/** The cards of a result of useTourList. `onNextTourLayout` is for the tour that is next at the first render. */
export function TourCards({ date, tourList, onNextTourLayout }) {
  const { today, nowMs } = useClock();
  const { tours, overnightTours, refreshedAt } = tourList;
  const nextTour = date === today ? findNextDeparture(tours, nowMs) : null;
  const hasOvernightTours = overnightTours.length > 0;
  // An open tour of yesterday may still be boarding, so it must not scroll out of view.
  const scrollTargetId = hasOvernightTours ? null : nextTour?.id;
  const [initialTargetId] = useState(scrollTargetId);

  return (
    <>
      {hasOvernightTours && <SectionTitle>Still open from yesterday</SectionTitle>}
      {overnightTours.map((tour) => (
        <TourCard key={tour.id} tour={tour} />
      ))}
      {hasOvernightTours && <SectionTitle>Today’s tours</SectionTitle>}
      {tours.map((tour) => (
        <TourCard
          key={tour.id}
          tour={tour}
          countdown={tour === nextTour && formatCountdown(tour.departure_at, nowMs)}
          onLayout={tour.id === scrollTargetId && tour.id === initialTargetId ? onNextTourLayout : undefined}
        />
      ))}
      {refreshedAt && tours.length === 0 && <Text color="textMuted">No tours for this date.</Text>}
    </>
  );
}
