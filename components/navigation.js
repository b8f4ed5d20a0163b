import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `screenName` selects a screen of the tour, such as 'scan'. Without it, the path is Tour overview. */
export function getTourPath(tourId, screenName) {
  return screenName ? `/tours/${tourId}/${screenName}` : `/tours/${tourId}`;
}

export function getGuestPath(guest, screenName) {
  const guestPath = getTourPath(guest.tour_id, `guests/${guest.id}`);
  return screenName ? `${guestPath}/${screenName}` : guestPath;
}

/** Uses `navigate`, not `push`, so that a double tap opens one screen. */
function openScreen(pathname, params) {
  // A tap on a search result leaves the keyboard open, and it would cover the next screen's buttons.
  Keyboard.dismiss();
  router.navigate({ pathname, params });
}

export function openTour(tourId, screenName, params) {
  openScreen(getTourPath(tourId, screenName), params);
}

export function openGuest(guest, screenName) {
  openScreen(getGuestPath(guest, screenName));
}

export function openNewTour(date) {
  openScreen('/tours/new', { date });
}

export function openTourCopy(sourceTourId) {
  openScreen('/tours/new', { sourceTourId });
}

export function openDaySearch(date) {
  openScreen('/tours/search', { date });
}

export function openSync() {
  openScreen('/sync');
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
