import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { describeResolution } from '../../lib/text/lateChanges';
import { goBack } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenHeader } from '../ui/ScreenHeader';
import { LateChangeReview } from './LateChangeReview';

function NoLateChanges() {
  return (
    <ScreenBody>
      <EmptyState
        icon="checkmark-done"
        title="Nothing left to review"
        message="No change that synced after the close is waiting to be recorded."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </ScreenBody>
  );
}

function LateChanges({ tourView }) {
  const { tour, lateChanges } = tourView;
  const { resolveLateChanges } = useSession().manifests;
  const navigation = useNavigation();
  const clock = useClock();
  const [isComplete, setIsComplete] = useState(false);

  function handleResolved(summary) {
    setIsComplete(summary.remainingCount === 0);
    showToast({ message: describeResolution(summary) });
  }

  const recordCommand = useCommand((changes) => resolveLateChanges(tour.id, changes, 'record'), {
    onSuccess: handleResolved,
  });
  // A delta can show the result before the response arrives.
  const isLocked = recordCommand.isRunning && lateChanges.length > 0;
  usePreventRemove(isLocked, () => {});
  // An effect runs after the lock is released.
  useEffect(() => {
    if (isComplete && navigation.isFocused()) goBack();
  }, [isComplete, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title="Synced after the close"
        subtitle={formatTourWithDeparture(tour, clock)}
        isModal
        isDismissDisabled={isLocked}
      />
      {lateChanges.length > 0 ? (
        <LateChangeReview
          tourView={tourView}
          recordCommand={recordCommand}
          onDiscard={(changes) => resolveLateChanges(tour.id, changes, 'discard')}
          onDiscarded={handleResolved}
        />
      ) : (
        <NoLateChanges />
      )}
    </Screen>
  );
}

export function LateChangesScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{(tourView) => <LateChanges tourView={tourView} />}</TourLoader>;
}
