import { ScrollView, StyleSheet } from 'react-native';

import { useScanFeedback } from '../../lib/hooks/checkIn/useScanFeedback';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { SPACING } from '../../lib/theme';
import { ScanBanner } from './ScanBanner';

/** The banner under a search field. It owns the feedback, so a search without a scan loads no audio players. */
export function KeyboardScanResult({ result }) {
  const marginHorizontal = useContentInset();
  useScanFeedback(result);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.container, { marginHorizontal }]}
    >
      <ScanBanner result={result} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, marginTop: SPACING.md, marginBottom: SPACING.xs },
});
