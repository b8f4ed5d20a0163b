import { useStore } from 'zustand';

import { useSession } from './useSession';

export function useAccount() {
  const { user, partner } = useStore(useSession().stores.accountStore);
  return { user, partner, timeZone: partner.time_zone, isSupervisor: user.role === 'supervisor' };
}
