import { createContext, useContext } from 'react';

/** A view that does not scroll, such as a footer, provides `true` to cap the text size of its notices and fields. */
export const ScaleCapContext = createContext(false);

export function useIsScaleCapped() {
  return useContext(ScaleCapContext);
}
