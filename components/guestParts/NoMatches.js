import { EmptyState } from '../ui/EmptyState';

export function NoMatches({ searchText }) {
  return (
    <EmptyState
      icon="search-outline"
      title={`No match for “${searchText.trim()}”`}
      message="Try part of the name, the booking reference or the phone number."
      isInline
    />
  );
}
