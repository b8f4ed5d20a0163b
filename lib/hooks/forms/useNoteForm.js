import { useWatch } from 'react-hook-form';

import { NOTE_FORM_SCHEMA } from '../../domain/formSchemas/manifestForms';
import { showErrorToast } from '../../feedback/toasts';
import { describeLateChange } from '../../text/alerts';
import { useAlerts } from '../session/useAlerts';
import { useTimeFormat } from '../session/useClock';
import { usePosition } from '../session/usePosition';
import { useSession } from '../session/useSession';
import { useNewRowId } from './useNewRowId';
import { useSubmitForm } from './useSubmitForm';

/** The Override note form. `guestId` preselects a guest; `alertId` prefills a change that synced too late. */
export function useNoteForm({ tourView, guestId, alertId, onSuccess }) {
  const { manifests, sync } = useSession();
  const position = usePosition();
  const timeFormat = useTimeFormat();
  const alert = useAlerts().find(({ id }) => id === alertId);
  const noteId = useNewRowId();
  const findGuest = (id) => tourView.guests.find((guest) => guest.id === id) ?? null;

  async function saveNote(values) {
    const base_version = findGuest(values.guest_id)?.version;
    const note = { id: noteId, base_version, ...values };
    await manifests.createOverrideNote(tourView.manifest, note, position);
    if (alert?.guest_id === values.guest_id) await sync.dismissAlerts([alert.id]).catch(showErrorToast);
  }

  const initialGuest = findGuest(alert?.guest_id ?? guestId);
  const form = useSubmitForm({
    schema: NOTE_FORM_SCHEMA,
    defaultValues: {
      guest_id: initialGuest?.id ?? null,
      new_status: alert && initialGuest && alert.to_status !== initialGuest.status ? alert.to_status : null,
      text: alert ? describeLateChange(alert, timeFormat) : '',
    },
    onSubmit: saveNote,
    onSuccess,
  });
  const [selectedGuestId, selectedStatus] = useWatch({
    control: form.control,
    name: ['guest_id', 'new_status'],
  });

  function selectGuest(id) {
    form.setValue('guest_id', id, { shouldDirty: true });
    form.setValue('new_status', null);
  }

  return { form, selectedGuest: findGuest(selectedGuestId), selectedStatus, selectGuest };
}
