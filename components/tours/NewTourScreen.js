import { shiftDate } from '../../lib/domain/calendar';
import { TOUR_FORM_SCHEMA } from '../../lib/domain/formSchemas/tourForm';
import { showToast } from '../../lib/feedback/toasts';
import { useCreateForm } from '../../lib/hooks/forms/useCreateForm';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useTourRecord } from '../../lib/hooks/tours/useTourView';
import { EMPTY_TOUR_FIELDS, formatTourFields } from '../../lib/text/editorFields';
import { replaceWithTour } from '../navigation';
import { TourForm } from './TourForm';

/** A copy is for the day after `sourceTour`, unless that day is before `date`. */
function selectInitialDate(date, sourceTour) {
  return sourceTour && sourceTour.tour_date >= date ? shiftDate(sourceTour.tour_date, 1) : date;
}

function handleTourCreated(tour) {
  replaceWithTour(tour.id);
  showToast({ message: 'Tour created' });
}

export function NewTourScreen({ date, sourceTourId }) {
  const { createTour, updateTour } = useSession().tours;
  const timeFormat = useTimeFormat();
  const sourceTour = useTourRecord(sourceTourId)?.tour;
  const initialFields = sourceTour ? formatTourFields(sourceTour, timeFormat) : EMPTY_TOUR_FIELDS;
  const { form } = useCreateForm({
    schema: TOUR_FORM_SCHEMA,
    defaultValues: { ...initialFields, tour_date: selectInitialDate(date, sourceTour) },
    createRow: createTour,
    updateRow: (tour, edits) => updateTour(tour.id, edits),
    onSuccess: handleTourCreated,
  });

  return <TourForm form={form} title={sourceTour ? 'Copy tour' : 'New tour'} autoFocus={!sourceTour} />;
}
