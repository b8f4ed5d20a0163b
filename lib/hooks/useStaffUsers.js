import { useStore } from 'zustand';

import { useRefresh } from './useRefresh';
import { useSession } from './useSession';

/** The partner's staff accounts. `staffUsers` is null until loaded. */
export function useStaffUsers() {
  const { staffStore, refreshStaff } = useSession();
  const { staffUsers } = useStore(staffStore);
  return { staffUsers, refresh: useRefresh(refreshStaff) };
}
