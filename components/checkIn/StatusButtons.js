import { StyleSheet, View } from 'react-native';

import { isTransitionAllowed } from '../../lib/domain/transitions';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { STATUS_CHOICE_ORDER, STATUS_TEXT, TRANSITION_HINTS } from '../../lib/text/statuses';
import { SPACING, STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { UndoButton } from './UndoButton';

const CLOSED_HINT = 'The manifest is closed. Statuses change only by override note.';

function getCurrentStatusProps(status) {
  const accessibilityHint = 'Current status';
  // "Back to booked" names an action, so a highlight would make it look enabled.
  if (status === 'booked') return { accessibilityHint };

  const { tone, icon } = STATUS_APPEARANCE[status];
  return { icon, appearance: { ...TONES[tone], border: TONES[tone].color }, accessibilityHint };
}

/**
 * The four status buttons in fixed positions, under the line that explains the disabled ones.
 * With `onUndo`, that line starts with Undo.
 */
export function StatusButtons({ guest, isTourOpen = true, onRequestStatus, onUndo }) {
  const isNarrowScreen = useIsNarrowScreen();
  const hint = isTourOpen ? TRANSITION_HINTS[guest.status] : CLOSED_HINT;

  return (
    <View style={styles.container}>
      <View style={styles.hintLine}>
        {onUndo && <UndoButton guest={guest} onUndo={onUndo} />}
        <Text variant={hint ? 'caption' : 'overline'} color="textMuted" isScaleCapped style={styles.hint}>
          {hint ?? 'Set status to'}
        </Text>
      </View>
      <View style={styles.grid}>
        {STATUS_CHOICE_ORDER.map((status) => (
          <Button
            key={status}
            label={STATUS_TEXT[status].buttonLabel}
            icon={isNarrowScreen ? null : STATUS_APPEARANCE[status].actionIcon}
            variant={guest.status === 'booked' && status === 'checked_in' ? 'filled' : 'outlined'}
            isSmall
            disabled={!isTourOpen || !isTransitionAllowed(guest.status, status)}
            onPress={() => onRequestStatus(guest, status)}
            style={styles.button}
            {...(status === guest.status && getCurrentStatusProps(status))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  hintLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hint: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACING.xxs },
});
