import * as v from 'valibot';

import { isRepeating, listSeriesDates, MAX_SERIES_TOUR_COUNT, NO_REPEAT } from '../series';
import { parseTimeInput } from '../timeInput';
import { createCountSchema, createNameSchema, createOptionalTextSchema, singleLineText } from './textFields';

export const TOUR_FORM_SCHEMA = v.object({
  name: createNameSchema('Enter a name for the tour.'),
  tour_date: v.string(),
  departure_time: v.pipe(
    singleLineText,
    v.transform(parseTimeInput),
    v.string('Enter a time such as 08:30.'),
  ),
  meeting_point: createOptionalTextSchema(120),
  capacity: createCountSchema(1000),
});

/** Returns the error of the end date for the `dates` of a series, or null. */
export function describeSeriesError(dates) {
  if (dates.length < 2) return 'Choose a later date, so that the tour repeats.';
  if (dates.length <= MAX_SERIES_TOUR_COUNT) return null;
  return `Choose an earlier date, for ${MAX_SERIES_TOUR_COUNT} tours at most.`;
}

function hasValidEndDate(values) {
  return !isRepeating(values) || describeSeriesError(listSeriesDates(values)) === null;
}

export const NEW_TOUR_FORM_SCHEMA = v.pipe(
  v.object({ ...TOUR_FORM_SCHEMA.entries, weekdays: v.array(v.number()), end_date: v.nullable(v.string()) }),
  v.forward(v.check(hasValidEndDate), ['end_date']),
  v.transform((values) => (isRepeating(values) ? values : { ...values, ...NO_REPEAT })),
);
