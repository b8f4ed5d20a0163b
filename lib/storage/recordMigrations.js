import { PREFERENCES_KEY, QUEUE_KEY_PREFIX, TOUR_KEY_PREFIX, TOUR_LISTS_KEY } from './recordKeys';

export const FORMAT_VERSION = 2;

/** `version: null` keeps the alert until the user dismisses it. */
function upgradeAlertToVersion2({ winning_event, ...alert }) {
  return {
    ...alert,
    tour_name: null,
    qr_token: null,
    guest_status: null,
    version: null,
    other_event: winning_event && { ...winning_event, reject_reason: null },
    closed_by_name: null,
    party_size_change: null,
  };
}

function upgradeQueueToVersion2({ actions, alerts, dismissedNoticeIds }) {
  return {
    owner: null,
    actions: actions.map((action) => ({
      ...action,
      party_size: null,
      qr_token: action.payload.qr_token ?? null,
    })),
    alerts: alerts.map(upgradeAlertToVersion2),
    dismissedNoticeIds,
  };
}

/** Version 1 stores a tour as one record. Its next write moves `inlinePage` into pages. */
function upgradeTourRecordToVersion2({ guests, events, manifest, notes, ...headFields }) {
  const inlinePage = {
    // A guest that was fetched from an upgraded server already has these fields.
    guests: guests.map((guest) => ({ remark: null, previous_qr_token: null, created_at: null, ...guest })),
    events,
    manifests: manifest ? [manifest] : [],
    notes,
  };
  // Version 1 moves its cursor past late changes without storing them. A cursor of 0 fetches the tour again.
  const cursor = headFields.tour.late_change_count > 0 ? 0 : headFields.cursor;
  return { ...headFields, cursor, lateChanges: [], pageIndexes: [], inlinePage };
}

/** Version 1 stores all tour lists as one record. Its next write gives each of `inlineLists` its own. */
function upgradeTourListsToVersion2({ tourListsByDate, ...headFields }) {
  return { ...headFields, inlineLists: tourListsByDate.map(([date, tourList]) => ({ date, ...tourList })) };
}

/** Version 1 has one choice for all users. `loadPreferences` replaces null with the signed-in user. */
function upgradePreferencesToVersion2({ isLocationEnabled, ...preferences }) {
  return { ...preferences, locationUserIds: isLocationEnabled ? null : [] };
}

function upgradeToVersion2(key, data) {
  if (key === PREFERENCES_KEY) return upgradePreferencesToVersion2(data);
  if (key === TOUR_LISTS_KEY) return upgradeTourListsToVersion2(data);
  if (key.startsWith(QUEUE_KEY_PREFIX)) return upgradeQueueToVersion2(data);
  if (key.startsWith(TOUR_KEY_PREFIX)) return upgradeTourRecordToVersion2(data);
  return data;
}

/** Returns the data of a stored record in the current format. The next write stores it in that format. */
export function migrateRecord(key, { format_version, data }) {
  if (format_version === FORMAT_VERSION) return data;
  if (format_version === 1) return upgradeToVersion2(key, data);
  throw new RangeError(`format_version=${format_version} is unknown`);
}
