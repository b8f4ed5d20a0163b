import { useDeferredValue, useState } from 'react';

import { findNextDeparture, isOverdue } from '../../lib/domain/tourList';
import { useClock } from '../../lib/hooks/session/useClock';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { formatOverdueTime } from '../../lib/text/dates';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { NextTourCard } from './NextTourCard';
import { TourRow } from './TourRow';

// Lower bounds of a TourRow's height with its gap, and of the header, summary and tab bar together.
const MIN_ROW_HEIGHT = 90;
const MIN_BARS_HEIGHT = 260;

/** The cards of a result of useTourList. `onNextTourLayout` is for the tour that is next at the first render. */
export function TourCards({ date, tourList, onNextTourLayout }) {
  const { today, nowMs } = useClock();
  const { tours, previousDayOpenTours, refreshedAt } = tourList;
  const nextTour = date === today ? findNextDeparture(tours, nowMs) : null;
  const hasPreviousDayOpenTours = previousDayOpenTours.length > 0;
  // An open tour of yesterday may still be boarding, so it must not scroll out of view.
  const scrollTargetId = hasPreviousDayOpenTours ? null : nextTour?.id;
  const [initialTargetId] = useState(scrollTargetId);

  // The list opens at its top or centered on `nextTour`. The tours below that view render after the first frame.
  const visibleRowCount = (useWindowSize().height - MIN_BARS_HEIGHT) / MIN_ROW_HEIGHT;
  const initialTourCount = Math.max(visibleRowCount, tours.indexOf(nextTour) + visibleRowCount / 2);
  const renderedTourCount = useDeferredValue(Infinity, Math.ceil(initialTourCount));

  function renderTour(tour) {
    if (tour === nextTour) {
      const isScrollTarget = tour.id === scrollTargetId && tour.id === initialTargetId;
      return (
        <NextTourCard key={tour.id} tour={tour} onLayout={isScrollTarget ? onNextTourLayout : undefined} />
      );
    }
    const overdueText = isOverdue(tour, nowMs) && formatOverdueTime(tour.departure_at, nowMs);
    return <TourRow key={tour.id} tour={tour} overdueText={overdueText} />;
  }

  return (
    <>
      {hasPreviousDayOpenTours && <SectionTitle>Still open from yesterday</SectionTitle>}
      {previousDayOpenTours.map(renderTour)}
      {hasPreviousDayOpenTours && <SectionTitle>Today’s tours</SectionTitle>}
      {tours.slice(0, renderedTourCount).map(renderTour)}
      {refreshedAt && tours.length === 0 && <Text color="textMuted">No tours for this date.</Text>}
    </>
  );
}
