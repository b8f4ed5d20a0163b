import { AppError, ignoreErrorCode } from '../domain/errors';

const NOTE_FIELD_NAMES = ['guest_id', 'new_status', 'text'];

/** A stored note is immutable, so edits made between two attempts cannot be applied to it. */
function requireUneditedNote(storedNote, note) {
  if (NOTE_FIELD_NAMES.some((name) => storedNote[name] !== (note[name] ?? null))) {
    throw new AppError('note_already_saved', `note id=${note.id} was stored with other values`);
  }
  return storedNote;
}

/** Closing, reopening and override notes. They need the network, and change nothing locally when they fail. */
export function createManifestCommands({ api, tourStore, flushAllActions, runTourCommand, insertRow }) {
  /** `noShowGuestIds` are the booked guests that the user was shown. `position` may be null. */
  async function closeTour(tourId, noShowGuestIds, position) {
    const { tour } = tourStore.getRecord(tourId);
    const unsentActions = await flushAllActions();
    if (unsentActions.some((action) => action.payload.tour_id === tourId)) {
      throw new AppError('actions_pending', `tour_id=${tourId} has pending actions`);
    }

    await runTourCommand(tourId, async () => {
      const manifest = await api.manifests.closeTour(tourId, {
        no_show_guest_ids: noShowGuestIds,
        ...position,
      });
      const { closed_at, closed_by, version } = manifest;
      return { manifest, tour: { ...tour, status: 'closed', closed_at, closed_by, version } };
    });
  }

  async function reopenTour(tourId) {
    const sendReopen = async () => ({ tour: await api.manifests.reopenTour(tourId) });
    // tour_not_closed means that an earlier attempt or another supervisor has already reopened it.
    await runTourCommand(tourId, sendReopen).catch(ignoreErrorCode('tour_not_closed'));
  }

  async function createOverrideNote(manifest, note, position) {
    // The position belongs to the status event, so a note without a new status sends none.
    const request = note.new_status ? { ...note, ...position } : note;
    await runTourCommand(manifest.tour_id, async () => {
      const storedNote = await insertRow({
        id: note.id,
        sendCreate: () => api.manifests.createOverrideNote(manifest.id, request),
        reconcileRow: (firstNote) => requireUneditedNote(firstNote, note),
      });
      return { notes: [storedNote] };
    });
  }

  return { closeTour, reopenTour, createOverrideNote };
}
