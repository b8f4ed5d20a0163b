import { StyleSheet, View } from 'react-native';

import { BUTTON_APPEARANCE, SPACING, TONES } from '../../lib/theme';
import { Button } from './Button';

const SELECTED_APPEARANCE = { ...TONES.primary, border: 'primary' };
const UNSELECTED_APPEARANCE = { ...BUTTON_APPEARANCE.outlined, background: 'surface' };

/** `options` are `{ value, label, icon? }`. With `isMultiple`, `onSelect` reports the toggled value. */
export function ChoiceChips({
  label,
  options,
  selectedValues,
  isMultiple = false,
  isStretched = false,
  hasTwoColumns = false,
  disabled,
  onSelect,
}) {
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        const checkboxIcon = isSelected ? 'checkbox' : 'square-outline';
        return (
          <Button
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            label={option.label}
            icon={isMultiple ? checkboxIcon : option.icon}
            appearance={isSelected ? SELECTED_APPEARANCE : UNSELECTED_APPEARANCE}
            isSmall
            disabled={disabled}
            onPress={() => onSelect(option.value)}
            style={[isStretched && styles.stretchedChip, hasTwoColumns && styles.halfWidthChip]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stretchedChip: { flex: 1, paddingHorizontal: SPACING.xs },
  halfWidthChip: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACING.xs },
});
