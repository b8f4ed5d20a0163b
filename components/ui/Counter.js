import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatCount } from '../../lib/text/counts';
import { RADIUS, SPACING, TONES, useColors } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tile with a count. With `onSelect`, it is a filter's checkbox, and reports its `value`. */
export const Counter = memo(function Counter({
  value,
  label,
  count,
  unit,
  tone: toneName,
  isSelected,
  onSelect,
}) {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const tone = TONES[toneName];
  const color = isSelected ? 'surface' : tone.color;
  const Container = onSelect ? Touchable : View;
  const roleProps = onSelect
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: () => onSelect(value) }
    : { role: 'group', accessible: true };

  return (
    <Container
      aria-label={`${label}: ${formatCount(count, unit)}`}
      style={[
        styles.counter,
        isNarrow && styles.narrowCounter,
        { backgroundColor: colors[isSelected ? tone.color : tone.background] },
      ]}
      {...roleProps}
    >
      <Text variant="counter" color={color} isScaleCapped>
        {count}
      </Text>
      <Text
        variant="smallLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        isScaleCapped
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </Text>
    </Container>
  );
});

export function CounterRow({ children }) {
  const isNarrow = useIsNarrowScreen();
  return <View style={[styles.counters, isNarrow && styles.narrowCounters]}>{children}</View>;
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', gap: SPACING.sm },
  narrowCounters: { gap: SPACING.xs },
  counter: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  narrowCounter: { flexBasis: 'auto' },
  narrowLabel: { fontSize: 11 },
});
