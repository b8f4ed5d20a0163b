import { usePreventRemove } from 'expo-router/react-navigation';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { CLOSE_FORM_SCHEMA } from '../../domain/formSchemas/manifestForms';
import { usePosition } from '../session/usePosition';
import { useSession } from '../session/useSession';
import { useIsOnline } from '../session/useSyncStatus';
import { useErrorCause } from './useErrorCause';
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
  useErrorCause(form, 'network_unavailable', !useIsOnline());
  useErrorCause(form, 'actions_pending', tourView.pendingActions.length > 0);
  // The screen stays open until it can say whether the tour is closed.
  usePreventRemove(form.isSubmitting, () => {});

  return { form, isConfirmed: v.is(CLOSE_FORM_SCHEMA, form.fieldValues) };
}
