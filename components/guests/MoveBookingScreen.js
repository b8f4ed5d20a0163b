import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useMoveForm } from '../../lib/hooks/forms/useMoveForm';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatPeople } from '../../lib/text/counts';
import { joinDetails } from '../../lib/text/details';
import { MOVE_ERROR_MESSAGES } from '../../lib/text/rebooking';
import { MonthSheet } from '../calendar/MonthSheet';
import { WeekStrip } from '../calendar/WeekStrip';
import { DiscardGuard } from '../forms/DiscardGuard';
import { replaceWithMovedPass } from '../navigation';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { GuestLoader } from './GuestLoader';
import { MoveTargetList } from './MoveTargetList';

function handleBookingMoved(guest, movedGuest) {
  replaceWithMovedPass(guest, movedGuest);
  showToast({ message: 'Booking moved. Send this pass to the guest.' });
}

function MoveBooking({ guest, tour, moveForm }) {
  const { request, targetTourId, selectTour } = moveForm;
  const { today } = useClock();
  const [date, setDate] = useState(tour.tour_date < today ? today : tour.tour_date);
  const [isMonthOpen, setIsMonthOpen] = useState(false);

  function selectDate(newDate) {
    if (newDate === date) return;
    setDate(newDate);
    selectTour(null);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Move booking"
        subtitle={joinDetails(guest.full_name, formatPeople(guest.party_size))}
        isModal
        isDismissDisabled={request.isSubmitting}
        actions={
          <IconButton
            icon="calendar-outline"
            label="Choose a date"
            disabled={request.isLocked}
            onPress={() => setIsMonthOpen(true)}
          />
        }
      >
        <WeekStrip
          selectedDate={date}
          today={today}
          isOnHero={false}
          disabled={request.isLocked}
          onSelect={selectDate}
        />
      </ScreenHeader>
      <MoveTargetList
        key={date}
        guest={guest}
        date={date}
        selectedTourId={targetTourId}
        isLocked={request.isLocked}
        onSelect={selectTour}
      />
      <Footer>
        <ErrorNotice error={request.submitError} errorMessages={MOVE_ERROR_MESSAGES} />
        <Button
          label="Move and show new pass"
          icon="swap-horizontal"
          disabled={!targetTourId}
          isLoading={request.isSubmitting}
          onPress={() => request.submitRequest(guest)}
        />
      </Footer>
      {isMonthOpen && (
        <MonthSheet selectedDate={date} onSelect={selectDate} onClose={() => setIsMonthOpen(false)} />
      )}
      <DiscardGuard form={request} />
    </Screen>
  );
}

export function MoveBookingScreen({ tourId, guestId }) {
  const moveForm = useMoveForm(handleBookingMoved);
  return (
    <GuestLoader tourId={tourId} guestId={guestId} retainedGuest={moveForm.retainedGuest}>
      {(guest, { tour }) => <MoveBooking guest={guest} tour={tour} moveForm={moveForm} />}
    </GuestLoader>
  );
}
