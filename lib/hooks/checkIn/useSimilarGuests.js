import { useDeferredValue, useMemo } from 'react';

import { searchGuests } from '../../domain/search';
import { findSimilarGuests } from '../../domain/similarNames';

/** The guests whose names resemble `query`. Beside `exactMatches`, they update after the keystroke's frame. */
export function useSimilarGuests(guests, query, exactMatches) {
  const deferredQuery = useDeferredValue(query);
  const appliedQuery = exactMatches.length > 0 ? deferredQuery : query;
  const similarGuests = useMemo(
    () => findSimilarGuests(guests, appliedQuery, searchGuests(guests, appliedQuery)),
    [guests, appliedQuery],
  );
  // A suggestion for `deferredQuery` can be an exact match of `query`.
  return similarGuests.filter((guest) => !exactMatches.includes(guest));
}
