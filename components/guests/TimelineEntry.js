import { View } from 'react-native';

import { useClock } from '../../lib/hooks/session/useClock';
import { formatTimestamp } from '../../lib/text/dates';
import { createStylesHook, RADIUS, SPACING } from '../../lib/theme';
import { Text } from '../ui/Text';

/** `marker` is a tile. A line connects it to the marker of the next entry. */
export function TimelineEntry({ marker, title, details, noteText, instant, isLast = false }) {
  const styles = useStyles();
  const clock = useClock();

  return (
    <View style={styles.entry}>
      <View style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={styles.connector} />}
      </View>
      <View accessible style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          {instant && (
            <Text variant="caption" color="textMuted">
              {formatTimestamp(instant, clock)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
        {noteText && (
          <View style={styles.note}>
            <Text selectable>{noteText}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  entry: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.mdPlus,
    paddingVertical: SPACING.md,
  },
  markerColumn: { alignItems: 'center', gap: SPACING.xs },
  // The negative margin extends the line across the padding of both entries.
  connector: {
    flexGrow: 1,
    width: 2,
    marginBottom: SPACING.xs - 2 * SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, paddingTop: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  note: {
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
