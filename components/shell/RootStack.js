import { Stack } from 'expo-router';

import { useAccessLevel } from '../../lib/hooks/session/useAccessLevel';
import { MOTION_DURATION_MS } from '../../lib/theme';

// Not a native modal: iOS would present that above the app's sheets, dialogs and toasts.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: MOTION_DURATION_MS,
  gestureEnabled: false,
};

/** Every route is listed, because expo-router leaves an unlisted route unguarded. */
export function RootStack() {
  const { isSignedIn, isSupervisor } = useAccessLevel();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="sync" />
        <Stack.Screen name="account/index" />
        <Stack.Screen name="account/password" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/search" />
        <Stack.Screen name="tours/[tourId]/index" />
        <Stack.Screen name="tours/[tourId]/scan" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/close" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/manifest" />
        <Stack.Screen name="tours/[tourId]/notes" />
        <Stack.Screen name="tours/[tourId]/late-changes" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/note" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/guests/[guestId]/index" />
      </Stack.Protected>
      <Stack.Protected guard={isSupervisor}>
        <Stack.Screen name="staff/invite" options={MODAL_OPTIONS} />
        <Stack.Screen name="staff/[userId]" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/new" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/edit" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/guests/new" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/guests/batch" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/guests/[guestId]/edit" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/guests/[guestId]/move" options={MODAL_OPTIONS} />
        <Stack.Screen name="tours/[tourId]/guests/[guestId]/pass" options={MODAL_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="auth/sign-in" />
        <Stack.Screen name="auth/activate" />
      </Stack.Protected>
    </Stack>
  );
}
