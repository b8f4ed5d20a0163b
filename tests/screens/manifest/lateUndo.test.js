import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '../../support/deviceEvents';
import { arrangePartlyBoardedTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

it('offers no override for a late check-in that was undone', async () => {
  const { server, tour, tourPath } = arrangePartlyBoardedTour();
  await renderApp(server, { initialUrl: tourPath });
  await setAirplaneMode(server, true);
  await pressButton('Check in Amara Okafor');
  await pressButton('Undo');
  server.closeTour(tour);
  await setAirplaneMode(server, false);
  await pressButton('Review all');

  await pressButton('Record as override');

  expect(await screen.findByRole('radio', { name: 'Booked' })).toBeChecked();
});
