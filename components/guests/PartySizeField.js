import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { MAX_PARTY_SIZE } from '../../lib/domain/fieldSchemas';
import { describeSeatShortage } from '../../lib/text/counts';
import { createStylesHook, MAX_CHROME_FONT_SCALE, SIZE, SPACING, TYPOGRAPHY } from '../../lib/theme';
import { Field } from '../forms/Field';
import { useFieldStyles } from '../forms/fieldStyles';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** A stepper whose number can also be typed, for large parties. */
export function PartySizeField({ form, availableSeatCount }) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name: 'party_size' });
  const partySize = Number.parseInt(field.value, 10) || 0;
  const setPartySize = (size) => field.onChange(String(size));

  return (
    <Field
      label="Party size"
      errorMessage={
        error?.type === 'capacity_exceeded' ? describeSeatShortage(availableSeatCount) : error?.message
      }
    >
      <View style={[fieldStyles.box, styles.stepper, error && fieldStyles.invalidBox]}>
        <IconButton
          icon="remove"
          label="One person fewer"
          disabled={partySize <= 1}
          onPress={() => setPartySize(partySize - 1)}
        />
        <View style={styles.value}>
          <TextInput
            aria-label="Party size"
            value={field.value}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            onChangeText={field.onChange}
            style={styles.input}
          />
          <Text variant="heading" isScaleCapped>
            {partySize === 1 ? 'person' : 'people'}
          </Text>
        </View>
        <IconButton
          icon="add"
          label="One person more"
          disabled={partySize >= MAX_PARTY_SIZE}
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
    paddingRight: 6,
    textAlign: 'right',
    color: colors.text,
  },
}));
