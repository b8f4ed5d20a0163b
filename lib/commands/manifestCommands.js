import { isSameCloseSummary } from '../domain/closeSummary';
import { AppError, rethrowUnexpectedError } from '../domain/errors';
import { awaitWithTimeout, REQUEST_TIMEOUT_MS } from '../domain/timeouts';
import { sendWrite } from './sendWrite';

const MAX_RETRY_COUNT = 3;

/** Closing, reopening and overrides. They need the network, and change nothing locally when they fail. */
export function createManifestCommands({ api, tourStore, flushAllActions, refreshTour, runTourCommand }) {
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
    // One deadline covers every retry, so that no request starts after the screen has reported a failure.
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    for (let retryCount = 0; ; retryCount += 1) {
      const record = await awaitWithTimeout(fetchCurrentRecord(tourId), Math.max(0, deadlineMs - Date.now()));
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
      await runTourCommand(tour.id, {
        sendRequest: () => api.manifests.closeTour(tour.id, { base_version: cursor, ...position }),
        getChangedRows(manifest) {
          const { closed_at, closed_by, version } = manifest;
          return { manifest, tour: { ...tour, status: 'closed', closed_at, closed_by, version } };
        },
        findResult: (record) => record.tour.status === 'closed',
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
      await runTourCommand(tour.id, {
        sendRequest: () => api.manifests.reopenTour(tour.id, { base_version: cursor }),
        getChangedRows: (reopenedTour) => ({ tour: reopenedTour }),
        findResult: (record) => record.tour.status === 'open',
      });
    });
  }

  /**
   * `resolution` is 'record' or 'discard'. The server skips a late change that is already resolved, so the
   * result comes from the delta: `recordedCount` counts the `lateChanges` whose guest has the offered status.
   */
  function resolveLateChanges(tourId, lateChanges, resolution) {
    const ids = lateChanges.map(({ id }) => id);

    function summarizeResolution() {
      const recordedChanges = lateChanges.filter(
        ({ guest_id, to_status }) => tourStore.findGuest(tourId, guest_id)?.status === to_status,
      );
      const remainingCount = tourStore.getRecord(tourId)?.lateChanges.length ?? 0;
      return {
        resolution,
        requestedCount: ids.length,
        recordedCount: recordedChanges.length,
        remainingCount,
      };
    }

    return sendWrite({
      async sendRequest() {
        await api.manifests.resolveLateChanges(tourId, {
          record_ids: resolution === 'record' ? ids : [],
          discard_ids: resolution === 'discard' ? ids : [],
        });
        await refreshTour(tourId).catch((cause) => {
          rethrowUnexpectedError(cause);
          throw new AppError('save_unconfirmed', `delta of tour_id=${tourId} failed`, { cause });
        });
        return summarizeResolution();
      },
      async findSavedResult() {
        await refreshTour(tourId);
        const isOffered = tourStore.getRecord(tourId)?.lateChanges.some(({ id }) => ids.includes(id));
        return !isOffered && summarizeResolution();
      },
    });
  }

  function createOverrideNote(manifest, note, position) {
    // The position belongs to the status event, so a note without a new status sends none.
    const request = note.new_status ? { ...note, ...position } : note;
    return runTourCommand(manifest.tour_id, {
      sendRequest: () => api.manifests.createOverrideNote(manifest.id, request),
      getChangedRows: (savedNote) => ({ notes: [savedNote] }),
      findResult: ({ notes }) => notes.find(({ id }) => id === note.id),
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
