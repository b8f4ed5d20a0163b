import { useShallow } from 'zustand/react/shallow';

import { findRebooking } from '../../domain/rebooking';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';

export function useRebooking(qrToken) {
  return useStoreWhileFocused(
    useSession().stores.tourStore,
    useShallow((cache) => findRebooking(cache, qrToken)),
  );
}
