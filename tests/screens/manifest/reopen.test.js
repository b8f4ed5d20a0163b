import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '../../support/deviceEvents';
import { arrangeClosedTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server, tour, tourPath, reopenTour;

beforeEach(async () => {
  ({ server, tour, tourPath, reopenTour } = arrangeClosedTour());
  await renderApp(server, { user: server.supervisor, initialUrl: `${tourPath}/manifest` });
  await pressButton('Reopen');
});

it('shows the open tour with unchanged statuses after the confirmation', async () => {
  await pressButton('Reopen tour');

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
  expect(screen.getByLabelText('No-show: 1 booking')).toBeOnTheScreen();
});

it('keeps the tour closed on Cancel', async () => {
  await pressButton('Cancel');

  expect(screen.queryByText('Reopen this tour?')).not.toBeOnTheScreen();
  expect(tour.status).toBe('closed');
});

it('shows a retry message in the dialog when offline', async () => {
  await setAirplaneMode(server, true);

  await pressButton('Reopen tour');

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
});

it('shows the open tour when another supervisor reopened it first', async () => {
  server.dropSocketMessages();
  reopenTour();

  await pressButton('Reopen tour');

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

it('navigates to the open tour when the response is lost', async () => {
  server.dropResponses('POST /tours/{tour_id}/reopen');

  await pressButton('Reopen tour');

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});
