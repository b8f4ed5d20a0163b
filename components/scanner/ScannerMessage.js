import { useClock } from '../../lib/hooks/session/useClock';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';

/** The Scanner screen in a state without a camera. */
export function ScannerMessage({ tour, notice, ...emptyStateProps }) {
  const clock = useClock();
  return (
    <SimpleScreen title="Scanner" subtitle={formatTourWithDeparture(tour, clock)} isModal>
      {notice}
      <EmptyState {...emptyStateProps} />
    </SimpleScreen>
  );
}
