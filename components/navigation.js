// The only module that knows the routes' paths and calls the router.
import { Redirect, router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `screenName` selects a screen of the tour, such as 'scan'. Without it, the path is Tour overview. */
function getTourPath(tourId, screenName) {
  return screenName ? `/tours/${tourId}/${screenName}` : `/tours/${tourId}`;
}

function getGuestPath(guest, screenName) {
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

export function openDaySearch(date, searchText) {
  openScreen('/tours/search', { date, searchText });
}

export function openSync() {
  openScreen('/sync');
}

export function openAccount() {
  openScreen('/account');
}

export function openChangePassword() {
  openScreen('/account/password');
}

export function openStaffAccount(userId) {
  openScreen(`/staff/${userId}`);
}

export function openInvite() {
  openScreen('/staff/invite');
}

export function openActivation() {
  openScreen('/auth/activate');
}

export function replaceWithTour(tourId, screenName) {
  router.replace(getTourPath(tourId, screenName));
}

/** Leaves only Tour list behind the tour, so that copies of copies do not accumulate in the stack. */
export function replaceStackWithTour(tourId) {
  returnToTourList();
  openTour(tourId);
}

export function replaceWithNewGuestPass(guest) {
  router.replace({ pathname: getGuestPath(guest, 'pass'), params: { isNewGuest: 'true' } });
}

function getBatchPassesRoute(guests) {
  return {
    pathname: getGuestPath(guests[0], 'pass'),
    params: { batchIds: guests.map(({ id }) => id).join() },
  };
}

export function openBatchPasses(guests) {
  router.navigate(getBatchPassesRoute(guests));
}

export function replaceWithBatchPasses(guests) {
  router.replace(getBatchPassesRoute(guests));
}

/** Also removes the Guest detail of `previousGuest`, which the move has deleted. */
export function replaceWithMovedPass(previousGuest, movedGuest) {
  router.dismissTo(getGuestPath(previousGuest));
  router.replace(getGuestPath(movedGuest, 'pass'));
}

export function replaceWithTourList() {
  router.replace('/');
}

/** Replaces its screen with a screen of the tour, once it is focused. */
export function TourRedirect({ tourId, screenName }) {
  return <Redirect href={getTourPath(tourId, screenName)} />;
}

export function returnToTour(tourId, params) {
  router.dismissTo({ pathname: getTourPath(tourId), params });
}

export function returnToTourList() {
  router.dismissTo('/');
}

export function returnToSignIn() {
  router.dismissTo('/auth/sign-in');
}

export function clearRouteParam(name) {
  router.setParams({ [name]: undefined });
}

/** A screen opened by a deep link has no screen behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else replaceWithTourList();
}
