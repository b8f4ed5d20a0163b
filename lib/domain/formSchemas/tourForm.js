import * as v from 'valibot';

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
