import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getTourPath } from '../../components/navigation';
import { TourForm } from '../../components/tours/TourForm';
import { showToast } from '../../lib/feedback/toasts';
import { useDateParam } from '../../lib/hooks/useDateParam';
import { useSession } from '../../lib/hooks/useSession';
import { useTourRecord } from '../../lib/hooks/useTourView';

export default function NewTourScreen() {
  const { createTour } = useSession();
  const date = useDateParam();
  const sourceRecord = useTourRecord(useLocalSearchParams().sourceTourId);
  // One id for every attempt, so that a retry creates no duplicate.
  const [tourId] = useState(() => randomUUID());

  function handleSuccess() {
    router.replace(getTourPath(tourId));
    showToast({ message: 'Tour created' });
  }

  return (
    <TourForm
      title="New tour"
      date={date}
      sourceTour={sourceRecord?.tour}
      onSubmit={(values) => createTour(tourId, values)}
      onSuccess={handleSuccess}
    />
  );
}
