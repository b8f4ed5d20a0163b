import { useMemo } from 'react';

import { useIsSyncDelayed } from '../../lib/hooks/session/useSyncStatus';
import { describeGuestList } from '../../lib/text/guestList';
import { CheckInRow } from '../checkIn/CheckInRow';
import { SearchQueryContext } from '../guestParts/HighlightedText';
import { LateChangeNotice } from '../manifest/LateChangeNotice';
import { AlertSummary } from '../sync/AlertSummary';
import { ListStatusBar } from '../sync/ListStatusBar';
import { StorageErrorNotice } from '../sync/StorageErrorNotice';
import { CardList } from '../ui/CardList';
import { CheckInListFooter } from './CheckInListFooter';

/** The guest list of Tour overview. `guestList` comes from useGuestList, `statusFlow` from useStatusFlow. */
export function CheckInList({ tourView, guestList, statusFlow, canAddGuest, isSearching, ...listProps }) {
  const { tour, guests, notes, refreshedAt } = tourView;
  const { query, visibleGuests, criteria } = guestList;
  const isTourOpen = tour.status === 'open';
  const isSyncDelayed = useIsSyncDelayed();
  const scrollResetKey = useMemo(() => ({ criteria, isSearching }), [criteria, isSearching]);

  function renderRow(guest) {
    return (
      <CheckInRow
        guest={guest}
        isTourOpen={isTourOpen}
        statusFlow={statusFlow}
        isWaitingToSync={guest.isPending && isSyncDelayed}
        hasNote={notes.some((note) => note.guest_id === guest.id)}
      />
    );
  }

  const header = (
    <>
      <StorageErrorNotice />
      {!isTourOpen && <LateChangeNotice tourView={tourView} />}
      {!isTourOpen && <AlertSummary tourId={tour.id} />}
      <ListStatusBar title={guests.length > 0 && describeGuestList(guestList)} refreshedAt={refreshedAt} />
    </>
  );

  return (
    <SearchQueryContext value={query}>
      <CardList
        items={visibleGuests}
        renderRow={renderRow}
        scrollResetKey={scrollResetKey}
        // The keyboard leaves room for few rows, so a search has its sync state under them.
        header={!isSearching && header}
        footer={
          <>
            <CheckInListFooter
              tourView={tourView}
              guestList={guestList}
              renderRow={renderRow}
              canAddGuest={canAddGuest}
            />
            {isSearching && <ListStatusBar refreshedAt={refreshedAt} />}
          </>
        }
        {...listProps}
      />
    </SearchQueryContext>
  );
}
