import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import errorSound from '../../assets/sounds/scan-error.wav';
import successSound from '../../assets/sounds/scan-success.wav';
import warningSound from '../../assets/sounds/scan-warning.wav';
import { playHaptic } from '../feedback/haptics';
import { usePreference } from './usePreference';

/** Returns the function that plays a banner's haptic pattern and tone, and announces its text. */
export function useScanFeedback() {
  const [isSoundEnabled] = usePreference('isSoundEnabled');
  const playerBySeverity = {
    success: useAudioPlayer(successSound),
    warning: useAudioPlayer(warningSound),
    error: useAudioPlayer(errorSound),
  };

  useEffect(() => {
    // The scanner has its own sound switch, and a tone must not pause other audio.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }, []);

  return function playScanFeedback({ severity, title, detail }) {
    playHaptic(severity);
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
    if (!isSoundEnabled) return;
    playerBySeverity[severity].seekTo(0);
    playerBySeverity[severity].play();
  };
}
