import { LoadFailure } from '../ui/LoadFailure';
import { RowsSkeleton } from '../ui/Skeleton';

/** The fallback for the staff accounts before their first load: loading, or failed. */
export function StaffFallback({ refresh }) {
  if (!refresh.error) return <RowsSkeleton rowCount={4} />;
  return (
    <LoadFailure
      refresh={refresh}
      offlineTitle="You’re offline"
      offlineMessage="Staff accounts need a connection. Check-in keeps working without one."
    />
  );
}
