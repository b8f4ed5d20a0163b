import { useMemo } from 'react';

import { searchDay } from '../../domain/daySearch';
import { parseSearchQuery } from '../../domain/search';
import { useRefresh } from '../session/useRefresh';
import { useSession } from '../session/useSession';
import { useDayGuests } from './useDayGuests';

/** Searches the tours of `date` and their cached guests, and downloads the guests that are missing. */
export function useDaySearch(date, searchText) {
  const refresh = useRefresh(useSession().sync.refreshDateWithGuests, date);
  const { tours, guests, isComplete } = useDayGuests(date);
  const query = useMemo(() => parseSearchQuery(searchText), [searchText]);
  return { tours, query, matches: searchDay({ tours, guests }, query), isComplete, refresh };
}
