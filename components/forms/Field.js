import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { useIsScaleCapped } from '../../lib/hooks/ui/useIsScaleCapped';
import { SPACING } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A form control with its label above, and its error or hint and its character counter below. */
export function Field({ label, hint, hintColor = 'textMuted', errorMessage, counter, children }) {
  const isScaleCapped = useIsScaleCapped();
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View style={styles.field}>
      <Text variant="label" isScaleCapped={isScaleCapped}>
        {label}
      </Text>
      {children}
      {errorMessage && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={17} color="rejected" />
          <Text variant="caption" color="rejected" isScaleCapped={isScaleCapped} style={styles.errorMessage}>
            {errorMessage}
          </Text>
        </View>
      )}
      {(counter || (hint && !errorMessage)) && (
        <Text variant="caption" color={hintColor} isScaleCapped={isScaleCapped}>
          {counter ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xsPlus },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorMessage: { flex: 1 },
});
