import { useStorageError } from '../../lib/hooks/session/useStorageError';
import { ErrorNotice } from '../ui/ErrorNotice';

export function StorageErrorNotice() {
  const { storageError, dismissStorageError } = useStorageError();
  return <ErrorNotice error={storageError} actions={[{ label: 'Dismiss', onPress: dismissStorageError }]} />;
}
