import { StyleSheet, View } from 'react-native';

import { formatPhone } from '../../lib/domain/phone';
import { formatPeople } from '../../lib/text/counts';
import { SIZE, SPACING } from '../../lib/theme';
import { ContactButton } from '../guestParts/ContactButton';
import { RowGroup } from '../ui/Card';
import { Text } from '../ui/Text';

function LabeledValue({ label, value }) {
  return (
    <View style={styles.column}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="rowTitle" selectable>
        {value}
      </Text>
    </View>
  );
}

export function BookingCard({ guest }) {
  return (
    <RowGroup>
      <View style={[styles.row, styles.topAlignedRow]}>
        <LabeledValue label="Booking reference" value={guest.booking_ref} />
        <LabeledValue label="Party size" value={formatPeople(guest.party_size)} />
      </View>
      <View style={styles.row}>
        <LabeledValue label="Phone" value={guest.phone ? formatPhone(guest.phone) : 'Not given'} />
        {guest.phone && <ContactButton guest={guest} method="text" />}
        {guest.phone && <ContactButton guest={guest} method="call" />}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  topAlignedRow: { alignItems: 'flex-start', paddingVertical: 15 },
  column: { flex: 1 },
});
