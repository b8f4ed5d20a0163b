import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { isFieldValid } from '../../lib/domain/fieldSchemas';
import { useSession } from '../../lib/hooks/useSession';
import { useSubmitForm } from '../../lib/hooks/useSubmitForm';
import { TextField } from '../forms/TextField';
import { goBack } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';

/** The typed confirmation and the buttons of Close manifest. */
export function CloseConfirmation({ tourId, bookedGuests }) {
  const { closeTour } = useSession();
  // The guests on screen when CLOSE was typed. The server refuses the close if another one is booked.
  const confirmedGuestIdsRef = useRef([]);

  const form = useSubmitForm({
    defaultValues: { confirmation: '' },
    async onSubmit() {
      try {
        await closeTour(tourId, confirmedGuestIdsRef.current);
      } catch (error) {
        if (error.code === 'guest_list_changed') form.setValue('confirmation', '');
        throw error;
      }
    },
  });
  const isConfirmed = isFieldValid('confirmation', useWatch({ control: form.control, name: 'confirmation' }));

  function recordConfirmedGuests() {
    confirmedGuestIdsRef.current = bookedGuests.map((guest) => guest.id);
  }

  return (
    <>
      <ErrorNotice error={form.submitError} />
      <TextField
        form={form}
        name="confirmation"
        label="Type CLOSE to confirm"
        hint="After closing, statuses change only by override note."
        accessory={isConfirmed && <Icon name="checkmark-circle" size={24} color="checkedIn" />}
        autoCapitalize="characters"
        onEdit={recordConfirmedGuests}
      />
      <ButtonRow secondary={<Button label="Cancel" variant="outlined" onPress={goBack} />}>
        <Button
          label={bookedGuests.length > 0 ? 'Mark no-show & close' : 'Close manifest'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
}
