/** Called with the file name of each sound that the app plays, such as 'scan-success.wav'. */
export const playSound = jest.fn();

export const setAudioModeAsync = jest.fn(async () => {});

export function useAudioPlayer(fileName) {
  return { play: () => playSound(fileName), seekTo: async () => {} };
}
