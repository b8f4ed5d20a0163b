import { GUEST_FORM_SCHEMA, MAX_REMARK_LENGTH } from '../../lib/domain/formSchemas/guestForms';
import { formatPhone, parsePhoneInput } from '../../lib/domain/phone';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { formatCapacityError, formatSeatsLeft } from '../../lib/text/counts';
import { joinDetails } from '../../lib/text/details';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { ClosedTourNotice } from '../tourParts/ClosedTourNotice';
import { PartySizeField } from './PartySizeField';

function formatPhoneInput(text) {
  const phone = parsePhoneInput(text);
  return phone ? formatPhone(phone) : text;
}

/** The Guest editor, for a new guest or, with `guest`, an existing one. */
export function GuestForm({ tourView, guest, getConfirmation, onSubmit, onSuccess, ...screenProps }) {
  const { tour, totals } = tourView;
  const freeSeatCount = tour.capacity - totals.pax_expected;
  const availableSeatCount = freeSeatCount + (guest?.party_size ?? 0);
  const capacityErrorMessage = guest
    ? `This tour has room for a party of ${availableSeatCount} at most.`
    : formatCapacityError(freeSeatCount);
  const form = useSubmitForm({
    schema: GUEST_FORM_SCHEMA,
    defaultValues: {
      full_name: guest?.full_name ?? '',
      phone: formatPhoneInput(guest?.phone ?? ''),
      party_size: String(guest?.party_size ?? 1),
      booking_ref: guest?.booking_ref ?? '',
      remark: guest?.remark ?? '',
    },
    getConfirmation,
    onSubmit,
    onSuccess,
  });

  return (
    <FormScreen
      form={form}
      subtitle={joinDetails(formatSeatsLeft(freeSeatCount), tour.name)}
      {...screenProps}
    >
      {tour.status === 'closed' && <ClosedTourNotice />}
      <TextField
        form={form}
        name="full_name"
        nextName="phone"
        label="Full name"
        autoCapitalize="words"
        autoFocus={!guest}
      />
      <TextField
        form={form}
        name="phone"
        nextName="booking_ref"
        label="Phone (optional)"
        icon="call-outline"
        hint="Include the country code."
        inputMode="tel"
        formatValue={formatPhoneInput}
      />
      <PartySizeField
        form={form}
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
        counterLimit={MAX_REMARK_LENGTH}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </FormScreen>
  );
}
