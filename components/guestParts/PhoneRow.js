import { StyleSheet, View } from 'react-native';

import { formatPhone } from '../../lib/domain/phone';
import { SPACING } from '../../lib/theme';
import { LabeledValue, ValueRow } from '../ui/ValueRow';
import { ContactButton } from './ContactButton';

/** The guest's phone number, with Text and Call. */
export function PhoneRow({ guest }) {
  return (
    <ValueRow>
      <LabeledValue label="Phone" value={guest.phone ? formatPhone(guest.phone) : 'Not given'} />
      {guest.phone && (
        <View style={styles.buttons}>
          <ContactButton guest={guest} method="text" />
          <ContactButton guest={guest} method="call" />
        </View>
      )}
    </ValueRow>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACING.sm } });
