import { memo } from 'react';
import { View } from 'react-native';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { describeStatusFilter } from '../../lib/text/statuses';
import { createStylesHook, SPACING, STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

/** Names the filter, in the color of its selected counter, which may be collapsed. */
function ActiveFilterButton({ statuses, onPress }) {
  const label = describeStatusFilter(statuses);
  const tone = statuses.length === 1 ? STATUS_APPEARANCE[statuses[0]].tone : 'neutral';
  return (
    <Button
      label={label}
      aria-label={`Filter: ${label}`}
      icon="options-outline"
      appearance={{ color: 'surface', background: TONES[tone].color }}
      isSmall
      onPress={onPress}
    />
  );
}

/** The search field and filter button of Tour overview, which stay in view while the list scrolls. */
export const SearchBar = memo(function SearchBar({
  searchRef,
  criteria,
  isSearching,
  onSearchingChange,
  onCriteriaChange,
  onFilterOpenChange,
  onAddGuest,
  onScan,
}) {
  const styles = useStyles();
  const paddingHorizontal = useContentInset();
  const isFiltered = criteria.statuses.length > 0;
  const hasIconButtons = !isFiltered && !isSearching;
  const openFilter = () => onFilterOpenChange(true);

  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      <SearchField
        ref={searchRef}
        label="Search guests"
        placeholder={isFiltered ? 'Search guests' : undefined}
        value={criteria.searchText}
        onChangeText={(searchText) => onCriteriaChange({ searchText })}
        onFocus={() => onSearchingChange(true)}
        onClose={isSearching ? () => onSearchingChange(false) : null}
        onScan={onScan}
      />
      {isFiltered && <ActiveFilterButton statuses={criteria.statuses} onPress={openFilter} />}
      {hasIconButtons && <IconButton icon="options-outline" label="Filter and sort" onPress={openFilter} />}
      {hasIconButtons && onAddGuest && (
        <IconButton icon="person-add-outline" label="Add guest" onPress={onAddGuest} />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xsPlus,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
