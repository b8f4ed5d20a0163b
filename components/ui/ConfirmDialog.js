import { useNavigation } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { guardPress } from '../../lib/feedback/doubleTap';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useModalOverlay } from '../../lib/hooks/ui/useModalOverlay';
import { createStylesHook, RADIUS, SPACING } from '../../lib/theme';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

/**
 * Open while it is mounted. Once `onConfirm` succeeds, or is found to have succeeded after a lost response, it
 * calls `onClose` and `onSuccess(result)`. It shows the error of a failure. Without `onConfirm`, it only explains.
 * `children` are further buttons.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onSuccess,
  onClose,
  children,
}) {
  const styles = useStyles();
  const marginHorizontal = useContentInset(SPACING.xl);
  const navigation = useNavigation();
  const { runCommand, isRunning, error } = useCommand(() => onConfirm(), {
    onSuccess(result) {
      onClose();
      // A delta can remove the dialog before the response arrives, and the user can then leave the screen.
      if (navigation.isFocused()) onSuccess?.(result);
    },
  });

  useModalOverlay();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog
        visible
        dismissable={!isRunning}
        onDismiss={guardPress(onClose)}
        style={[styles.dialog, { marginHorizontal }]}
      >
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
            {children}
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
