import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { logError } from '../logging/logger';

const FEEDBACK_TYPE_BY_SEVERITY = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// On Android, expo-haptics' success and warning patterns differ by only 20 ms. Pauses and pulses alternate.
const ANDROID_PATTERN_MS_BY_SEVERITY = {
  success: [0, 60],
  warning: [0, 120, 120, 120],
  error: [0, 500],
};

export async function playHaptic(severity) {
  try {
    if (Platform.OS === 'android') Vibration.vibrate(ANDROID_PATTERN_MS_BY_SEVERITY[severity]);
    else await notificationAsync(FEEDBACK_TYPE_BY_SEVERITY[severity]);
  } catch (error) {
    logError('playHaptic', error);
  }
}
