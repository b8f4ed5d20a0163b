import { AppError } from '../../domain/errors';
import { NOTE_FORM_SCHEMA } from '../../domain/formSchemas/manifestForms';
import { hasValues } from '../../domain/formValues';
import { parseSearchQuery, searchGuests } from '../../domain/search';
import { usePosition } from '../session/usePosition';
import { useSession } from '../session/useSession';
import { useCreateForm } from './useCreateForm';
import { useErrorCause } from './useErrorCause';

function describeSavedNote({ guest_name, text }) {
  return {
    title: 'Your note was already added',
    message: `It is about ${guest_name ?? 'the whole tour'} and reads:\n\n“${text}”\n\nNotes can’t be edited, so your latest changes would need a second note.`,
    confirmLabel: 'Keep it as it is',
    alternativeLabel: 'Add a second note',
  };
}

/** The Override note form. `guestId` preselects a guest. `matches` are the guests that the typed text finds. */
export function useNoteForm({ tourView, guestId, onSuccess }) {
  const { createOverrideNote } = useSession().manifests;
  const position = usePosition();
  const findGuest = (id) => tourView.guests.find((guest) => guest.id === id) ?? null;

  function runSearch(text) {
    const query = parseSearchQuery(text);
    return { text, query, matches: query ? searchGuests(tourView.guests, query) : [] };
  }

  /** A note is permanent, so a guest who was typed but not tapped must not be dropped from it. */
  function resolveTypedGuestId(searchText) {
    const { query, matches } = runSearch(searchText);
    if (!query) return null;
    if (matches.length === 1) return matches[0].id;
    const code = matches.length === 0 ? 'guest_unmatched' : 'guest_ambiguous';
    throw new AppError(code, `searchText has ${matches.length} matches, expected 1`, { field: 'guest_id' });
  }

  function buildNote({ guest_id, guest_search, new_status, text }) {
    return { guest_id: guest_id ?? resolveTypedGuestId(guest_search), new_status, text };
  }

  function createNote({ id }, values) {
    const note = buildNote(values);
    const base_version = findGuest(note.guest_id)?.version;
    return createOverrideNote(tourView.manifest, { id, base_version, ...note }, position);
  }

  const { form } = useCreateForm({
    schema: NOTE_FORM_SCHEMA,
    defaultValues: { guest_id: findGuest(guestId)?.id ?? null, guest_search: '', new_status: null, text: '' },
    isReadOnly: tourView.tour.status === 'open',
    createRow: createNote,
    // A stored note is immutable.
    updateRow: (savedNote) => savedNote,
    describeConflict: (savedNote, values) =>
      hasValues(savedNote, buildNote(values)) ? null : describeSavedNote(savedNote),
    onSuccess,
  });
  const { guest_id, guest_search, new_status } = form.fieldValues;
  const selectedGuest = findGuest(guest_id);
  useErrorCause(form, 'tour_not_closed', form.isReadOnly);
  useErrorCause(form, 'status_unchanged', selectedGuest?.status === new_status);

  function selectGuest(id, searchText = '') {
    form.setValue('guest_search', searchText);
    form.setValue('guest_id', id, { shouldValidate: true });
    form.setValue('new_status', null);
  }

  return {
    form,
    selectedGuest,
    selectedStatus: new_status,
    selectGuest,
    search: { ...runSearch(guest_search), setText: (text) => selectGuest(null, text) },
  };
}
