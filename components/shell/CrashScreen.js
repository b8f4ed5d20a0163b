import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../lib/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { AppThemeProvider } from './AppThemeProvider';

function CrashMessage({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Your check-ins are saved on this phone, and nothing was lost."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** The error boundary's screen. It replaces the root layout, so it provides its own theme. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <AppThemeProvider>
      <CrashMessage onRetry={retry} />
    </AppThemeProvider>
  );
}

const useStyles = createStylesHook((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
