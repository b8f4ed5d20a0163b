import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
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
import { logError } from '../lib/logging/logger';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

const FONT_ASSETS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { sessionStore, restoreSession } = useServices().sessionManager;
  const sessionStatus = useStore(sessionStore, (state) => state.status);
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'loading';

  useEffect(() => {
    restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    if (fontError) logError('loadFonts', fontError);
  }, [fontError]);

  useEffect(() => {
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
