import { shiftDate } from '../../lib/domain/calendar';
import { showToast } from '../../lib/feedback/toasts';
import { useNewRowId } from '../../lib/hooks/forms/useNewRowId';
import { useSession } from '../../lib/hooks/session/useSession';
import { useTourRecord } from '../../lib/hooks/tours/useTourView';
import { replaceWithTour } from '../navigation';
import { TourForm } from './TourForm';

/** A copy is for the day after `sourceTour`, unless that day is before `date`. */
function selectInitialDate(date, sourceTour) {
  return sourceTour && sourceTour.tour_date >= date ? shiftDate(sourceTour.tour_date, 1) : date;
}

export function NewTourScreen({ date, sourceTourId }) {
  const { createTour } = useSession().tours;
  const sourceTour = useTourRecord(sourceTourId)?.tour;
  const tourId = useNewRowId();

  function handleSuccess() {
    replaceWithTour(tourId);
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
