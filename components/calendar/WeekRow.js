import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme';
import { DayCell } from './DayCell';

/** Seven day cells. A null in `dates` leaves its column empty. */
export function WeekRow({ dates, selectedDate, today, tourDates, ...cellProps }) {
  return (
    <View style={styles.row}>
      {dates.map((date, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {date && (
            <DayCell
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              hasTours={tourDates.has(date)}
              {...cellProps}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.xxs }, column: { flex: 1 } });
