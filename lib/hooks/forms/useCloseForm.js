import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { CLOSE_FORM_SCHEMA } from '../../domain/formSchemas/manifestForms';
import { usePosition } from '../session/usePosition';
import { useSession } from '../session/useSession';
import { useSubmitForm } from './useSubmitForm';

/** The form of Close manifest. The server refuses the close if a guest outside `bookedGuests` is booked. */
export function useCloseForm(tourId, bookedGuests) {
  const { closeTour } = useSession().manifests;
  const position = usePosition();

  function submitClose() {
    Keyboard.dismiss();
    const noShowGuestIds = bookedGuests.map((guest) => guest.id);
    return closeTour(tourId, noShowGuestIds, position);
  }

  const form = useSubmitForm({
    schema: CLOSE_FORM_SCHEMA,
    defaultValues: { confirmation: '' },
    onSubmit: submitClose,
  });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });

  return { form, isConfirmed: v.is(CLOSE_FORM_SCHEMA, { confirmation }) };
}
