import { memo, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { createStylesHook, SPACING } from '../../lib/theme';
import { StatusCounters } from '../tourParts/StatusCounters';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { FilterSheet } from './FilterSheet';

const SearchLine = memo(function SearchLine({
  searchRef,
  searchText,
  isSearching,
  onSearchingChange,
  onCriteriaChange,
  onFilterOpenChange,
  onAddGuest,
}) {
  const styles = useStyles();
  return (
    <View style={styles.searchLine}>
      <SearchField
        ref={searchRef}
        label="Search guests"
        value={searchText}
        onChangeText={(text) => onCriteriaChange({ searchText: text })}
        onFocus={() => onSearchingChange(true)}
        onClose={isSearching ? () => onSearchingChange(false) : null}
      />
      {!isSearching && (
        <IconButton icon="options-outline" label="Filter and sort" onPress={() => onFilterOpenChange(true)} />
      )}
      {!isSearching && onAddGuest && (
        <IconButton icon="person-add-outline" label="Add guest" onPress={onAddGuest} />
      )}
    </View>
  );
});

/** The counters, search field and filter of Tour overview. `guestList` comes from useGuestList. */
export function OverviewControls({ totals, guestList, isSearching, ...searchLineProps }) {
  const styles = useStyles();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { criteria, updateCriteria } = guestList;
  // On a short screen, the counters and the keyboard would leave no room for search results.
  const areCountersHidden = useIsShortScreen() && isSearching;

  const handleCounterSelect = useLatestCallback((status) => {
    const { statuses } = criteria;
    updateCriteria({
      statuses: statuses.includes(status) ? statuses.filter((other) => other !== status) : [status],
    });
  });

  return (
    <View style={styles.controls}>
      {!areCountersHidden && (
        <StatusCounters totals={totals} selectedStatuses={criteria.statuses} onSelect={handleCounterSelect} />
      )}
      <SearchLine
        searchText={criteria.searchText}
        isSearching={isSearching}
        onCriteriaChange={updateCriteria}
        onFilterOpenChange={setIsFilterOpen}
        {...searchLineProps}
      />
      {isFilterOpen && <FilterSheet guestList={guestList} onClose={() => setIsFilterOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
