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
  const { field, fieldState } = useController({ control: form.control, name: 'tour_date' });
  const dateText = formatShortDate(field.value, today);

  return (
    <Field label="Date" errorMessage={fieldState.error?.message}>
      <Touchable aria-label={`Date: ${dateText}`} onPress={() => setIsMonthOpen(true)} style={styles.box}>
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
