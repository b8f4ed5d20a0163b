import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardScanner } from '../../lib/hooks/checkIn/useKeyboardScanner';
import { useStatusFlow } from '../../lib/hooks/checkIn/useStatusFlow';
import { useClock } from '../../lib/hooks/session/useClock';
import { useDaySearch } from '../../lib/hooks/tours/useDaySearch';
import { formatDateTitle } from '../../lib/text/dates';
import { SPACING } from '../../lib/theme';
import { KeyboardScanResult } from '../checkIn/KeyboardScanResult';
import { StatusPrompt } from '../checkIn/StatusPrompt';
import { NoMatches } from '../guestParts/NoMatches';
import { ListStatusBar } from '../sync/ListStatusBar';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { RowsSkeleton } from '../ui/Skeleton';
import { DaySearchList } from './DaySearchList';

function EmptyResults({ daySearch, searchText }) {
  if (!daySearch.query) {
    return (
      <EmptyState
        icon="search-outline"
        title="Which tour are they on?"
        message="Search this day’s guests and tours."
        isInline
      />
    );
  }
  if (!daySearch.isComplete && !daySearch.refresh.error) return <RowsSkeleton rowCount={3} />;
  return (
    <>
      <NoMatches searchText={searchText} />
      {daySearch.isComplete && <ListStatusBar />}
    </>
  );
}

export function DaySearchScreen({ date, initialSearchText = '' }) {
  const { today } = useClock();
  const [searchText, setSearchText] = useState(initialSearchText);
  const searchRef = useRef(null);
  const daySearch = useDaySearch(date, searchText);
  const statusFlow = useStatusFlow({ onStatusChanged: () => searchRef.current?.selectText() });
  const keyboardScanner = useKeyboardScanner({ dayTours: daySearch.tours, isSearchEmpty: !daySearch.query });

  const { query, matches, isComplete, refresh } = daySearch;
  const openTourGuests = matches
    .filter(({ tour, guest }) => guest && tour.status === 'open')
    .map(({ guest }) => guest);
  const incompleteNotice = !isComplete && refresh.error && (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message="Only the tours saved on this phone are searched."
      actions={[{ label: 'Try again', onPress: refresh.retryRefresh }]}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Find a guest" subtitle={formatDateTitle(date, today)}>
        <View style={styles.search}>
          <SearchField
            ref={searchRef}
            label="Search guests and tours"
            placeholder="Name, reference, phone or tour"
            value={searchText}
            autoFocus
            onChangeText={setSearchText}
            onScan={keyboardScanner.handleScan}
          />
        </View>
      </ScreenHeader>
      {keyboardScanner.lastResult && <KeyboardScanResult result={keyboardScanner.lastResult} />}
      <DaySearchList
        date={date}
        matches={matches}
        query={query}
        statusFlow={statusFlow}
        header={incompleteNotice}
        footer={
          matches.length > 0 ? (
            <ListStatusBar />
          ) : (
            <EmptyResults daySearch={daySearch} searchText={searchText} />
          )
        }
      />
      <StatusPrompt statusFlow={statusFlow} guests={openTourGuests} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginTop: SPACING.xs } });
