import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import errorSound from '../../../assets/sounds/scan-error.wav';
import successSound from '../../../assets/sounds/scan-success.wav';
import warningSound from '../../../assets/sounds/scan-warning.wav';
import { playHaptic } from '../../feedback/haptics';
import { logError } from '../../logging/logger';
import { formatScanAnnouncement } from '../../text/scanResults';
import { usePreference } from '../session/usePreference';

// The scanner has its own sound switch, and a tone must not pause other audio.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

// By default, iOS deactivates the audio session after each tone and activates it again for the next.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** A finished player stays at its end, where `play` is silent. */
async function playFromStart(player) {
  await player.seekTo(0);
  player.play();
}

/** iOS can refuse the audio session, as during a phone call. Scanning continues without tones. */
function logAudioError(error) {
  logError('playScanTone', error);
}

/** Plays the haptic pattern and tone of each new `result`, and announces its text. */
export function useScanFeedback(result) {
  const [isSoundEnabled] = usePreference('isSoundEnabled');
  const playerBySeverity = {
    success: useAudioPlayer(successSound, PLAYER_OPTIONS),
    warning: useAudioPlayer(warningSound, PLAYER_OPTIONS),
    error: useAudioPlayer(errorSound, PLAYER_OPTIONS),
  };

  useEffect(() => {
    setAudioModeAsync(AUDIO_MODE).catch(logAudioError);
  }, []);

  const playScanFeedback = useLatestCallback((banner) => {
    const { severity } = banner;
    playHaptic(severity);
    AccessibilityInfo.announceForAccessibility(formatScanAnnouncement(banner));
    if (isSoundEnabled) playFromStart(playerBySeverity[severity]).catch(logAudioError);
  });

  useEffect(() => {
    if (result) playScanFeedback(result);
  }, [result, playScanFeedback]);
}
