import { memo } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../lib/text/dates';
import { createStylesHook, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** `hasWeekday` is for a week without a heading row that names the weekdays. */
export const DayCell = memo(function DayCell({
  date,
  isSelected,
  isToday,
  hasTours,
  hasWeekday,
  isOnHero,
  disabled,
  onSelect,
}) {
  const styles = useStyles();
  const numberColor = isOnHero ? 'onHero' : 'text';
  const weekdayColor = isOnHero ? 'onHeroMuted' : 'textMuted';
  const label = [formatDate(date, 'EEEE, d MMMM'), isToday && 'today', hasTours && 'has tours']
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}
    >
      {hasWeekday && (
        <Text variant="caption" color={isSelected ? 'onPrimary' : weekdayColor} isScaleCapped>
          {formatDate(date, 'EEE')}
        </Text>
      )}
      <Text variant="rowTitle" color={isSelected ? 'onPrimary' : numberColor} isScaleCapped>
        {formatDate(date, 'd')}
      </Text>
      <View
        style={[
          styles.dot,
          isOnHero && styles.heroDot,
          isSelected && styles.selectedDot,
          !hasTours && styles.hiddenDot,
        ]}
      />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  todayCell: { borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primary },
  dot: {
    width: 5,
    height: 5,
    marginBottom: SPACING.xxs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
  heroDot: { backgroundColor: colors.heroAccent },
  selectedDot: { backgroundColor: colors.onPrimary },
  hiddenDot: { opacity: 0 },
}));
