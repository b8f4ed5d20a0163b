// The only file on the Android preset: the app's platform branches, and the libraries' Android components.
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Vibration } from 'react-native';

import { playHaptic } from '../../lib/feedback/haptics';
import { arrangeOpenTour, renderGuestDetail, renderTourOverview } from '../support/checkInScenario';
import { Accuracy, getCurrentPositionAsync } from '../support/mocks/expoLocation';
import { renderApp } from '../support/renderApp';
import { listProtectedPaths, PUBLIC_PATHS } from '../support/routePaths';
import { pressButton } from '../support/userActions';

// The preset's mock lacks the commands that start a ripple.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/ViewNativeComponent'),
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));

let server, tour, ana;

beforeEach(() => {
  ({ server, tour, ana } = arrangeOpenTour());
});

it.each(PUBLIC_PATHS)('renders %s', async (initialUrl) => {
  await renderApp(server, { user: null, initialUrl });

  expect(screen).toHavePathname(initialUrl);
  expect(screen.getAllByRole('heading')).not.toEqual([]);
});

it.each(listProtectedPaths())('renders %s', async (routePath) => {
  const initialUrl = routePath
    .replace('tourId', tour.id)
    .replace('guestId', ana.id)
    .replace('userId', server.guide.id);

  await renderApp(server, { user: server.supervisor, initialUrl });

  expect(screen).toHavePathname(initialUrl);
  expect(screen.getAllByRole('heading')).not.toEqual([]);
});

it('closes a sheet on the back button and consumes the event', async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  await renderGuestDetail(server, ana);
  await pressButton('Rejected');
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

  const isEventConsumed = await act(async () => handleBackPress());

  expect(isEventConsumed).toBe(true);
  expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen();
});

it('names a new passkey "Android passkey"', async () => {
  await renderApp(server, { initialUrl: '/account' });

  await pressButton('Add a passkey');

  expect(await screen.findByText('Android passkey')).toBeOnTheScreen();
});

it('requests a position with high accuracy for a check-in', async () => {
  await renderTourOverview(server, tour, { preferences: { locationUserIds: [server.guide.id] } });

  await pressButton('Check in Ana de la Cruz');

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(expect.objectContaining({ accuracy: Accuracy.High }));
});

it.each([
  ['success', [0, 60]],
  ['warning', [0, 120, 120, 120]],
  ['error', [0, 500]],
])('vibrates for %s with the pattern %j', async (severity, expectedPattern) => {
  await playHaptic(severity);

  expect(Vibration.vibrate).toHaveBeenCalledWith(expectedPattern);
});
