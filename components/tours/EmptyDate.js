import { useAccount } from '../../lib/hooks/session/useAccount';
import { useNextTourDate } from '../../lib/hooks/tours/useTourDates';
import { formatDate } from '../../lib/text/dates';
import { openNewTour } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SpreadsheetButton } from './SpreadsheetButton';

export function EmptyDate({ date, onSelectDate }) {
  const { isSupervisor } = useAccount();
  const nextDate = useNextTourDate(date);
  const hint = isSupervisor
    ? 'Create one, then add its guests.'
    : 'Tours appear here when a supervisor adds them.';

  return (
    <EmptyState
      icon="bus-outline"
      title="No tours for this date."
      message={nextDate ? `Next departure: ${formatDate(nextDate, 'EEEE, d MMMM')}.` : hint}
    >
      {isSupervisor && <Button label="Create a tour" icon="add" onPress={() => openNewTour(date)} />}
      {nextDate && (
        <Button
          label={`Go to ${formatDate(nextDate, 'd MMMM')}`}
          variant="outlined"
          onPress={() => onSelectDate(nextDate)}
        />
      )}
      {isSupervisor && <SpreadsheetButton date={date} hasLabel />}
    </EmptyState>
  );
}
