import { describeErrorCode } from '../../lib/text/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The fallback for data that is not on the device and could not be fetched. `refresh` comes from useRefresh. */
export function LoadFailure({ refresh, offlineTitle, offlineMessage, isInline, children }) {
  const isOffline = refresh.error.code === 'network_unavailable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
      title={isOffline ? offlineTitle : 'This didn’t load'}
      message={isOffline ? offlineMessage : describeErrorCode(refresh.error.code)}
      isInline={isInline}
    >
      <Button
        label="Try again"
        icon="refresh"
        isLoading={refresh.isRetrying}
        onPress={refresh.retryRefresh}
      />
      {children}
    </EmptyState>
  );
}
