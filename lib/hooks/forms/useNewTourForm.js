import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { NEW_TOUR_FORM_SCHEMA } from '../../domain/formSchemas/tourForm';
import { selectValues } from '../../domain/formValues';
import { isRepeating, listSeriesDates, MAX_SERIES_TOUR_COUNT, NO_REPEAT } from '../../domain/series';
import { useSession } from '../session/useSession';
import { useCreateForm } from './useCreateForm';

/** `id` names both the series and its first tour, so the server recognizes a retry whatever its dates. */
function createSeriesIdentity() {
  const tourIds = Array.from({ length: MAX_SERIES_TOUR_COUNT }, () => randomUUID());
  return { id: tourIds[0], tourIds };
}

function omitRepeatValues(values) {
  return selectValues(values, (name) => !(name in NO_REPEAT));
}

/** The form that creates one tour or a series. `refusedDate` is the date that the server's refusal names. */
export function useNewTourForm({ initialFields, describeConflict, onSuccess }) {
  const { tours, series } = useSession();
  const [refusedDate, setRefusedDate] = useState(null);

  function createRow(identity, values) {
    setRefusedDate(null);
    if (!isRepeating(values)) return tours.createTour(identity, omitRepeatValues(values));
    return series.createSeries(identity, values).catch((error) => {
      setRefusedDate(listSeriesDates(values).find((date) => error.message.includes(date)));
      throw error;
    });
  }

  /** No request edits a whole series, so the tours of an unconfirmed save are replaced, unless booked. */
  async function updateRow(tour, edits, { values, createAnotherRow }) {
    if (!tour.series_id && !isRepeating(values)) return tours.updateTour(tour.id, edits);
    const { kept_count } = await series.requestSeriesDeletion(tour);
    return { ...(await createAnotherRow(values)), keptTourCount: kept_count };
  }

  const { form } = useCreateForm({
    schema: NEW_TOUR_FORM_SCHEMA,
    defaultValues: { ...initialFields, ...NO_REPEAT },
    createIdentity: createSeriesIdentity,
    createRow,
    updateRow,
    getStoredValues: (tour) => (tour.series_id ? tour : { ...tour, ...NO_REPEAT }),
    describeConflict,
    onSuccess,
  });

  const { tour_date, weekdays, end_date } = form.fieldValues;
  const seriesDates = useMemo(
    () => listSeriesDates({ tour_date, weekdays, end_date }),
    [tour_date, weekdays, end_date],
  );
  return { form, seriesDates, refusedDate };
}
