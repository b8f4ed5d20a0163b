import { View } from 'react-native';

import { getWeekday, listWeekDates } from '../../lib/domain/calendar';
import { ALL_WEEKDAYS, toggleWeekday } from '../../lib/domain/series';
import { useClock } from '../../lib/hooks/session/useClock';
import { useCalendarSettings } from '../../lib/hooks/ui/useCalendarSettings';
import { formatDate } from '../../lib/text/dates';
import { createStylesHook, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Seven circles are smaller than a touch target on a narrow phone.
const HIT_SLOP = { top: 6, bottom: 6, left: 2, right: 2 };

export function WeekdayPicker({ weekdays, disabled, onChange }) {
  const styles = useStyles();
  const { today } = useClock();
  const { weekStartsOn } = useCalendarSettings();
  const isEveryDay = weekdays.length === ALL_WEEKDAYS.length;

  function renderWeekday(date) {
    const weekday = getWeekday(date);
    const isSelected = weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatDate(date, 'EEEE')}
        aria-checked={isSelected}
        hitSlop={HIT_SLOP}
        disabled={disabled}
        onPress={() => onChange(toggleWeekday(weekdays, weekday))}
        style={[styles.weekday, isSelected && styles.selectedWeekday]}
      >
        <Text variant="action" color={isSelected ? 'onPrimaryContainer' : 'text'} isScaleCapped>
          {formatDate(date, 'EEEEE')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Repeat on" style={styles.picker}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.label}>
          Repeat on (optional)
        </Text>
        <Button
          role="checkbox"
          aria-checked={isEveryDay}
          label="Every day"
          icon={isEveryDay ? 'checkbox' : 'square-outline'}
          variant="text"
          isSmall
          disabled={disabled}
          onPress={() => onChange(isEveryDay ? [] : ALL_WEEKDAYS)}
          style={styles.everyDayButton}
        />
      </View>
      <View style={styles.weekdays}>{listWeekDates(today, weekStartsOn).map(renderWeekday)}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The button makes this label's line taller than that of other fields.
  picker: { marginTop: -SPACING.md },
  labelLine: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: SPACING.md },
  everyDayButton: { paddingHorizontal: SPACING.xs },
  weekdays: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  weekday: {
    flex: 1,
    maxWidth: SIZE.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedWeekday: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
