import { useClock } from '../../lib/hooks/session/useClock';
import { useTourList } from '../../lib/hooks/tours/useTourList';
import { Button } from '../ui/Button';
import { LoadFailure } from '../ui/LoadFailure';
import { CardsSkeleton } from '../ui/Skeleton';

/** The fallback for a date whose tour list is not cached: loading, or failed. */
export function TourListFallback({ refresh, onSelectDate }) {
  const { today } = useClock();
  const isTodayCached = useTourList(today).refreshedAt !== null;

  if (!refresh.error) return <CardsSkeleton />;
  return (
    <LoadFailure
      refresh={refresh}
      offlineTitle="This date isn’t on your phone"
      offlineMessage={`You’re offline. ${isTodayCached ? 'Today’s tours are saved and ready for check-in.' : 'Connect once to download your tours.'}`}
    >
      {isTodayCached && (
        <Button label="Back to today" variant="outlined" onPress={() => onSelectDate(today)} />
      )}
    </LoadFailure>
  );
}
