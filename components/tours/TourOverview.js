import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAccount } from '../../lib/hooks/useAccount';
import { useGuestList } from '../../lib/hooks/useGuestList';
import { useStatusFlow } from '../../lib/hooks/useStatusFlow';
import { CheckInList } from '../guests/CheckInList';
import { StatusPrompt } from '../guests/StatusPrompt';
import { openTour } from '../navigation';
import { Screen } from '../ui/Screen';
import { OverviewControls } from './OverviewControls';
import { OverviewFooter } from './OverviewFooter';
import { OverviewHeader } from './OverviewHeader';

/** The scanner's Manual check-in returns here with the route parameter `focus=search`. */
function useSearchFocusParam(searchRef) {
  const { focus } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (focus !== 'search') return;
      searchRef.current.selectText();
      router.setParams({ focus: undefined });
    }, [focus, searchRef]),
  );
}

export function TourOverview({ tourView, refresh }) {
  const { tour, totals, guests } = tourView;
  const { isSupervisor } = useAccount();
  const guestList = useGuestList(guests);
  const searchRef = useRef(null);
  // The search outlasts the field's focus, so the rows stay in position when a scroll closes the keyboard.
  const [isSearching, setIsSearching] = useState(false);
  useSearchFocusParam(searchRef);

  const statusFlow = useStatusFlow({
    onStatusChanged() {
      if (guestList.query) searchRef.current?.selectText();
    },
  });

  const isOpen = tour.status === 'open';
  const canAddGuest = isSupervisor && isOpen;
  const handleAddGuest = useCallback(() => openTour(tour.id, 'guests/new'), [tour.id]);

  return (
    <Screen hasDarkHeader>
      <OverviewHeader tour={tour} totals={totals} isCompact={isSearching} />
      <OverviewControls
        totals={totals}
        guestList={guestList}
        searchRef={searchRef}
        isSearching={isSearching}
        onSearchingChange={setIsSearching}
        onAddGuest={canAddGuest ? handleAddGuest : null}
      />
      <CheckInList
        tourView={tourView}
        guestList={guestList}
        statusFlow={statusFlow}
        refresh={refresh}
        canAddGuest={canAddGuest}
      />
      <OverviewFooter tourId={tour.id} isOpen={isOpen} needsFirstGuest={canAddGuest && guests.length === 0} />
      {isOpen && <StatusPrompt statusFlow={statusFlow} guests={guests} />}
    </Screen>
  );
}
