import { useState } from 'react';

import { formatNumber } from '../../lib/domain/digits';
import { useAlertDisplay } from '../../lib/hooks/session/useAlertDisplay';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { useInactiveQueues } from '../../lib/hooks/session/useInactiveQueues';
import { usePendingActions } from '../../lib/hooks/session/useSyncStatus';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { StatusChangeRow } from '../guestParts/StatusChangeRow';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { AlertNotice } from './AlertNotice';
import { InactiveQueueNotices } from './InactiveQueueNotices';
import { StorageErrorNotice } from './StorageErrorNotice';
import { SyncStatusRow } from './SyncStatusRow';

// A phone that syncs after a close has one alert per guest, and the list's header is not virtualized.
const ALERT_PAGE_SIZE = 10;

function AlertSection({ alerts }) {
  const [visibleCount, setVisibleCount] = useState(ALERT_PAGE_SIZE);
  const newestAlerts = alerts.slice(-visibleCount).reverse();
  const hiddenCount = alerts.length - newestAlerts.length;

  return (
    <>
      <SectionTitle>Needs your attention</SectionTitle>
      {newestAlerts.map((alert) => (
        <AlertNotice key={alert.id} alert={alert} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          variant="outlined"
          onPress={() => setVisibleCount(visibleCount + ALERT_PAGE_SIZE)}
        />
      )}
    </>
  );
}

function getActionId(action) {
  return action.client_event_id;
}

function renderPendingAction({ guest_name, created_at, payload }) {
  return (
    <StatusChangeRow
      status={payload.to_status}
      title={guest_name}
      subtitle={STATUS_TEXT[payload.to_status].historyTitle}
      changedAt={created_at}
    />
  );
}

export function SyncScreen() {
  const alerts = useAlerts();
  const pendingActions = usePendingActions();
  const inactiveQueues = useInactiveQueues();
  useAlertDisplay(() => true);

  const header = (
    <>
      <RowGroup>
        <SyncStatusRow />
      </RowGroup>
      <StorageErrorNotice />
      <InactiveQueueNotices />
      {alerts.length > 0 && <AlertSection alerts={alerts} />}
      {pendingActions.length > 0 && <SectionTitle>Waiting to sync</SectionTitle>}
    </>
  );
  const footer = alerts.length + pendingActions.length + inactiveQueues.length === 0 && (
    <EmptyState
      icon="cloud-done-outline"
      title="All caught up"
      message="Changes made without a signal wait here, and sync by themselves."
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Sync" subtitle="Changes made on this phone" />
      <CardList
        items={pendingActions}
        getItemKey={getActionId}
        renderRow={renderPendingAction}
        header={header}
        footer={footer}
      />
    </Screen>
  );
}
