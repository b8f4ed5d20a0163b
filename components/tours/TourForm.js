import { Keyboard, StyleSheet, View } from 'react-native';

import { parseTimeInput } from '../../lib/domain/timeInput';
import { useErrorCause } from '../../lib/hooks/forms/useErrorCause';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { describeCapacityMinimum } from '../../lib/text/counts';
import { formatTimeOfDay, formatTimeZone } from '../../lib/text/dates';
import { SPACING } from '../../lib/theme';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { ClosedTourNotice } from '../manifest/ClosedTourNotice';
import { DateField } from './DateField';
import { OutdatedPassNotice } from './OutdatedPassNotice';

const MIN_COLUMN_WIDTH = 150;

function formatTimeInput(text, timeFormat) {
  const time = parseTimeInput(text);
  return time ? formatTimeOfDay(time, timeFormat) : text;
}

/** The fields of the Tour editor. `tourView` is that of an existing tour, and `children` follow the fields. */
export function TourForm({
  ref,
  form,
  title,
  submitLabel = 'Save tour',
  tourView,
  timeErrorMessages,
  autoFocus = false,
  children,
}) {
  const timeFormat = useTimeFormat();
  const columnStyle = {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH * useWindowSize().fontScale,
    maxWidth: '100%',
  };
  const bookedPeopleCount = tourView?.totals.pax_expected ?? 0;
  useErrorCause(form, 'tour_closed', form.isReadOnly);
  useErrorCause(form, 'capacity_exceeded', Number(form.fieldValues.capacity) < bookedPeopleCount);

  return (
    <FormScreen
      ref={ref}
      form={form}
      title={title}
      subtitle={`Times are in ${formatTimeZone(timeFormat.timeZone)}`}
      submitLabel={submitLabel}
      readOnlyNotice={<ClosedTourNotice tourView={tourView} />}
    >
      <TextField
        form={form}
        name="name"
        nextName="departure_time"
        label="Tour name"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <View style={styles.columns}>
        <View style={columnStyle}>
          {/* A time that daylight saving skips is refused only on that date. */}
          <DateField form={form} name="tour_date" label="Date" dependentName="departure_time" />
        </View>
        <View style={columnStyle}>
          <TextField
            form={form}
            name="departure_time"
            nextName="meeting_point"
            label="Departure time"
            icon="time-outline"
            placeholder={timeFormat.uses12HourClock ? 'H:MM AM' : 'HH:MM'}
            // Android has no such keyboard and shows its full one, which "8:30 pm" needs.
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            errorMessages={timeErrorMessages}
            formatValue={(text) => formatTimeInput(text, timeFormat)}
          />
        </View>
      </View>
      {tourView && <OutdatedPassNotice tourView={tourView} fieldValues={form.fieldValues} />}
      <TextField
        form={form}
        name="meeting_point"
        nextName="capacity"
        label="Meeting point (optional)"
        icon="location-outline"
      />
      <TextField
        form={form}
        name="capacity"
        label="Capacity"
        icon="people-outline"
        hint="The most people this tour can take."
        inputMode="numeric"
        // The repeat fields of a new tour follow, so the return key must not save it yet.
        {...(!tourView && { onSubmitEditing: Keyboard.dismiss })}
        errorMessages={{ capacity_exceeded: describeCapacityMinimum(bookedPeopleCount) }}
      />
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
