import { useNavigation } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { guardPress } from '../../lib/feedback/doubleTap';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { ScaleCapContext } from '../../lib/hooks/ui/useIsScaleCapped';
import { useModalOverlay } from '../../lib/hooks/ui/useModalOverlay';
import { createStylesHook, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

/**
 * Open while it is mounted. Once `onConfirm` succeeds, or is found to have succeeded after a lost response, it
 * calls `onClose` and `onSuccess(result)`. It shows the error of a failure. Without `onConfirm`, it only explains.
 * `alternativeLabel` adds a second choice, which calls `onAlternative`.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  alternativeLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onAlternative,
  onSuccess,
  onClose,
}) {
  const styles = useStyles();
  const marginHorizontal = useContentInset(SPACING.xl, SIZE.maxMessageWidth);
  const titleVariant = useIsLargeText() ? 'smallHeading' : 'heading';
  const navigation = useNavigation();
  const { runCommand, isRunning, mayBeSaved, error } = useCommand(() => onConfirm(), {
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
        <View role="alertdialog" aria-label={title} style={styles.content}>
          {/* Only the texts scroll, so that every choice stays visible. */}
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={styles.texts}
          >
            <Text role="heading" aria-level={2} variant={titleVariant}>
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <View style={styles.buttons}>
            <ScaleCapContext value>
              <ErrorNotice error={error} />
            </ScaleCapContext>
            {onConfirm && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                isLoading={isRunning}
                onPress={runCommand}
              />
            )}
            {alternativeLabel && (
              <Button label={alternativeLabel} variant="tonal" disabled={isRunning} onPress={onAlternative} />
            )}
            <Button
              label={mayBeSaved ? 'Leave anyway' : cancelLabel}
              variant="outlined"
              disabled={isRunning}
              onPress={onClose}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: { flexShrink: 1, borderRadius: RADIUS.sheet, borderWidth: 1, borderColor: colors.border },
  content: { flexShrink: 1 },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  buttons: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.lgPlus },
}));
