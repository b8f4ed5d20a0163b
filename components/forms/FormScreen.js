import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { KeyboardFooter } from '../ui/KeyboardFooter';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DiscardGuard } from './DiscardGuard';

// Leaves room for the error or hint under the focused field.
const FOCUSED_FIELD_MARGIN = 48;

/** A full-screen form whose submit button and focused field stay above the keyboard. */
export function FormScreen({ form, title, subtitle, submitLabel, submitIcon, children }) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} isModal />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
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
      <DiscardGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg, padding: SPACING.lg } });
