import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { describeSeriesError } from '../../lib/domain/formSchemas/tourForm';
import { isRepeating, suggestEndDate } from '../../lib/domain/series';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { describeSeriesDates } from '../../lib/text/series';
import { DateField } from './DateField';
import { WeekdayPicker } from './WeekdayPicker';

/** The weekdays and the end date of a series, with the tours that they give. */
export function RepeatFields({ form, seriesDates, scrollIntoView }) {
  const { getLastEndDate } = useSession().series;
  const { today } = useClock();
  const { field } = useController({ control: form.control, name: 'weekdays' });
  const {
    field: { ref: registerEndDate },
  } = useController({ control: form.control, name: 'end_date' });
  // A failed submit focuses its first invalid field.
  useImperativeHandle(registerEndDate, () => ({ focus: scrollIntoView }));

  function describeEndDate() {
    if (!isRepeating(form.fieldValues)) return { disabledText: 'Doesn’t repeat', errorMessage: null };
    const errorMessage = describeSeriesError(seriesDates);
    return { errorMessage, hint: errorMessage ? null : describeSeriesDates(seriesDates, today) };
  }

  function handleWeekdaysChange(weekdays) {
    const { tour_date, end_date } = form.fieldValues;
    // The keyboard would cover the end date.
    Keyboard.dismiss();
    form.setValue('end_date', suggestEndDate(tour_date, end_date ?? getLastEndDate()));
    field.onChange(weekdays);
  }

  return (
    <>
      <WeekdayPicker weekdays={field.value} disabled={form.isLocked} onChange={handleWeekdaysChange} />
      {/* Always shown: on a small phone, a field that appears later would be below the visible area. */}
      <DateField form={form} name="end_date" label="Until" {...describeEndDate()} />
    </>
  );
}
