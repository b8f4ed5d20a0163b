import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AppError } from '../../domain/errors';
import { NOTE_FORM_SCHEMA } from '../../domain/formSchemas/manifestForms';
import { parseSearchQuery, searchGuests } from '../../domain/search';
import { usePosition } from '../session/usePosition';
import { useSession } from '../session/useSession';
import { useNewRowId } from './useNewRowId';
import { useSubmitForm } from './useSubmitForm';

/** The Override note form. `guestId` preselects a guest. `matches` are the guests that the typed text finds. */
export function useNoteForm({ tourView, guestId, onSuccess }) {
  const { createOverrideNote } = useSession().manifests;
  const position = usePosition();
  const noteId = useNewRowId();
  const [searchText, setSearchText] = useState('');
  const query = parseSearchQuery(searchText);
  const matches = query ? searchGuests(tourView.guests, query) : [];
  const findGuest = (id) => tourView.guests.find((guest) => guest.id === id) ?? null;

  /** A note is permanent, so a guest who was typed but not tapped must not be dropped from it. */
  function resolveTypedGuestId() {
    if (!query) return null;
    if (matches.length === 1) return matches[0].id;
    const code = matches.length === 0 ? 'guest_unmatched' : 'guest_ambiguous';
    throw new AppError(code, `searchText has ${matches.length} matches, expected 1`, { field: 'guest_id' });
  }

  function saveNote({ guest_id: selectedId, new_status, text }) {
    const guest_id = selectedId ?? resolveTypedGuestId();
    const note = { id: noteId, guest_id, base_version: findGuest(guest_id)?.version, new_status, text };
    return createOverrideNote(tourView.manifest, note, position);
  }

  const form = useSubmitForm({
    schema: NOTE_FORM_SCHEMA,
    defaultValues: { guest_id: findGuest(guestId)?.id ?? null, new_status: null, text: '' },
    onSubmit: saveNote,
    onSuccess,
  });
  const [selectedGuestId, selectedStatus] = useWatch({
    control: form.control,
    name: ['guest_id', 'new_status'],
  });

  function selectGuest(id, newSearchText = '') {
    setSearchText(newSearchText);
    form.setValue('guest_id', id, { shouldDirty: true, shouldValidate: true });
    form.setValue('new_status', null);
  }

  return {
    form,
    selectedGuest: findGuest(selectedGuestId),
    selectedStatus,
    selectGuest,
    search: { text: searchText, query, matches, setText: (text) => selectGuest(null, text) },
  };
}
