import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { guardPress } from '../../lib/feedback/doubleTap';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useIsMountedRef } from '../../lib/hooks/ui/useIsMountedRef';
import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { useModalOverlay } from '../../lib/hooks/ui/useModalOverlay';
import { useToastAnchor } from '../../lib/hooks/ui/useToastAnchor';
import { createStylesHook, MOTION_DURATION_MS, RADIUS, SPACING } from '../../lib/theme';
import { Text } from './Text';

const HANDLE_AREA_HEIGHT = 24;
// A longer title uses a smaller font, so that it leaves room for the content.
const MAX_HEADING_LENGTH = 48;
const OPEN_SNAP_INDEX = 0;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

/** While the keyboard is open, a tap closes only the keyboard, so that typed text is kept. */
function Backdrop(backdropProps) {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const { close: closeSheet } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={OPEN_SNAP_INDEX}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      // The library's own tap handler does not report the position that guardPress needs.
      pressBehavior="none"
    >
      <Pressable
        role="button"
        aria-label="Close sheet"
        onPress={guardPress(isKeyboardOpen ? Keyboard.dismiss : closeSheet)}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

// VoiceOver skips only the siblings of a modal view, and this view is the sibling of the screens.
function Container({ children }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

// The library's background and handle declare the role of a slider, which this sheet is not.
function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet({ title, subtitle, label = title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = useContentInset(0);
  const handleLayout = useToastAnchor(HANDLE_AREA_HEIGHT);
  const isScreenFocused = useIsFocused();
  const modalRef = useRef(null);
  const isMountedRef = useIsMountedRef();
  useModalOverlay();

  // The library also reports a dismissal after the unmount, when another sheet may already be open.
  const handleClose = useLatestCallback(() => {
    if (isMountedRef.current) onClose();
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleClose();
      return true;
    });
    return () => subscription.remove();
  }, [handleClose]);

  // A sheet is drawn above every screen, so it would cover one that a toast or a deep link opens.
  useEffect(() => {
    if (!isScreenFocused) handleClose();
  }, [isScreenFocused, handleClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      onDismiss={handleClose}
      style={{ marginHorizontal }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          onLayout={handleLayout}
          aria-label={label}
          onAccessibilityEscape={handleClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
        >
          {title && (
            <View>
              <Text
                role="heading"
                aria-level={2}
                variant={title.length > MAX_HEADING_LENGTH ? 'rowTitle' : 'heading'}
                isScaleCapped
              >
                {title}
              </Text>
              {subtitle && (
                <Text color="textMuted" isScaleCapped>
                  {subtitle}
                </Text>
              )}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.smPlus,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lgPlus, paddingTop: SPACING.xs },
}));
