import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING, TYPOGRAPHY } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { KeyboardFooter } from '../ui/KeyboardFooter';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DiscardGuard } from './DiscardGuard';

// The scroll view keeps only the caret above `bottomOffset`. The box's padding and the error lie below it.
const CARET_TO_ERROR_DISTANCE = SPACING.xl;
const MAX_ERROR_HEIGHT = 3 * TYPOGRAPHY.caption.lineHeight;

/** A full-screen form whose submit button and focused field stay above the keyboard. */
export function FormScreen({ form, title, subtitle, submitLabel, submitIcon, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} isModal />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_TO_ERROR_DISTANCE + MAX_ERROR_HEIGHT * fontScale}
        keyboardShouldPersistTaps="handled"
        // An error that appears moves the fields without a focus or keyboard event.
        onContentSizeChange={() => scrollViewRef.current?.assureFocusedInputVisible()}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <ErrorNotice error={form.submitError} />
        <Button
          label={submitLabel}
          icon={submitIcon}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </KeyboardFooter>
      {form.confirmation && (
        <ConfirmDialog
          {...form.confirmation}
          cancelLabel="Keep editing"
          onConfirm={form.confirmSubmit}
          onClose={form.cancelSubmit}
        />
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg, padding: SPACING.lg } });
