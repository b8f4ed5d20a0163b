import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getTourPath } from '../../components/navigation';
import { TourForm } from '../../components/tours/TourForm';
import { shiftDate } from '../../lib/domain/calendar';
import { showToast } from '../../lib/feedback/toasts';
import { useDateParam } from '../../lib/hooks/useDateParam';
import { useSession } from '../../lib/hooks/useSession';
import { useTourRecord } from '../../lib/hooks/useTourView';

/** A copy is for the day after `sourceTour`, unless that day is before `date`. */
function selectInitialDate(date, sourceTour) {
  return sourceTour && sourceTour.tour_date >= date ? shiftDate(sourceTour.tour_date, 1) : date;
}

export default function NewTourScreen() {
  const { createTour } = useSession();
  const date = useDateParam();
  const sourceTour = useTourRecord(useLocalSearchParams().sourceTourId)?.tour;
  // One id for every attempt, so that a retry creates no duplicate.
  const [tourId] = useState(() => randomUUID());

  function handleSuccess() {
    router.replace(getTourPath(tourId));
    showToast({ message: 'Tour created' });
  }

  return (
    <TourForm
      title={sourceTour ? 'Copy tour' : 'New tour'}
      date={selectInitialDate(date, sourceTour)}
      sourceTour={sourceTour}
      onSubmit={(values) => createTour(tourId, values)}
      onSuccess={handleSuccess}
    />
  );
}
