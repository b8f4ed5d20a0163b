import { calculateHeadCountChange, listLateChangesWithGuests } from '../../lib/domain/lateChanges';
import { useClock } from '../../lib/hooks/session/useClock';
import {
  describeHeadCountChange,
  describeLateChangeWithActor,
  formatLateChangeCount,
} from '../../lib/text/lateChanges';
import { openTour } from '../navigation';
import { Notice } from '../ui/Notice';

/** The closed tour's late changes, or with `guestId` that guest's, with a link to their review. */
export function LateChangeNotice({ tourView, guestId }) {
  const clock = useClock();
  const lateChanges = listLateChangesWithGuests(tourView).filter(
    ({ guest }) => !guestId || guest.id === guestId,
  );
  if (lateChanges.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-download"
      title={formatLateChangeCount(lateChanges)}
      message={
        guestId
          ? describeLateChangeWithActor(lateChanges[0], clock)
          : describeHeadCountChange(calculateHeadCountChange(lateChanges))
      }
      inlineAction={{ label: 'Review', onPress: () => openTour(tourView.tour.id, 'late-changes') }}
    />
  );
}
