import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppThemeProvider } from '../components/shell/AppThemeProvider';
import { CalendarSettingsProvider } from '../components/shell/CalendarSettingsProvider';
import { RootStack } from '../components/shell/RootStack';
import { SessionEffects } from '../components/shell/SessionEffects';
import { DoubleTapGuard } from '../components/ui/DoubleTapGuard';
import { ToastHost } from '../components/ui/ToastHost';
import { useServices } from '../lib/hooks/session/useServices';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout() {
  const { sessionStore, restoreSession } = useServices().sessionManager;
  const sessionStatus = useStore(sessionStore, (state) => state.status);
  // Not derived from sessionStatus: a store update renders synchronously, which would run every passive effect,
  // such as the first sync, before the first frame.
  const [isReady, setIsReady] = useState(sessionStatus !== 'loading');

  useEffect(() => {
    restoreSession().then(() => setIsReady(true));
  }, [restoreSession]);

  // A passive effect would run after those of all children, and keep the splash over the first frame.
  useLayoutEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <CalendarSettingsProvider>
            <BottomSheetModalProvider>
              <RootStack />
            </BottomSheetModalProvider>
            <ToastHost />
            {sessionStatus === 'signed_in' && <SessionEffects />}
          </CalendarSettingsProvider>
        </AppThemeProvider>
      </KeyboardProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}
