import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { convertToAsciiDigits } from '../../lib/domain/digits';
import { MAX_PARTY_SIZE } from '../../lib/domain/formSchemas/guestForms';
import { useErrorCause } from '../../lib/hooks/forms/useErrorCause';
import { formatPeople } from '../../lib/text/counts';
import { createStylesHook, MAX_CHROME_FONT_SCALE, SIZE, SPACING, TONES, TYPOGRAPHY } from '../../lib/theme';
import { Field } from '../forms/Field';
import { useFieldStyles } from '../forms/fieldStyles';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/**
 * A stepper whose number can also be typed, for large parties. Above `availableSeatCount`, which comes from
 * the tour cache, `capacityErrorMessage` replaces `hint`. It is an error once the server refuses the party.
 */
export function PartySizeField({ form, hint, availableSeatCount, capacityErrorMessage }) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'party_size' });
  const partySize = Number.parseInt(convertToAsciiDigits(value), 10) || 0;
  const { isLocked } = form;
  const isOverCapacity = partySize > availableSeatCount;
  useErrorCause(form, 'capacity_exceeded', isOverCapacity);

  function setPartySize(size) {
    onChange(String(size));
    AccessibilityInfo.announceForAccessibility(formatPeople(size));
  }

  return (
    <Field
      label="Party size"
      hint={isOverCapacity ? capacityErrorMessage : hint}
      hintColor={isOverCapacity ? TONES.warning.color : 'textMuted'}
      errorMessage={error?.type === 'capacity_exceeded' ? capacityErrorMessage : error?.message}
    >
      <View
        style={[
          fieldStyles.box,
          styles.stepper,
          isFocused && fieldStyles.focusedBox,
          error && fieldStyles.invalidBox,
          isLocked && fieldStyles.lockedBox,
        ]}
      >
        <IconButton
          icon="remove"
          label="One person fewer"
          isRepeatable
          disabled={isLocked || partySize <= 1}
          onPress={() => setPartySize(partySize - 1)}
        />
        <View style={styles.value}>
          <TextInput
            ref={registerInput}
            aria-label="Party size"
            value={value}
            editable={!isLocked}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          <Text variant="heading" isScaleCapped>
            {partySize === 1 ? 'person' : 'people'}
          </Text>
        </View>
        <IconButton
          icon="add"
          label="One person more"
          isRepeatable
          disabled={isLocked || partySize >= MAX_PARTY_SIZE}
          onPress={() => setPartySize(partySize + 1)}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { justifyContent: 'space-between', paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  value: { flexDirection: 'row', alignItems: 'center', marginRight: SPACING.xl },
  input: {
    ...TYPOGRAPHY.heading,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    paddingLeft: 0,
    paddingRight: SPACING.xsPlus,
    textAlign: 'right',
    color: colors.text,
  },
}));
