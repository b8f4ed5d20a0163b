import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new non-empty `message` to screen readers. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
