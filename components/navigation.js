import { router } from 'expo-router';

/** `screenName` selects a screen of the tour, such as 'scan'. Without it, the path is Tour overview. */
export function getTourPath(tourId, screenName) {
  return screenName ? `/tours/${tourId}/${screenName}` : `/tours/${tourId}`;
}

export function getGuestPath(guest, screenName) {
  const guestPath = getTourPath(guest.tour_id, `guests/${guest.id}`);
  return screenName ? `${guestPath}/${screenName}` : guestPath;
}

/** Uses `navigate`, not `push`, so that a double tap opens one screen. */
export function openTour(tourId, screenName, params) {
  router.navigate({ pathname: getTourPath(tourId, screenName), params });
}

export function openGuest(guest, screenName) {
  router.navigate(getGuestPath(guest, screenName));
}

export function openNewTour(date) {
  router.navigate({ pathname: '/tours/new', params: { date } });
}

export function returnToTour(tourId, params) {
  router.dismissTo({ pathname: getTourPath(tourId), params });
}

export function returnToTourList() {
  router.dismissTo('/');
}

/** A screen opened by a deep link has no screen behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
