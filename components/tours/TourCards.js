import { useState } from 'react';

import { findNextDeparture } from '../../lib/domain/tourList';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatCountdown } from '../../lib/text/dates';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { TourCard } from './TourCard';

/** The cards of a result of useTourList. `onNextTourLayout` is for the tour that is next at the first render. */
export function TourCards({ date, tourList, onNextTourLayout }) {
  const { today, nowMs } = useClock();
  const { tours, previousDayOpenTours, refreshedAt } = tourList;
  const nextTour = date === today ? findNextDeparture(tours, nowMs) : null;
  const hasPreviousDayOpenTours = previousDayOpenTours.length > 0;
  // An open tour of yesterday may still be boarding, so it must not scroll out of view.
  const scrollTargetId = hasPreviousDayOpenTours ? null : nextTour?.id;
  const [initialTargetId] = useState(scrollTargetId);

  return (
    <>
      {hasPreviousDayOpenTours && <SectionTitle>Still open from yesterday</SectionTitle>}
      {previousDayOpenTours.map((tour) => (
        <TourCard key={tour.id} tour={tour} />
      ))}
      {hasPreviousDayOpenTours && <SectionTitle>Today’s tours</SectionTitle>}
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
