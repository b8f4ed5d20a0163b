import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { countCodePoints } from '../../lib/domain/formSchemas/textFields';
import { useColors } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Field } from './Field';
import { useFieldStyles } from './fieldStyles';

/**
 * The text field `name` of `form`, a result of useSubmitForm. The return key moves to the field `nextName`
 * or, without one, submits. `errorMessages` replaces the text of server errors, by code.
 * `formatValue` rewrites the text on blur, to show how it was understood.
 */
export function TextField({
  form,
  name,
  nextName,
  label,
  hint,
  icon,
  accessory,
  counterLimit,
  errorMessages,
  formatValue,
  inputComponent: Input = TextInput,
  ...inputProps
}) {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });

  const errorMessage = error && (errorMessages?.[error.type] ?? error.message);
  const counter = counterLimit && `${countCodePoints(value.trim())} / ${counterLimit}`;
  const returnKeyProps = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : { enterKeyHint: 'done', onSubmitEditing: () => form.submitForm() };

  function handleBlur() {
    setIsFocused(false);
    // Not onChange, whose validation would remove the server's error for the same value.
    if (formatValue && formatValue(value) !== value) form.setValue(name, formatValue(value));
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} counter={counter}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
          form.isLocked && styles.lockedBox,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Input
          ref={registerInput}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          value={value}
          editable={!form.isLocked}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          autoComplete="off"
          autoCorrect={Boolean(inputProps.multiline)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...(!inputProps.multiline && returnKeyProps)}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}
