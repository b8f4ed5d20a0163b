import { useClock } from '../../lib/hooks/session/useClock';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { returnToTour } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';

/** Replaces the Manifest and Override note screens while the tour is open. */
export function OpenTourMessage({ title, tour }) {
  const clock = useClock();
  return (
    <SimpleScreen title={title} subtitle={formatTourWithDeparture(tour, clock)}>
      <EmptyState
        icon="lock-open-outline"
        title="This tour is open"
        message="Statuses can be changed on the guest list until its manifest is closed."
      >
        <Button label="Back to guest list" onPress={() => returnToTour(tour.id)} />
      </EmptyState>
    </SimpleScreen>
  );
}
