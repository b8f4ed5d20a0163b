import { describeHiddenMatches } from '../../lib/text/guestList';
import { NoMatches } from '../guestParts/NoMatches';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Offers the matches that the filter hides, or says why the list is empty. */
export function CheckInListFooter({ guestList, hasGuests, canAddGuest }) {
  const { criteria, query, visibleGuests, hiddenMatches, updateCriteria } = guestList;
  const clearFilter = () => updateCriteria({ statuses: [] });

  if (!hasGuests) {
    return (
      <EmptyState
        icon="people-outline"
        title="No guests yet"
        message={canAddGuest ? 'Add a guest to issue their QR pass.' : 'This tour has no bookings.'}
        isInline
      />
    );
  }
  if (hiddenMatches.length > 0) {
    return (
      <Button label={describeHiddenMatches(guestList)} variant="outlined" isSmall onPress={clearFilter} />
    );
  }
  if (visibleGuests.length > 0) return null;
  if (query) return <NoMatches searchText={criteria.searchText} />;
  return (
    <EmptyState icon="funnel-outline" title="Nobody has this status" isInline>
      <Button label="Show all bookings" variant="outlined" isSmall onPress={clearFilter} />
    </EmptyState>
  );
}
