import { View } from 'react-native';

import { useClock } from '../../lib/hooks/useClock';
import { formatCount } from '../../lib/text/counts';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { ContactButton } from '../guests/ContactButton';
import { GuestRow } from '../guests/GuestRow';
import { AlertSummary } from '../sync/AlertSummary';
import { SyncChip } from '../sync/SyncChip';
import { HeadCount } from '../tours/HeadCount';
import { StatusCounters } from '../tours/StatusCounters';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { KeyboardFooter } from '../ui/KeyboardFooter';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { CloseConfirmation } from './CloseConfirmation';

function renderBookedGuest(guest) {
  return <GuestRow guest={guest} control={guest.phone && <ContactButton guest={guest} method="call" />} />;
}

function NoShowSummary({ bookingCount }) {
  if (bookingCount === 0)
    return <Notice tone="success" icon="checkmark-circle" message="Every booking is accounted for." />;
  return (
    <View>
      <Text role="heading" aria-level={2} variant="rowTitle">
        {`${formatCount(bookingCount, 'booking')} will be marked as no-show`}
      </Text>
      <Text variant="caption" color="textMuted">
        Cancel if you are still waiting for them.
      </Text>
    </View>
  );
}

export function CloseManifest({ tourView }) {
  const { tour, totals, guests } = tourView;
  const clock = useClock();
  const bookedGuests = guests.filter((guest) => guest.status === 'booked');

  const header = (
    <>
      <Card>
        <HeadCount totals={totals} />
        <StatusCounters totals={totals} />
      </Card>
      <AlertSummary tourId={tour.id} />
      <NoShowSummary bookingCount={bookedGuests.length} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Close manifest"
        subtitle={formatTourWithDeparture(tour, clock)}
        actions={<SyncChip />}
        isModal
      />
      <CardList items={bookedGuests} renderRow={renderBookedGuest} header={header} />
      <KeyboardFooter>
        <CloseConfirmation tourId={tour.id} bookedGuests={bookedGuests} />
      </KeyboardFooter>
    </Screen>
  );
}
