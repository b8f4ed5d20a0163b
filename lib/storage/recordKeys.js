export const PREFERENCES_KEY = 'preferences';

// Every record under this prefix is deleted when a session ends.
export const SESSION_KEY_PREFIX = 'session/';
export const ACCOUNT_KEY = `${SESSION_KEY_PREFIX}account`;
export const TOUR_LISTS_KEY = `${SESSION_KEY_PREFIX}tour-lists`;
export const TOUR_KEY_PREFIX = `${SESSION_KEY_PREFIX}tour/`;

export const QUEUE_KEY_PREFIX = 'queue/';

export function getTourKey(tourId) {
  return `${TOUR_KEY_PREFIX}${tourId}`;
}

export function getTourPageKey(tourId, pageIndex) {
  return `${getTourKey(tourId)}/${pageIndex}`;
}

export function getTourListKey(date) {
  return `${TOUR_LISTS_KEY}/${date}`;
}

export function getQueueKey(userId) {
  return `${QUEUE_KEY_PREFIX}${userId}`;
}
