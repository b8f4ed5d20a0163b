import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useClock } from '../../lib/hooks/session/useClock';
import { formatShortDate } from '../../lib/text/dates';
import { MonthSheet } from '../calendar/MonthSheet';
import { Field } from '../forms/Field';
import { useFieldStyles } from '../forms/fieldStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function DateField({ form }) {
  const styles = useFieldStyles();
  const { today } = useClock();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  // A time that daylight saving skips is refused only on that date, so a new date revalidates it.
  const { field, fieldState } = useController({
    control: form.control,
    name: 'tour_date',
    rules: { deps: 'departure_time' },
  });
  const dateText = formatShortDate(field.value, today);

  return (
    <Field label="Date" errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`Date: ${dateText}`}
        disabled={form.isSubmitting}
        onPress={() => setIsMonthOpen(true)}
        style={[styles.box, form.isSubmitting && styles.lockedBox]}
      >
        <Icon name="calendar-outline" color="textMuted" />
        <Text variant="input" isScaleCapped>
          {dateText}
        </Text>
      </Touchable>
      {isMonthOpen && (
        <MonthSheet
          selectedDate={field.value}
          onSelect={field.onChange}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </Field>
  );
}
