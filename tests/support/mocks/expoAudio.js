import { useState } from 'react';

/** Called with the file name of each sound that the app plays, such as 'scan-success.wav'. */
export const playSound = jest.fn();

export const setAudioModeAsync = jest.fn(async () => {});

/** Like the native player, it is silent after a playback until the asynchronous `seekTo` has completed. */
function createFakePlayer(fileName) {
  let isAtEnd = false;
  return {
    play() {
      if (!isAtEnd) playSound(fileName);
      isAtEnd = true;
    },
    async seekTo() {
      await Promise.resolve();
      isAtEnd = false;
    },
  };
}

export function useAudioPlayer(fileName) {
  const [player] = useState(() => createFakePlayer(fileName));
  return player;
}
