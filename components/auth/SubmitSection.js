import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

/** The submit button of a form before sign-in, under the error of the latest attempt. */
export function SubmitSection({ form, label, error = form.submitError, errorMessages }) {
  return (
    <View style={styles.section}>
      <ErrorNotice error={error} errorMessages={errorMessages} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md, marginTop: SPACING.sm } });
