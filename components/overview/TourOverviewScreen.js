import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useGuestList } from '../../lib/hooks/checkIn/useGuestList';
import { useKeyboardScanner } from '../../lib/hooks/checkIn/useKeyboardScanner';
import { useStatusFlow } from '../../lib/hooks/checkIn/useStatusFlow';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useCollapsingHeader } from '../../lib/hooks/ui/useCollapsingHeader';
import { KeyboardScanResult } from '../checkIn/KeyboardScanResult';
import { StatusPrompt } from '../checkIn/StatusPrompt';
import { clearRouteParam, openTour } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { Screen } from '../ui/Screen';
import { OverviewSkeleton } from '../ui/Skeleton';
import { CheckInList } from './CheckInList';
import { FilterSheet } from './FilterSheet';
import { OverviewFooter } from './OverviewFooter';
import { OverviewHeader } from './OverviewHeader';
import { OVERVIEW_SUMMARY_HEIGHT, OverviewSummary } from './OverviewSummary';
import { SearchBar } from './SearchBar';

// A lower bound of the header, search bar, list header and footer together, with the system's bars.
const MIN_BARS_HEIGHT = 310;

/** The scanner's Manual check-in returns here with the route parameter `focus=search`. */
function useSearchFocusParam(focus, searchRef) {
  // useFocusEffect sets state after the mount, which would render the whole screen a second time.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || focus !== 'search') return;
    searchRef.current.selectText();
    clearRouteParam('focus');
  }, [isFocused, focus, searchRef]);
}

function TourOverview({ tourView, refresh, focus }) {
  const { tour, guests } = tourView;
  // The counters render after the frame that shows the changed row.
  const totals = useDeferredValue(tourView.totals);
  const { isSupervisor } = useAccount();
  const guestList = useGuestList(guests);
  const searchRef = useRef(null);
  // `isSearching` stays true after a blur, so the rows keep their position when a scroll closes the keyboard.
  const [isSearching, setIsSearching] = useState(false);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const collapsingHeader = useCollapsingHeader({
    isHidden: isSearching,
    estimatedHeight: OVERVIEW_SUMMARY_HEIGHT,
  });
  useSearchFocusParam(focus, searchRef);

  const statusFlow = useStatusFlow({
    onStatusChanged() {
      if (guestList.query) searchRef.current?.selectText();
    },
  });

  const keyboardScanner = useKeyboardScanner({
    tourId: tour.id,
    isSearchEmpty: isSearching && !guestList.query,
  });

  const isOpen = tour.status === 'open';
  const canAddGuest = isSupervisor && isOpen;
  const handleAddGuest = useCallback(() => openTour(tour.id, 'guests/new'), [tour.id]);

  return (
    <Screen hasDarkHeader>
      <OverviewHeader tour={tour} totals={totals} isCollapsed={collapsingHeader.isCollapsed} />
      <Animated.View style={collapsingHeader.panelStyle}>
        {!isSearching && (
          <View onLayout={collapsingHeader.handleCollapsibleLayout}>
            <OverviewSummary
              tourStatus={tour.status}
              totals={totals}
              statuses={guestList.criteria.statuses}
              onCriteriaChange={guestList.updateCriteria}
            />
          </View>
        )}
        <SearchBar
          searchRef={searchRef}
          criteria={guestList.criteria}
          isSearching={isSearching}
          onSearchingChange={setIsSearching}
          onCriteriaChange={guestList.updateCriteria}
          onFilterOpenChange={setIsFilterOpen}
          onAddGuest={canAddGuest ? handleAddGuest : null}
          onScan={keyboardScanner.handleScan}
        />
      </Animated.View>
      {keyboardScanner.lastResult && <KeyboardScanResult result={keyboardScanner.lastResult} />}
      <CheckInList
        tourView={tourView}
        guestList={guestList}
        statusFlow={statusFlow}
        refresh={refresh}
        canAddGuest={canAddGuest}
        isSearching={isSearching}
        topInset={collapsingHeader.collapsibleHeight}
        reservedHeight={MIN_BARS_HEIGHT + collapsingHeader.collapsibleHeight}
        onScroll={collapsingHeader.handleScroll}
      />
      <OverviewFooter tourId={tour.id} isOpen={isOpen} needsFirstGuest={canAddGuest && guests.length === 0} />
      {isFilterOpen && <FilterSheet guestList={guestList} onClose={() => setIsFilterOpen(false)} />}
      {isOpen && <StatusPrompt statusFlow={statusFlow} guests={guests} />}
    </Screen>
  );
}

export function TourOverviewScreen({ tourId, focus }) {
  return (
    <TourLoader tourId={tourId} skeleton={<OverviewSkeleton />}>
      {(tourView, refresh) => <TourOverview tourView={tourView} refresh={refresh} focus={focus} />}
    </TourLoader>
  );
}
