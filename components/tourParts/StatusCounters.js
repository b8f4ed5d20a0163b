import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUEST_STATUSES } from '../../lib/domain/transitions';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatCount } from '../../lib/text/counts';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { RADIUS, SPACING, STATUS_APPEARANCE, TONES, useColors } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const StatusCounter = memo(function StatusCounter({ status, count, isSelected, isNarrow, onSelect }) {
  const colors = useColors();
  const tone = TONES[STATUS_APPEARANCE[status].tone];
  const color = isSelected ? 'surface' : tone.color;
  const { label } = STATUS_TEXT[status];
  const Container = onSelect ? Touchable : View;
  const roleProps = onSelect
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: () => onSelect(status) }
    : { role: 'group', accessible: true };

  return (
    <Container
      aria-label={`${label}: ${formatCount(count, 'booking')}`}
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

/** The number of bookings in each status. With `onSelect`, the counters are the status filter. */
export function StatusCounters({ totals, selectedStatuses = [], hasTitle = true, onSelect }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.container}>
      {hasTitle && (
        <Text variant="overline" color="textMuted" isScaleCapped>
          Bookings
        </Text>
      )}
      <View style={[styles.counters, isNarrow && styles.narrowCounters]}>
        {GUEST_STATUSES.map((status) => (
          <StatusCounter
            key={status}
            status={status}
            count={totals[status]}
            isSelected={selectedStatuses.includes(status)}
            isNarrow={isNarrow}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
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
