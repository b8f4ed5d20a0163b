import { useSimilarGuests } from '../../lib/hooks/checkIn/useSimilarGuests';
import { describeHiddenMatches } from '../../lib/text/guestList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { NoExactMatch } from './NoExactMatch';
import { SimilarGuests } from './SimilarGuests';

/** Follows the rows with the other results of a search, or says why the list is empty. */
export function CheckInListFooter({ tourView, guestList, renderRow, canAddGuest }) {
  const { query, visibleGuests, hiddenMatches, updateCriteria } = guestList;
  const exactMatches = [...visibleGuests, ...hiddenMatches];
  const similarGuests = useSimilarGuests(tourView.guests, query, exactMatches);
  const clearFilter = () => updateCriteria({ statuses: [] });

  if (tourView.guests.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No guests yet"
        message={canAddGuest ? 'Add a guest to issue their QR pass.' : 'This tour has no bookings.'}
        isInline
      />
    );
  }
  if (query) {
    return (
      <>
        {hiddenMatches.length > 0 && (
          <Button label={describeHiddenMatches(guestList)} variant="outlined" isSmall onPress={clearFilter} />
        )}
        {exactMatches.length === 0 && (
          <NoExactMatch tour={tourView.tour} query={query} hasSimilarGuests={similarGuests.length > 0} />
        )}
        <SimilarGuests guests={similarGuests} renderRow={renderRow} />
      </>
    );
  }
  if (visibleGuests.length > 0) return null;
  return (
    <EmptyState icon="funnel-outline" title="Nobody has this status" isInline>
      <Button label="Show all bookings" variant="outlined" isSmall onPress={clearFilter} />
    </EmptyState>
  );
}
