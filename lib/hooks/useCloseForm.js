import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { isFieldValid } from '../domain/fieldSchemas';
import { usePosition } from './usePosition';
import { useSession } from './useSession';
import { useSubmitForm } from './useSubmitForm';

/** The form of Close manifest. The server refuses the close if a guest outside `bookedGuests` is booked. */
export function useCloseForm(tourId, bookedGuests) {
  const { closeTour } = useSession();
  const position = usePosition();

  function submitClose() {
    Keyboard.dismiss();
    const noShowGuestIds = bookedGuests.map((guest) => guest.id);
    return closeTour(tourId, noShowGuestIds, position);
  }

  const form = useSubmitForm({ defaultValues: { confirmation: '' }, onSubmit: submitClose });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });

  return { form, isConfirmed: isFieldValid('confirmation', confirmation) };
}
