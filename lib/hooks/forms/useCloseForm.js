import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { CLOSE_FORM_SCHEMA } from '../../domain/formSchemas/manifestForms';
import { usePosition } from '../session/usePosition';
import { useSession } from '../session/useSession';
import { useSubmitForm } from './useSubmitForm';

/** The form of Close manifest. `onConfirm` reports each press that confirms `tourView`. */
export function useCloseForm(tourView, onConfirm) {
  const { closeTour } = useSession().manifests;
  const position = usePosition();

  function submitClose() {
    Keyboard.dismiss();
    onConfirm();
    return closeTour(tourView, position);
  }

  const form = useSubmitForm({
    schema: CLOSE_FORM_SCHEMA,
    defaultValues: { confirmation: '' },
    onSubmit: submitClose,
  });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });

  return { form, isConfirmed: v.is(CLOSE_FORM_SCHEMA, { confirmation }) };
}
