import { createContext, useContext } from 'react';

export const WindowSizeContext = createContext(null);

/** Returns `{ width, height, fontScale }`. With useWindowDimensions, every row would add its own listeners. */
export function useWindowSize() {
  return useContext(WindowSizeContext);
}
