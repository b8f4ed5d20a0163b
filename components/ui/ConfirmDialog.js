import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useCommand } from '../../lib/hooks/ui/useCommand';
import { useModalOverlay } from '../../lib/hooks/ui/useModalOverlay';
import { createStylesHook, RADIUS, SPACING } from '../../lib/theme';
import { Button } from './Button';
import { guardPress } from '../../lib/feedback/doubleTap';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

/**
 * Open while it is mounted. It calls `onClose` once `onConfirm` succeeds, and shows the error when it fails.
 * Without `onConfirm`, it only explains.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  const styles = useStyles();
  const { runCommand, isRunning, error } = useCommand(async () => {
    await onConfirm();
    onClose();
  });

  useModalOverlay();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog visible dismissable={!isRunning} onDismiss={guardPress(onClose)} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <ErrorNotice error={error} />
          <View style={styles.buttons}>
            {onConfirm && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                isLoading={isRunning}
                onPress={runCommand}
              />
            )}
            <Button label={cancelLabel} variant="outlined" disabled={isRunning} onPress={onClose} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: { flexShrink: 1, borderRadius: RADIUS.sheet, borderWidth: 1, borderColor: colors.border },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: 0 },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
}));
