import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the result of `createServices`. */
export function useServices() {
  return useContext(ServicesContext);
}
