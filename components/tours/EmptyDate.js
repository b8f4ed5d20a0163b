import { useAccount } from '../../lib/hooks/session/useAccount';
import { useNextTourDate } from '../../lib/hooks/tours/useTourDates';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { formatDate } from '../../lib/text/dates';
import { openNewTour } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyDate({ date, onSelectDate }) {
  const { isSupervisor } = useAccount();
  const nextDate = useNextTourDate(date);
  // On a short screen, the icon would push the buttons under a toast or out of view.
  const icon = useIsShortScreen() ? null : 'bus-outline';
  const hint = isSupervisor
    ? 'Create one, then add its guests.'
    : 'Tours appear here when a supervisor adds them.';

  return (
    <EmptyState
      icon={icon}
      title="No tours for this date."
      message={nextDate ? `Next departure: ${formatDate(nextDate, 'EEE, d\u00a0MMMM')}.` : hint}
    >
      {isSupervisor && <Button label="Create a tour" icon="add" onPress={() => openNewTour(date)} />}
      {nextDate && (
        <Button
          label={`Go to ${formatDate(nextDate, 'd MMMM')}`}
          variant="outlined"
          onPress={() => onSelectDate(nextDate)}
        />
      )}
    </EmptyState>
  );
}
