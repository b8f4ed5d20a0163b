import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateHeadCountChange, listLateChangesWithGuests } from '../../lib/domain/lateChanges';
import { showToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { formatTourWithDeparture } from '../../lib/text/dates';
import {
  describeLateChange,
  describeLateChangeWithActor,
  describeResolution,
} from '../../lib/text/lateChanges';
import { PartySizeTile } from '../guestParts/PartySizeTile';
import { goBack } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { LabeledCount } from './LabeledCount';
import { LateChangesFooter } from './LateChangesFooter';

function HeadCountPreview({ headCount, selectedChanges }) {
  const { addedCount, removedCount } = calculateHeadCountChange(selectedChanges);
  return (
    <Card>
      <View style={styles.counts}>
        <LabeledCount label="Head count now" value={headCount} />
        <Icon name="arrow-forward" size={22} color="textMuted" />
        <LabeledCount
          label="After recording"
          value={headCount + addedCount - removedCount}
          color={addedCount > removedCount ? 'checkedIn' : 'text'}
          align="right"
        />
      </View>
    </Card>
  );
}

function LateChangeRow({ lateChange, description, isSelected, disabled, onToggle }) {
  const { full_name, party_size } = lateChange.guest;
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      leading={<PartySizeTile partySize={party_size} />}
      title={full_name}
      subtitle={description}
      trailing={
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={28}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      disabled={disabled}
      onPress={onToggle}
    />
  );
}

function LateChangeReview({ tourView, recordCommand, onDiscard, onDiscarded }) {
  const clock = useClock();
  const [deselectedIds, setDeselectedIds] = useState([]);
  const lateChanges = listLateChangesWithGuests(tourView);
  const selectedChanges = lateChanges.filter(({ id }) => !deselectedIds.includes(id));
  const actorNames = [...new Set(lateChanges.map(({ actor_name }) => actor_name))];
  const describeRow = actorNames.length === 1 ? describeLateChange : describeLateChangeWithActor;

  function toggleLateChange(id) {
    setDeselectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  function renderRow(lateChange) {
    return (
      <LateChangeRow
        lateChange={lateChange}
        description={describeRow(lateChange, clock)}
        isSelected={!deselectedIds.includes(lateChange.id)}
        disabled={recordCommand.isRunning}
        onToggle={() => toggleLateChange(lateChange.id)}
      />
    );
  }

  const header = (
    <>
      <HeadCountPreview headCount={tourView.totals.pax_checked_in} selectedChanges={selectedChanges} />
      <SectionTitle>
        {actorNames.length === 1
          ? `From ${actorNames[0]}’s phone`
          : `From ${actorNames.length} people’s phones`}
      </SectionTitle>
    </>
  );
  const footer = (
    <Text variant="caption" color="textMuted">
      Each becomes an override note. The manifest keeps its totals at close.
    </Text>
  );

  return (
    <>
      <CardList items={lateChanges} renderRow={renderRow} header={header} footer={footer} />
      <LateChangesFooter
        selectedChanges={selectedChanges}
        recordCommand={recordCommand}
        onDiscard={onDiscard}
        onDiscarded={onDiscarded}
      />
    </>
  );
}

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

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
