import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { openTour } from '../navigation';
import { Button } from '../ui/Button';

/** `guestId` preselects the note's guest. */
export function AddNoteButton({ tourId, guestId }) {
  const icon = useIsNarrowScreen() ? null : 'create-outline';
  return (
    <Button label="Add override note" icon={icon} onPress={() => openTour(tourId, 'note', { guestId })} />
  );
}
