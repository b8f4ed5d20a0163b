import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { rethrowUnexpectedError } from '../domain/errors';
import { logError } from '../logging/logger';
import { describeErrorCode } from '../text/errors';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 6000;

/** `subject` is a bold line above `message`. `action` is `{ label, onPress }`. */
export function showToast({ subject, message, action, isError = false }) {
  Toast.show({
    props: { subject, message, action, isError },
    visibilityTime: action || isError ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(subject ? `${subject}: ${message}` : message);
}

export function showErrorToast(error) {
  logError('userCommand', error);
  rethrowUnexpectedError(error);
  showToast({ message: describeErrorCode(error.code), isError: true });
}

export function hideToast() {
  Toast.hide();
}
