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

/**
 * A new date revalidates the field `dependentName`. `disabledText` disables the field and replaces its date.
 * Other props, such as `hint`, go to Field.
 */
export function DateField({ form, name, label, dependentName, disabledText, ...fieldProps }) {
  const styles = useFieldStyles();
  const { today } = useClock();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentName },
  });
  const dateText = disabledText ?? formatShortDate(field.value, today);
  const isDisabled = form.isLocked || Boolean(disabledText);
  const { errorMessage = fieldState.error?.message } = fieldProps;

  return (
    <Field label={label} {...fieldProps} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        disabled={isDisabled}
        onPress={() => setIsMonthOpen(true)}
        style={[styles.box, errorMessage && styles.invalidBox, isDisabled && styles.lockedBox]}
      >
        <Icon name="calendar-outline" color="textMuted" />
        <Text variant="input" color={disabledText ? 'textMuted' : 'text'} style={styles.value}>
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
