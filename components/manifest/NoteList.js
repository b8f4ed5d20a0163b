import { StyleSheet, View } from 'react-native';

import { useClock } from '../../lib/hooks/session/useClock';
import { formatTimestamp } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { SPACING } from '../../lib/theme';
import { StatusChip } from '../guestParts/StatusChip';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function NoteCard({ note }) {
  const clock = useClock();

  return (
    <Card>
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
    </Card>
  );
}

/** Override notes, newest first. */
export function NoteList({ notes }) {
  return [...notes]
    .sort((left, right) => right.version - left.version)
    .map((note) => <NoteCard key={note.id} note={note} />);
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
  statusChange: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
