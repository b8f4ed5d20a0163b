import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useErrorCause } from '../../lib/hooks/forms/useErrorCause';
import { useIsOnline } from '../../lib/hooks/session/useSyncStatus';
import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { SPACING, TYPOGRAPHY } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { KeyboardFooter } from '../ui/KeyboardFooter';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DiscardGuard } from './DiscardGuard';

// The scroll view keeps only the caret above `bottomOffset`. The box's padding and the error lie below it.
const CARET_TO_ERROR_DISTANCE = SPACING.xl;
const MAX_ERROR_HEIGHT = 3 * TYPOGRAPHY.caption.lineHeight;
const OUTDATED_SAVE_MESSAGE = 'Your earlier save went through. Your latest edits aren’t saved yet.';

function SubmitDialog({ form }) {
  // Returns no promise, because the form shows the progress and the outcome.
  function handleChoice(choice) {
    form.submitChoice(choice);
  }

  return (
    <ConfirmDialog
      {...form.confirmation}
      cancelLabel="Keep editing"
      onConfirm={() => handleChoice('confirm')}
      onAlternative={() => handleChoice('alternative')}
      onClose={form.cancelSubmit}
    />
  );
}

/** A full-screen form whose submit button and focused field stay above the keyboard. */
export function FormScreen({
  ref,
  form,
  title,
  subtitle,
  submitLabel,
  submitIcon,
  readOnlyNotice,
  onBack,
  children,
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const { fontScale } = useWindowSize();
  const paddingHorizontal = useContentInset();
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scrollViewRef.current.scrollToEnd() }), []);
  useErrorCause(form, 'network_unavailable', !useIsOnline());
  const isSaveOutdated =
    form.saveStatus === 'outdated' && form.hasUnsavedChanges && !form.isSubmitting && !form.submitError;
  useAnnouncement(isSaveOutdated ? OUTDATED_SAVE_MESSAGE : null);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        isModal={!onBack}
        isDismissDisabled={form.isSubmitting}
      />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_TO_ERROR_DISTANCE + MAX_ERROR_HEIGHT * fontScale}
        keyboardShouldPersistTaps="handled"
        // An error that appears moves the fields without a focus or keyboard event.
        onContentSizeChange={() => scrollViewRef.current?.assureFocusedInputVisible()}
      >
        <View style={[styles.fields, { paddingHorizontal }, form.isSubmitting && styles.lockedFields]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {form.isReadOnly ? readOnlyNotice : <ErrorNotice error={form.submitError} />}
        {isSaveOutdated && <Notice message={OUTDATED_SAVE_MESSAGE} />}
        <Button
          label={submitLabel}
          icon={submitIcon}
          disabled={form.isReadOnly}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </KeyboardFooter>
      {form.confirmation && <SubmitDialog form={form} />}
      <DiscardGuard form={form} onBack={onBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  lockedFields: { pointerEvents: 'none' },
});
