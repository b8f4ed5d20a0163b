import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPE_BY_SEVERITY = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(severity) {
  notificationAsync(FEEDBACK_TYPE_BY_SEVERITY[severity]);
}
