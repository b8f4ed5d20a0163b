import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from '../logging/logger';

const FEEDBACK_TYPE_BY_SEVERITY = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export async function playHaptic(severity) {
  try {
    await notificationAsync(FEEDBACK_TYPE_BY_SEVERITY[severity]);
  } catch (error) {
    logError('playHaptic', error);
  }
}
