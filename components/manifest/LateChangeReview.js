import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { calculateHeadCountChange, listLateChangesWithGuests } from '../../lib/domain/lateChanges';
import { useClock } from '../../lib/hooks/session/useClock';
import { describeLateChange, describeLateChangeWithActor } from '../../lib/text/lateChanges';
import { PartySizeTile } from '../guestParts/PartySizeTile';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { LabeledCount } from './LabeledCount';
import { LateChangesFooter } from './LateChangesFooter';

function HeadCountPreview({ headCount, selectedChanges }) {
  const { addedCount, removedCount } = calculateHeadCountChange(selectedChanges);
  return (
    <Card>
      <View style={styles.counts}>
        <LabeledCount label="Head count now" value={formatNumber(headCount)} />
        <Icon name="arrow-forward" size={22} color="textMuted" />
        <LabeledCount
          label="After recording"
          value={formatNumber(headCount + addedCount - removedCount)}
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

/** The late changes to select, and their effect on the head count. `recordCommand` is a result of useCommand. */
export function LateChangeReview({ tourView, recordCommand, onDiscard, onDiscarded }) {
  const clock = useClock();
  const [deselectedIds, setDeselectedIds] = useState([]);
  const lateChanges = listLateChangesWithGuests(tourView);
  const selectedChanges = lateChanges.filter(({ id }) => !deselectedIds.includes(id));
  const actorNames = [...new Set(lateChanges.map(({ actor_name }) => actor_name))];
  const describeRow = actorNames.length === 1 ? describeLateChange : describeLateChangeWithActor;

  function toggleLateChange(id) {
    setDeselectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  /** The user deselected the remaining changes to keep them, so they are the ones to record. */
  function handleDiscarded(summary) {
    setDeselectedIds([]);
    onDiscarded(summary);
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
        onDiscarded={handleDiscarded}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
