import { useCallback } from 'react';

import { useIsSyncDelayed } from '../../lib/hooks/session/useSyncStatus';
import { describeGuestList } from '../../lib/text/guestList';
import { CheckInRow } from '../checkIn/CheckInRow';
import { LateChangeNotice } from '../manifest/LateChangeNotice';
import { AlertSummary } from '../sync/AlertSummary';
import { ListStatusBar } from '../sync/ListStatusBar';
import { StorageErrorNotice } from '../sync/StorageErrorNotice';
import { CardList } from '../ui/CardList';
import { CheckInListFooter } from './CheckInListFooter';

/** The guest list of Tour overview. `guestList` comes from useGuestList, `statusFlow` from useStatusFlow. */
export function CheckInList({ tourView, guestList, statusFlow, refresh, canAddGuest }) {
  const { tour, notes, refreshedAt } = tourView;
  const { query, visibleGuests, criteria } = guestList;
  const { requestStatus, openStatusSheet } = statusFlow;
  const isTourOpen = tour.status === 'open';
  const isSyncDelayed = useIsSyncDelayed();

  const renderRow = useCallback(
    (guest) => (
      <CheckInRow
        guest={guest}
        query={query}
        isWaitingToSync={guest.isPending && isSyncDelayed}
        hasNote={notes.some((note) => note.guest_id === guest.id)}
        isTourOpen={isTourOpen}
        onRequestStatus={requestStatus}
        onOpenStatusSheet={openStatusSheet}
      />
    ),
    [query, isSyncDelayed, notes, isTourOpen, requestStatus, openStatusSheet],
  );

  return (
    <CardList
      items={visibleGuests}
      renderRow={renderRow}
      scrollResetKey={criteria}
      refresh={refresh}
      header={
        <>
          <StorageErrorNotice />
          {!isTourOpen && <LateChangeNotice tourView={tourView} />}
          {!isTourOpen && <AlertSummary tourId={tour.id} />}
          <ListStatusBar title={describeGuestList(guestList)} refreshedAt={refreshedAt} />
        </>
      }
      footer={
        <CheckInListFooter
          tourView={tourView}
          guestList={guestList}
          renderRow={renderRow}
          canAddGuest={canAddGuest}
        />
      }
    />
  );
}
