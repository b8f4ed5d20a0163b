import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { selectGuestRows } from '../../domain/guestList';
import { parseSearchQuery } from '../../domain/search';

const INITIAL_CRITERIA = { searchText: '', statuses: [], order: 'name', baselineGuests: [] };

/** The search, status filter and order of a guest list, and the rows that they select. */
export function useGuestList(guests) {
  const [criteria, setCriteria] = useState(INITIAL_CRITERIA);
  const query = useMemo(() => parseSearchQuery(criteria.searchText), [criteria.searchText]);
  const rows = useMemo(() => selectGuestRows(guests, { ...criteria, query }), [guests, criteria, query]);

  const updateCriteria = useLatestCallback((changes) => {
    setCriteria((previousCriteria) => ({ ...previousCriteria, ...changes, baselineGuests: guests }));
  });

  return { ...rows, criteria, query, updateCriteria };
}
