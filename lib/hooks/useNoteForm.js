import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { showErrorToast } from '../feedback/toasts';
import { describeLateChange } from '../text/alerts';
import { useAccount } from './useAccount';
import { useAlerts } from './useAlerts';
import { usePosition } from './usePosition';
import { useSession } from './useSession';
import { useSubmitForm } from './useSubmitForm';

/** The Override note form. `guestId` preselects a guest; `alertId` prefills a change that synced too late. */
export function useNoteForm({ tourView, guestId, alertId, onSuccess }) {
  const { createOverrideNote, dismissAlerts } = useSession();
  const position = usePosition();
  const { timeZone } = useAccount();
  const alert = useAlerts().find(({ id }) => id === alertId);
  // A retry reuses the id and creates no duplicate. Edited input needs a new id, or the server would ignore it.
  const [noteIdByInput] = useState(() => new Map());
  const findGuest = (id) => tourView.guests.find((guest) => guest.id === id) ?? null;

  async function saveNote(values) {
    const input = JSON.stringify(values);
    if (!noteIdByInput.has(input)) noteIdByInput.set(input, randomUUID());

    const base_version = findGuest(values.guest_id)?.version;
    const note = { id: noteIdByInput.get(input), base_version, ...values };
    await createOverrideNote(tourView.manifest, note, position);
    if (alert?.guest_id === values.guest_id) await dismissAlerts([alert.id]).catch(showErrorToast);
  }

  const initialGuest = findGuest(alert?.guest_id ?? guestId);
  const form = useSubmitForm({
    defaultValues: {
      guest_id: initialGuest?.id ?? null,
      new_status: alert && initialGuest && alert.to_status !== initialGuest.status ? alert.to_status : null,
      text: alert ? describeLateChange(alert, timeZone) : '',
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
