import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { doubleTapStore, MAX_TAP_DISTANCE } from '../../lib/feedback/doubleTap';

/**
 * An invisible view over the blocked point, mounted above the whole app. It receives the second tap of a
 * double tap, whichever control, field, tab or backdrop the first tap has put at that point.
 */
export function DoubleTapGuard() {
  const blockedPoint = useStore(doubleTapStore, (state) => state.blockedPoint);
  if (!blockedPoint) return null;

  const position = {
    left: blockedPoint.pageX - MAX_TAP_DISTANCE,
    top: blockedPoint.pageY - MAX_TAP_DISTANCE,
  };
  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.blockedArea, position]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  blockedArea: { position: 'absolute', width: 2 * MAX_TAP_DISTANCE, height: 2 * MAX_TAP_DISTANCE },
});
