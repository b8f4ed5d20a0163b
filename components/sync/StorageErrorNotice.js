import { useStore } from 'zustand';

import { useServices } from '../../lib/hooks/useServices';
import { ErrorNotice } from '../ui/ErrorNotice';

/** The latest failure of the device's storage, until it is dismissed. */
export function StorageErrorNotice() {
  const { storageErrorStore } = useServices();
  const { error } = useStore(storageErrorStore);
  return (
    <ErrorNotice
      error={error}
      actions={[{ label: 'Dismiss', onPress: () => storageErrorStore.setState({ error: null }) }]}
    />
  );
}
