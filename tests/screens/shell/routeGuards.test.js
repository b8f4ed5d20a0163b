import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { listProtectedPaths, PUBLIC_PATHS } from '../../support/routePaths';

const GUIDE_PATHS = [
  '/',
  '/account',
  '/account/password',
  '/settings',
  '/sync',
  '/tours/search',
  '/tours/tourId',
  '/tours/tourId/close',
  '/tours/tourId/guests/guestId',
  '/tours/tourId/late-changes',
  '/tours/tourId/manifest',
  '/tours/tourId/note',
  '/tours/tourId/notes',
  '/tours/tourId/scan',
];

const protectedPaths = listProtectedPaths();
// A new route file counts as supervisor-only until it is listed above.
const supervisorPaths = protectedPaths.filter((path) => !GUIDE_PATHS.includes(path));

it.each(protectedPaths)('redirects a signed-out user from %s to sign-in', async (initialUrl) => {
  await renderApp(createFakeServer(), { user: null, initialUrl });

  expect(screen).toHavePathname('/auth/sign-in');
});

it.each([...supervisorPaths, ...PUBLIC_PATHS])(
  'redirects a guide from %s to the tour list',
  async (initialUrl) => {
    await renderApp(createFakeServer(), { initialUrl });

    expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
  },
);
