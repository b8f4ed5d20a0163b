import { buildGuestHistory } from '../../lib/domain/pendingActions';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useIsSyncDelayed } from '../../lib/hooks/session/useSyncStatus';
import { describeEventDetails, STATUS_TEXT } from '../../lib/text/statuses';
import { StatusChangeRow } from '../guestParts/StatusChangeRow';
import { Card, RowGroup } from '../ui/Card';
import { Text } from '../ui/Text';

export function StatusHistory({ guestId, tourView }) {
  const { user } = useAccount();
  const isSyncDelayed = useIsSyncDelayed();
  const history = buildGuestHistory(tourView, guestId, user.display_name);

  if (history.length === 0) {
    return (
      <Card>
        <Text color="textMuted">No status changes yet.</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {history.map((event) => (
        <StatusChangeRow
          key={event.client_event_id}
          status={event.to_status}
          title={STATUS_TEXT[event.to_status].historyTitle}
          subtitle={describeEventDetails(event, event.isPending && isSyncDelayed)}
          changedAt={event.at}
        />
      ))}
    </RowGroup>
  );
}
