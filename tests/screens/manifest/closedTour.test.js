import { screen } from '@testing-library/react-native';

import { queryCameraView } from '../../support/deviceEvents';
import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server, tour, tourPath, bookedGuest;

beforeEach(() => {
  ({ server, tour, tourPath, bookedGuest } = arrangePartlyCheckedInTour());
});

describe('a close on another phone', () => {
  it('makes Tour overview read-only', async () => {
    await renderApp(server, { user: server.supervisor, initialUrl: tourPath });

    server.closeTour(tour);

    expect(await screen.findByRole('button', { name: 'Add override note' })).toBeOnTheScreen();
    expect(
      screen.queryByLabelText(/^Scan$|Check in |Change status|Add guest|Close manifest/),
    ).not.toBeOnTheScreen();
  });

  it('disables the status buttons of Guest detail and shows the reason', async () => {
    await renderApp(server, { initialUrl: `${tourPath}/guests/${bookedGuest.id}` });

    server.closeTour(tour);

    expect(await screen.findByText(/^The manifest is closed/)).toBeOnTheScreen();
    const name = /^(Checked-in|No-show|Rejected|Back to booked)$/;
    expect(screen.getAllByRole('button', { name, disabled: true })).toHaveLength(4);
  });

  it('stops an open scanner and shows the reason', async () => {
    await renderApp(server, { initialUrl: `${tourPath}/scan` });

    server.closeTour(tour);

    expect(
      await screen.findByText(/^Closed at 08:14 by Tiago Melo, so scanning has stopped/),
    ).toBeOnTheScreen();
    expect(queryCameraView()).toBeNull();
  });

  it('navigates from Guest detail to a note for that guest', async () => {
    await renderApp(server, { initialUrl: `${tourPath}/guests/${bookedGuest.id}` });
    server.closeTour(tour);

    await pressButton('Add override note');

    expect(await screen.findByLabelText('Amara Okafor, No-show. Remove from this note')).toBeOnTheScreen();
  });
});

it.each(['manifest', 'note'])('explains on the %s screen that the tour is still open', async (screenName) => {
  await renderApp(server, { initialUrl: `${tourPath}/${screenName}` });

  expect(await screen.findByText('This tour is open')).toBeOnTheScreen();
});
