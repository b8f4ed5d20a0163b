import { createContext, useContext, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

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

// CardList holds only guest ids, and its parts read this context. It then renders only when the ids change.
const ListContext = createContext(null);

function ListHeader() {
  const { tourView, guestList } = useContext(ListContext);
  const { tour, guests, refreshedAt } = tourView;
  const isTourClosed = tour.status === 'closed';

  return (
    <>
      <StorageErrorNotice />
      {isTourClosed && <LateChangeNotice tourView={tourView} />}
      {isTourClosed && <AlertSummary tourId={tour.id} />}
      <ListStatusBar title={guests.length > 0 && describeGuestList(guestList)} refreshedAt={refreshedAt} />
    </>
  );
}

function ListRow({ guestId }) {
  const { tourView, statusFlow, isSyncDelayed } = useContext(ListContext);
  const guest = tourView.guests.find(({ id }) => id === guestId);

  return (
    <CheckInRow
      guest={guest}
      isTourOpen={tourView.tour.status === 'open'}
      statusFlow={statusFlow}
      isWaitingToSync={guest.isPending && isSyncDelayed}
      hasNote={tourView.notes.some((note) => note.guest_id === guestId)}
    />
  );
}

function renderRow(guestId) {
  return <ListRow guestId={guestId} />;
}

function ListFooter() {
  const { tourView, guestList, canAddGuest, isSearching } = useContext(ListContext);

  return (
    <>
      <CheckInListFooter
        tourView={tourView}
        guestList={guestList}
        renderRow={renderRow}
        canAddGuest={canAddGuest}
      />
      {isSearching && <ListStatusBar refreshedAt={tourView.refreshedAt} />}
    </>
  );
}

const LIST_HEADER = <ListHeader />;
const LIST_FOOTER = <ListFooter />;

/** The guest list of Tour overview. `guestList` comes from useGuestList, `statusFlow` from useStatusFlow. */
export function CheckInList({ tourView, guestList, statusFlow, canAddGuest, isSearching, ...listProps }) {
  const { query, visibleGuests, criteria } = guestList;
  const isSyncDelayed = useIsSyncDelayed();
  const guestIds = useShallow((guests) => guests.map(({ id }) => id))(visibleGuests);
  const scrollResetKey = useMemo(() => ({ criteria, isSearching }), [criteria, isSearching]);

  return (
    <ListContext value={{ tourView, guestList, statusFlow, canAddGuest, isSearching, isSyncDelayed }}>
      <SearchQueryContext value={query}>
        <CardList
          items={guestIds}
          getItemKey={String}
          renderRow={renderRow}
          scrollResetKey={scrollResetKey}
          // The keyboard leaves room for few rows, so a search has its sync state under them.
          header={!isSearching && LIST_HEADER}
          footer={LIST_FOOTER}
          {...listProps}
        />
      </SearchQueryContext>
    </ListContext>
  );
}
