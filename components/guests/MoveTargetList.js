import { View } from 'react-native';

import { findMoveRefusal } from '../../lib/domain/rebooking';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useRefresh } from '../../lib/hooks/session/useRefresh';
import { useSession } from '../../lib/hooks/session/useSession';
import { useTourList } from '../../lib/hooks/tours/useTourList';
import { formatDate, formatTime } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { describeMoveTarget } from '../../lib/text/rebooking';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { LoadFailure } from '../ui/LoadFailure';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionTitle } from '../ui/SectionTitle';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function MoveTargetRow({ guest, tour, isSelected, isLocked, onSelect }) {
  const timeFormat = useTimeFormat();
  // Once the move is sent, the selected tour's totals may include this party.
  const refusal = isSelected && isLocked ? null : findMoveRefusal(guest, tour);
  const detail = describeMoveTarget(tour, refusal);
  const unselectedIcon = refusal ? 'ban-outline' : 'radio-button-off';

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      disabled={isLocked || Boolean(refusal)}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : unselectedIcon}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      title={joinDetails(formatTime(tour.departure_at, timeFormat), tour.name)}
      subtitle={
        refusal === 'capacity_exceeded' ? (
          <Text variant="label" color="rejected">
            {detail}
          </Text>
        ) : (
          detail
        )
      }
      onPress={() => onSelect(tour.id)}
    />
  );
}

function MoveTargetFallback({ isCached, refresh }) {
  if (isCached)
    return (
      <EmptyState
        icon="calendar-outline"
        title="No tours on this date"
        message="Dates with tours have a dot."
      />
    );
  if (!refresh.error) return <RowsSkeleton rowCount={4} />;
  return (
    <LoadFailure
      refresh={refresh}
      offlineTitle="You’re offline"
      offlineMessage="Moving a booking needs a signal."
    />
  );
}

/** The tours of `date`, each with its free seats or the reason why `guest` cannot move to it. */
export function MoveTargetList({ guest, date, selectedTourId, isLocked, onSelect }) {
  const { tours, refreshedAt } = useTourList(date);
  const refresh = useRefresh(useSession().sync.refreshDate, date);

  if (tours.length === 0) {
    return (
      <ScreenBody refresh={refresh}>
        <MoveTargetFallback isCached={refreshedAt !== null} refresh={refresh} />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody refresh={refresh}>
      <SectionTitle>{formatDate(date, 'EEEE, d MMMM')}</SectionTitle>
      <View role="radiogroup" aria-label="Tours">
        <RowGroup>
          {tours.map((tour) => (
            <MoveTargetRow
              key={tour.id}
              guest={guest}
              tour={tour}
              isSelected={tour.id === selectedTourId}
              isLocked={isLocked}
              onSelect={onSelect}
            />
          ))}
        </RowGroup>
      </View>
      <Notice message="The booking gets a new pass to send. The old one stops working." />
    </ScreenBody>
  );
}
