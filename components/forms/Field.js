import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { SPACING } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A form control with its label above, and its error or hint and its character counter below. */
export function Field({ label, hint, hintColor = 'textMuted', errorMessage, counter, children }) {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={17} color="rejected" />
          <Text variant="caption" color="rejected" style={styles.errorMessage}>
            {errorMessage}
          </Text>
        </View>
      )}
      {(counter || (hint && !errorMessage)) && (
        <Text variant="caption" color={hintColor}>
          {counter ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xsPlus },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorMessage: { flex: 1 },
});
