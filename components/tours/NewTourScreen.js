import { useRef } from 'react';

import { shiftDate } from '../../lib/domain/calendar';
import { isRepeating } from '../../lib/domain/series';
import { showToast } from '../../lib/feedback/toasts';
import { useNewTourForm } from '../../lib/hooks/forms/useNewTourForm';
import { useClock } from '../../lib/hooks/session/useClock';
import { useTourRecord } from '../../lib/hooks/tours/useTourView';
import { EMPTY_TOUR_FIELDS, formatTourFields } from '../../lib/text/editorFields';
import { describeSkippedTime, describeTourCreation, formatSeriesSubmitLabel } from '../../lib/text/series';
import { replaceStackWithTour, returnToTourList } from '../navigation';
import { RepeatFields } from './RepeatFields';
import { TourForm } from './TourForm';

/** A copy is for the day after `sourceTour`, unless that day is before `date`. */
function selectInitialDate(date, sourceTour) {
  return sourceTour && sourceTour.tour_date >= date ? shiftDate(sourceTour.tour_date, 1) : date;
}

function describeNameConflict(savedTour, { name }) {
  if (savedTour.name === name) return null;
  return {
    title: `${savedTour.name} was already created`,
    message: `Your earlier save went through. Is ${name} a correction of it, or another tour?`,
    confirmLabel: 'Correct the tour',
    alternativeLabel: 'Save as another tour',
  };
}

function handleCreated(tour) {
  if (tour.series_id) {
    returnToTourList();
    showToast({ subject: tour.name, message: describeTourCreation(tour) });
  } else {
    replaceStackWithTour(tour.id);
    showToast({ message: describeTourCreation(tour) });
  }
}

export function NewTourScreen({ date, sourceTourId }) {
  const screenRef = useRef(null);
  const clock = useClock();
  const sourceTour = useTourRecord(sourceTourId)?.tour;
  const tourFields = sourceTour ? formatTourFields(sourceTour, clock) : EMPTY_TOUR_FIELDS;
  const { form, seriesDates, refusedDate } = useNewTourForm({
    initialFields: { ...tourFields, tour_date: selectInitialDate(date, sourceTour) },
    describeConflict: describeNameConflict,
    onSuccess: handleCreated,
  });

  return (
    <TourForm
      ref={screenRef}
      form={form}
      title={sourceTour ? 'Copy tour' : 'New tour'}
      submitLabel={isRepeating(form.fieldValues) ? formatSeriesSubmitLabel(seriesDates) : undefined}
      timeErrorMessages={refusedDate && { nonexistent_time: describeSkippedTime(refusedDate, clock.today) }}
      autoFocus={!sourceTour}
    >
      <RepeatFields
        form={form}
        seriesDates={seriesDates}
        scrollIntoView={() => screenRef.current.scrollToEnd()}
      />
    </TourForm>
  );
}
