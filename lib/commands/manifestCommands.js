import { isSameCloseSummary } from '../domain/closeSummary';
import { AppError } from '../domain/errors';

const MAX_RETRY_COUNT = 3;
const NOTE_FIELD_NAMES = ['guest_id', 'new_status', 'text'];

/** A stored note is immutable, so edits made between two attempts cannot be applied to it. */
function requireUneditedNote(storedNote, note) {
  if (NOTE_FIELD_NAMES.some((name) => storedNote[name] !== (note[name] ?? null))) {
    throw new AppError('note_already_saved', `note id=${note.id} was stored with other values`);
  }
  return storedNote;
}

/** Closing, reopening and overrides. They need the network, and change nothing locally when they fail. */
export function createManifestCommands({
  api,
  tourStore,
  flushAllActions,
  refreshTour,
  runTourCommand,
  insertRow,
}) {
  async function fetchCurrentRecord(tourId) {
    const unsentActions = await flushAllActions();
    if (unsentActions.some((action) => action.payload.tour_id === tourId)) {
      throw new AppError('actions_pending', `tour_id=${tourId} has pending actions`);
    }
    await refreshTour(tourId);
    const record = tourStore.getRecord(tourId);
    if (!record) throw new AppError('not_found', `tour_id=${tourId} is deleted`);
    return record;
  }

  /** Calls `sendRequest(record)` with the current record, unless the tour already has `status`. */
  async function setTourStatus(tourId, status, sendRequest) {
    for (let retryCount = 0; ; retryCount += 1) {
      const record = await fetchCurrentRecord(tourId);
      if (record.tour.status === status) return;
      try {
        await sendRequest(record);
        return;
      } catch (error) {
        if (error.code !== 'tour_changed' || retryCount === MAX_RETRY_COUNT) throw error;
      }
    }
  }

  /** `confirmedView` is the tour view that was on screen at the press. `position` may be null. */
  function closeTour(confirmedView, position) {
    return setTourStatus(confirmedView.tour.id, 'closed', async ({ tour, guests, cursor }) => {
      if (!isSameCloseSummary(confirmedView.guests, guests)) {
        throw new AppError('close_summary_changed', `guests of tour_id=${tour.id} differ from confirmedView`);
      }
      await runTourCommand(tour.id, async () => {
        const manifest = await api.manifests.closeTour(tour.id, { base_version: cursor, ...position });
        const { closed_at, closed_by, version } = manifest;
        return { manifest, tour: { ...tour, status: 'closed', closed_at, closed_by, version } };
      });
    });
  }

  /** Reopening records every late change, so it stops at one that is missing from `confirmedView`. */
  function reopenTour(confirmedView) {
    const confirmedIds = new Set(confirmedView.lateChanges.map(({ id }) => id));
    return setTourStatus(confirmedView.tour.id, 'open', async ({ tour, lateChanges, cursor }) => {
      if (lateChanges.some(({ id }) => !confirmedIds.has(id))) {
        throw new AppError('late_changes_added', `tour_id=${tour.id} has unconfirmed late changes`);
      }
      await runTourCommand(tour.id, async () => ({
        tour: await api.manifests.reopenTour(tour.id, { base_version: cursor }),
      }));
    });
  }

  /**
   * `resolution` is 'record' or 'discard'. The server skips a late change that is already resolved, so the
   * result comes from the delta: the number of `lateChanges` whose guest now has the offered status.
   */
  async function resolveLateChanges(tourId, lateChanges, resolution) {
    const ids = lateChanges.map(({ id }) => id);
    await api.manifests.resolveLateChanges(tourId, {
      record_ids: resolution === 'record' ? ids : [],
      discard_ids: resolution === 'discard' ? ids : [],
    });
    await refreshTour(tourId);
    return lateChanges.filter(
      ({ guest_id, to_status }) => tourStore.findGuest(tourId, guest_id)?.status === to_status,
    ).length;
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

  return {
    listTourDevices: api.manifests.listTourDevices,
    closeTour,
    reopenTour,
    resolveLateChanges,
    createOverrideNote,
  };
}
