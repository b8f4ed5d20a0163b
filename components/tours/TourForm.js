import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUR_FORM_SCHEMA } from '../../lib/domain/formSchemas/tourForm';
import { parseTimeInput } from '../../lib/domain/timeInput';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { describeCapacityMinimum } from '../../lib/text/counts';
import { formatTime, formatTimeOfDay, formatTimeZone } from '../../lib/text/dates';
import { SPACING } from '../../lib/theme';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { DateField } from './DateField';

const MIN_COLUMN_WIDTH = 150;

function formatTimeInput(text, timeFormat) {
  const time = parseTimeInput(text);
  return time ? formatTimeOfDay(time, timeFormat) : text;
}

/** The Tour editor. `sourceTour` prefills it. `notice` precedes the fields, and `children` follow them. */
export function TourForm({
  title,
  date,
  sourceTour,
  bookedPeopleCount = 0,
  notice,
  onSubmit,
  onSuccess,
  children,
}) {
  const timeFormat = useTimeFormat();
  const columnStyle = {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale,
    maxWidth: '100%',
  };
  const form = useSubmitForm({
    schema: TOUR_FORM_SCHEMA,
    defaultValues: {
      name: sourceTour?.name ?? '',
      tour_date: date,
      departure_time: sourceTour ? formatTime(sourceTour.departure_at, timeFormat) : '',
      meeting_point: sourceTour?.meeting_point ?? '',
      capacity: String(sourceTour?.capacity ?? ''),
    },
    onSubmit,
    onSuccess,
  });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={`Times are in ${formatTimeZone(timeFormat.timeZone)}`}
      submitLabel="Save tour"
    >
      {notice}
      <TextField
        form={form}
        name="name"
        nextName="departure_time"
        label="Tour name"
        autoCapitalize="words"
        autoFocus={!sourceTour}
      />
      <View style={styles.columns}>
        <View style={columnStyle}>
          <DateField form={form} />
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
            formatValue={(text) => formatTimeInput(text, timeFormat)}
          />
        </View>
      </View>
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
        errorMessages={{ capacity_exceeded: describeCapacityMinimum(bookedPeopleCount) }}
      />
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
