import { cleanSingleLineText } from '../../lib/domain/textCleaning';
import { calculateTotals, countFreeSeats } from '../../lib/domain/totals';
import { useErrorCause } from '../../lib/hooks/forms/useErrorCause';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatCapacityError, formatSeatsLeft } from '../../lib/text/counts';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { ClosedTourNotice } from '../manifest/ClosedTourNotice';
import { PartySizeField } from './PartySizeField';
import { PhoneField } from './PhoneField';

/** The fields of the Guest editor. After an unconfirmed save, a new guest's `guestId` can be on the tour too. */
export function GuestForm({ form, tourView, guestId, isNew = false, children, ...screenProps }) {
  const { tour, totals } = tourView;
  const clock = useClock();
  const otherGuests = tourView.guests.filter(({ id }) => id !== guestId);
  const freeSeatCount = countFreeSeats(tour, totals);
  const availableSeatCount = countFreeSeats(tour, calculateTotals(otherGuests));
  const capacityErrorMessage = isNew
    ? formatCapacityError(availableSeatCount)
    : `This tour has room for a party of ${availableSeatCount} at most.`;
  const bookingRef = cleanSingleLineText(form.fieldValues.booking_ref).toUpperCase();
  const isRefTaken = otherGuests.some((guest) => guest.booking_ref.toUpperCase() === bookingRef);
  useErrorCause(form, 'duplicate_booking_ref', isRefTaken);
  useErrorCause(form, 'tour_closed', form.isReadOnly);

  return (
    <FormScreen
      form={form}
      subtitle={formatTourWithDeparture(tour, clock)}
      readOnlyNotice={<ClosedTourNotice tourView={tourView} />}
      {...screenProps}
    >
      {children}
      <TextField
        form={form}
        name="full_name"
        nextName="phone"
        label="Full name"
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <PhoneField form={form} nextName="booking_ref" />
      <PartySizeField
        form={form}
        hint={`${formatSeatsLeft(freeSeatCount)} on this tour.`}
        availableSeatCount={availableSeatCount}
        capacityErrorMessage={capacityErrorMessage}
      />
      <TextField
        form={form}
        name="booking_ref"
        nextName="remark"
        label="Booking reference (optional)"
        icon="ticket-outline"
        hint="Leave blank to create one automatically."
        autoCapitalize="characters"
      />
      <TextField
        form={form}
        name="remark"
        label="Remark (optional)"
        placeholder="Wheelchair, allergy, pickup…"
        hint="Staff see it. It isn’t on the pass."
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </FormScreen>
  );
}
