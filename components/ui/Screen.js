import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';

import { OverlayCountContext } from '../../lib/hooks/ui/useModalOverlay';
import { createStylesHook } from '../../lib/theme';

/** `hasDarkHeader` keeps the status bar light while the screen is in front. */
export function Screen({ hasDarkHeader = false, children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <View importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'} style={styles.screen}>
      {hasDarkHeader && isFocused && <StatusBar style="light" />}
      <OverlayCountContext value={setOverlayCount}>{children}</OverlayCountContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
