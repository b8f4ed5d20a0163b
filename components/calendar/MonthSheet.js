import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthStart, listMonthWeeks, shiftMonth } from '../../lib/domain/calendar';
import { useClock } from '../../lib/hooks/session/useClock';
import { useTourDates } from '../../lib/hooks/tours/useTourDates';
import { useCalendarSettings } from '../../lib/hooks/ui/useCalendarSettings';
import { formatDate } from '../../lib/text/dates';
import { SIZE, SPACING } from '../../lib/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { WeekRow } from './WeekRow';

export function MonthSheet({ selectedDate, onSelect, onClose }) {
  const { today } = useClock();
  const { weekStartsOn } = useCalendarSettings();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const tourDates = useTourDates(monthStart);
  const weeks = listMonthWeeks(monthStart, weekStartsOn);

  function handleSelect(date) {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet label="Choose a date" onClose={onClose}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" isScaleCapped style={styles.column}>
          {formatDate(monthStart, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isRepeatable
          onPress={() => setMonthStart(shiftMonth(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isRepeatable
          onPress={() => setMonthStart(shiftMonth(monthStart, 1))}
        />
      </View>
      <View role="radiogroup" aria-label="Month">
        <View aria-hidden style={styles.weekdays}>
          {weeks[0].map((date) => (
            <Text
              key={date}
              variant="smallLabel"
              color="textMuted"
              align="center"
              isScaleCapped
              style={styles.column}
            >
              {formatDate(date, 'EEEEE')}
            </Text>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            <WeekRow
              dates={dates.map((date) => (getMonthStart(date) === monthStart ? date : null))}
              selectedDate={selectedDate}
              today={today}
              tourDates={tourDates}
              onSelect={handleSelect}
            />
          </View>
        ))}
      </View>
      <Button label="Today" variant="tonal" onPress={() => handleSelect(today)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  weekdays: { flexDirection: 'row', marginBottom: SPACING.xs },
  column: { flex: 1 },
  week: { minHeight: SIZE.touchTarget },
});
