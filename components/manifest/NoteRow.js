import { StyleSheet, View } from 'react-native';

import { useClock } from '../../lib/hooks/session/useClock';
import { formatTimestamp } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { SPACING } from '../../lib/theme';
import { StatusChip } from '../guestParts/StatusChip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function NoteRow({ note }) {
  const clock = useClock();

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="rowTitle" style={styles.text}>
          {note.guest_name ?? 'Tour note'}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {joinDetails(formatTimestamp(note.at, clock), note.actor_name)}
        </Text>
      </View>
      {note.new_status && (
        <View
          accessible
          role="group"
          aria-label={`Changed from ${STATUS_TEXT[note.from_status].label} to ${STATUS_TEXT[note.new_status].label}`}
          style={styles.statusChange}
        >
          <StatusChip status={note.from_status} />
          <Icon name="arrow-forward" size={16} color="textMuted" />
          <StatusChip status={note.new_status} />
        </View>
      )}
      <Text selectable>{note.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { maxWidth: '100%' },
  statusChange: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
