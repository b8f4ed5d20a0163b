import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClock } from '../../lib/hooks/session/useClock';
import { useDaySearch } from '../../lib/hooks/tours/useDaySearch';
import { formatDateTitle } from '../../lib/text/dates';
import { formatMatchCount } from '../../lib/text/guestList';
import { SPACING } from '../../lib/theme';
import { NoMatches } from '../guestParts/NoMatches';
import { ListStatusBar } from '../sync/ListStatusBar';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { RowsSkeleton } from '../ui/Skeleton';
import { DaySearchRow } from './DaySearchRow';

function EmptyResults({ daySearch, searchText }) {
  if (!daySearch.query) {
    return (
      <EmptyState
        icon="search-outline"
        title="Which tour are they on?"
        message="Search every guest and tour of this day."
        isInline
      />
    );
  }
  if (!daySearch.isComplete && !daySearch.refresh.error) return <RowsSkeleton rowCount={3} />;
  return <NoMatches searchText={searchText} />;
}

export function DaySearchScreen({ date }) {
  const { today } = useClock();
  const [searchText, setSearchText] = useState('');
  const daySearch = useDaySearch(date, searchText);
  const { query, matches, isComplete, refresh } = daySearch;
  const renderRow = useCallback(
    ({ tour, guest }) => <DaySearchRow tour={tour} guest={guest} query={query} />,
    [query],
  );

  const header = (
    <>
      {!isComplete && refresh.error && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="Only the tours saved on this phone are searched."
          actions={[{ label: 'Try again', onPress: refresh.retryRefresh }]}
        />
      )}
      {matches.length > 0 && <ListStatusBar title={formatMatchCount(matches.length)} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Find a guest" subtitle={formatDateTitle(date, today)}>
        <View style={styles.search}>
          <SearchField
            label="Search guests and tours"
            placeholder="Name, reference, phone or tour"
            value={searchText}
            autoFocus
            onChangeText={setSearchText}
          />
        </View>
      </ScreenHeader>
      <CardList
        items={matches}
        renderRow={renderRow}
        scrollResetKey={query}
        header={header}
        footer={matches.length === 0 && <EmptyResults daySearch={daySearch} searchText={searchText} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginTop: SPACING.xs } });
