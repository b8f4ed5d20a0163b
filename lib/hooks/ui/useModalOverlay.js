import { createContext, useContext, useEffect } from 'react';

/** Holds the state setter for the number of sheets and dialogs that are open over a screen. */
export const OverlayCountContext = createContext(null);

/** Hides the screen behind a sheet or dialog from TalkBack, which has no notion of a modal view. */
export function useModalOverlay() {
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}
