import { memo } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../lib/text/dates';
import { createStylesHook, RADIUS, SIZE } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const DayCell = memo(function DayCell({
  date,
  isSelected,
  isToday,
  hasTours,
  hasWeekday,
  disabled,
  onSelect,
}) {
  const styles = useStyles();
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
        <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'} isScaleCapped>
          {formatDate(date, 'EEE')}
        </Text>
      )}
      <Text variant="rowTitle" color={isSelected ? 'onPrimary' : 'text'} isScaleCapped>
        {formatDate(date, 'd')}
      </Text>
      <View style={[styles.dot, isSelected && styles.selectedDot, !hasTours && styles.hiddenDot]} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  todayCell: { borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primary },
  dot: {
    width: 5,
    height: 5,
    marginVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
  hiddenDot: { opacity: 0 },
}));
