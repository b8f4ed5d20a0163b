import { StyleSheet, View } from 'react-native';

import { GUEST_STATUSES } from '../../lib/domain/transitions';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { SPACING, STATUS_APPEARANCE } from '../../lib/theme';
import { Counter, CounterRow } from '../ui/Counter';
import { Text } from '../ui/Text';

/** The number of bookings in each status. With `onSelect`, the counters are the status filter. */
export function StatusCounters({ totals, selectedStatuses = [], hasTitle = true, onSelect }) {
  return (
    <View style={styles.container}>
      {hasTitle && (
        <Text variant="overline" color="textMuted" isScaleCapped>
          Bookings
        </Text>
      )}
      <CounterRow>
        {GUEST_STATUSES.map((status) => (
          <Counter
            key={status}
            value={status}
            label={STATUS_TEXT[status].label}
            count={totals[status]}
            unit="booking"
            tone={STATUS_APPEARANCE[status].tone}
            isSelected={selectedStatuses.includes(status)}
            onSelect={onSelect}
          />
        ))}
      </CounterRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xsPlus } });
