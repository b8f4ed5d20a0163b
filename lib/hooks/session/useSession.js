import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns the result of `openSession`. Only for components behind the sign-in guard. */
export function useSession() {
  return useStore(useServices().sessionManager.sessionStore, (state) => state.session);
}
