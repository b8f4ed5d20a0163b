import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { createStylesHook } from '../../lib/theme';

/** `hasDarkHeader` keeps the status bar light while the screen is in front. */
export function Screen({ hasDarkHeader = false, children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {hasDarkHeader && isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
