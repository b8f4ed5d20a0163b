import { useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { findTypedPayload } from '../../lib/domain/qrPayload';
import { blockRepeatTap } from '../../lib/feedback/doubleTap';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import {
  createStylesHook,
  MAX_CHROME_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../../lib/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * `ref.current.selectText()` focuses the field and selects its text, so that typing replaces it.
 * With `onClose`, the empty field has a button that ends the search.
 * `onScan(payload)` receives a pass that a keyboard-mode scanner has typed. The field then stays focused.
 */
export function SearchField({
  ref,
  label,
  placeholder = 'Name, reference or phone',
  value,
  autoFocus,
  readOnly,
  isOutlined = false,
  onChangeText,
  onFocus,
  onClose,
  onScan,
}) {
  const styles = useStyles();
  const colors = useColors();
  const isNarrowScreen = useIsNarrowScreen();
  const inputRef = useRef(null);
  const lastTouchRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState(undefined);

  useImperativeHandle(ref, () => ({
    selectText() {
      lastTouchRef.current = null;
      inputRef.current.focus();
      setSelection({ start: 0, end: value.length });
    },
  }));

  function handleTouchStart(event) {
    if (!isFocused) lastTouchRef.current = event.nativeEvent.touches[0];
  }

  function handleFocus() {
    setIsFocused(true);
    // `onFocus` may move the field, which puts another control at the tapped point.
    if (lastTouchRef.current) blockRepeatTap(lastTouchRef.current);
    lastTouchRef.current = null;
    onFocus?.();
  }

  function handleChangeText(text) {
    setSelection(undefined);
    onChangeText(text);
  }

  function handleSubmit({ nativeEvent }) {
    const payload = onScan && findTypedPayload(nativeEvent.text);
    if (payload) {
      handleChangeText('');
      onScan(payload);
    } else {
      inputRef.current.blur();
    }
  }

  function handleClose() {
    inputRef.current.blur();
    onClose();
  }

  return (
    <View
      onTouchStart={handleTouchStart}
      style={[styles.field, isOutlined && styles.outlinedField, isFocused && styles.focusedField]}
    >
      <Icon name="search" color="textMuted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        value={value}
        selection={selection}
        placeholder={isNarrowScreen ? 'Search guests' : placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        autoFocus={autoFocus}
        readOnly={readOnly}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={false}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        onPressIn={() => setSelection(undefined)}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => handleChangeText('')} style={styles.button}>
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
      {value === '' && onClose && (
        <Touchable aria-label="Close search" onPress={handleClose} style={styles.button}>
          <Icon name="close" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    height: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  outlinedField: {
    height: SIZE.field,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    width: 0,
    height: '100%',
    paddingHorizontal: SPACING.sm,
    fontSize: 15,
    color: colors.text,
  },
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
}));
