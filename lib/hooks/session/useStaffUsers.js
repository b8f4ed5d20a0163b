import { useEffect } from 'react';
import { useStore } from 'zustand';

import { logError } from '../../logging/logger';
import { useRefresh } from './useRefresh';
import { useSession } from './useSession';

const INVITATION_POLL_INTERVAL_MS = 15_000;

/** The partner's staff accounts. `staffUsers` is null until loaded. */
export function useStaffUsers() {
  const { stores, staff } = useSession();
  const { refreshStaff } = staff;
  const { rows: staffUsers } = useStore(stores.staffStore);
  const isSendingInvitation = staffUsers?.some(({ invitation }) => invitation?.status === 'sending');

  // While the mail worker is down, 'sending' times out into 'not_sent' without a WebSocket message.
  useEffect(() => {
    if (!isSendingInvitation) return undefined;
    const timer = setInterval(
      () => refreshStaff().catch((error) => logError('refreshStaff', error)),
      INVITATION_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isSendingInvitation, refreshStaff]);

  return { staffUsers, refresh: useRefresh(refreshStaff) };
}
