import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { logError } from '../logging/logger';

const POSITION_TIMEOUT_MS = 3000;
const MAX_POSITION_AGE_MS = 30_000;

// iOS returns no position until it reaches the accuracy, and High (10 m) often exceeds the timeout.
// Android's Balanced relies on Wi-Fi and cell towers, so it finds nothing offline.
const ACCURACY = Platform.OS === 'ios' ? Location.Accuracy.Balanced : Location.Accuracy.High;

async function requestPosition() {
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return null;

  // A satellite fix without a network can exceed the timeout. The next status change then uses it.
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: ACCURACY,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/**
 * Resolves to `{ lat, lng }`, or to null when the position is denied, unavailable or timed out, or when the app
 * enters the background. There it gets no position, and Android pauses the timer.
 */
export function getOptionalPosition() {
  let timer;
  let subscription;

  return new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') resolve(null);
    });
    requestPosition().then(resolve, (error) => {
      logError('requestPosition', error);
      resolve(null);
    });
  }).finally(() => {
    clearTimeout(timer);
    subscription.remove();
  });
}
