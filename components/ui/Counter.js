import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { formatCount } from '../../lib/text/counts';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING, TONES, useColors } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Screen widths, at the default text size, that four counters in a card need to show "Checked-in" whole.
const MIN_EQUAL_LAYOUT_WIDTH = 380;
const MIN_COMPACT_LAYOUT_WIDTH = 280;

/** Returns 'equal' widths, 'compact' widths that follow the labels, or a 'grid' of two columns. */
function useCounterLayout() {
  const { width, fontScale } = useWindowSize();
  const unscaledWidth = width / Math.min(fontScale, MAX_CHROME_FONT_SCALE);
  if (unscaledWidth >= MIN_EQUAL_LAYOUT_WIDTH) return 'equal';
  return unscaledWidth >= MIN_COMPACT_LAYOUT_WIDTH ? 'compact' : 'grid';
}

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
  const layout = useCounterLayout();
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
        widthStyles[layout],
        { backgroundColor: colors[isSelected ? tone.color : tone.background] },
      ]}
      {...roleProps}
    >
      <Text variant="counter" color={color} isScaleCapped>
        {formatNumber(count)}
      </Text>
      <Text
        variant="smallLabel"
        color={color}
        align="center"
        isScaleCapped
        style={layout === 'compact' && styles.compactLabel}
      >
        {label}
      </Text>
    </Container>
  );
});

export function CounterRow({ children }) {
  const layout = useCounterLayout();
  return <View style={[styles.counters, layout !== 'equal' && styles.narrowCounters]}>{children}</View>;
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  narrowCounters: { gap: SPACING.xs },
  counter: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  compactLabel: { fontSize: 11 },
});

const widthStyles = StyleSheet.create({
  equal: { flexBasis: 0 },
  compact: { flexBasis: 'auto' },
  grid: { flexBasis: '40%' },
});
