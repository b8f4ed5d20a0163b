import { useClock } from '../../lib/hooks/session/useClock';
import { useInactiveQueues } from '../../lib/hooks/session/useInactiveQueues';
import { useSyncNow } from '../../lib/hooks/session/useSyncNow';
import { useLastSyncedAt, useSyncStatus } from '../../lib/hooks/session/useSyncStatus';
import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatCount } from '../../lib/text/counts';
import { formatTimestampPhrase } from '../../lib/text/dates';
import { describeOutage } from '../../lib/text/outages';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

function selectTile({ outage, pendingActionCount }, hasInactiveQueue) {
  if (outage) return { icon: 'cloud-offline-outline', tone: 'warning' };
  if (pendingActionCount > 0 || hasInactiveQueue) return { icon: 'cloud-upload-outline', tone: 'warning' };
  return { icon: 'cloud-done-outline', tone: 'success' };
}

function formatTitle(pendingActionCount, hasInactiveQueue) {
  if (pendingActionCount > 0) return `${formatCount(pendingActionCount, 'change')} pending`;
  return hasInactiveQueue ? 'Nothing of yours pending' : 'Nothing pending';
}

export function SyncStatusRow({ onPress }) {
  const clock = useClock();
  const syncStatus = useSyncStatus();
  const lastSyncedAt = useLastSyncedAt();
  const hasInactiveQueue = useInactiveQueues().length > 0;
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const { syncNow, isSyncing } = useSyncNow();
  const { outage, pendingActionCount } = syncStatus;
  const subtitleLines = [
    outage && describeOutage(outage).label,
    lastSyncedAt && `Last synced ${formatTimestampPhrase(lastSyncedAt, clock)}`,
  ];

  return (
    <Row
      leading={!isNarrowScreen && <IconTile {...selectTile(syncStatus, hasInactiveQueue)} />}
      title={formatTitle(pendingActionCount, hasInactiveQueue)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      control={<Button label="Sync now" variant="tonal" isSmall isLoading={isSyncing} onPress={syncNow} />}
      isControlWrapped={isLargeText}
      onPress={onPress}
    />
  );
}
