import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';

it('names only the devices that may hold changes', async () => {
  const { server, tourPath } = arrangePartlyCheckedInTour();
  const last_seen_at = '2027-01-08T07:41:00Z';
  server.stubResponse('GET /tours/{tour_id}/devices', () => [
    { device_id: randomUUID(), actor_name: 'Tiago Melo', last_seen_at, may_hold_changes: true },
    { device_id: randomUUID(), actor_name: 'Inês Carvalho', last_seen_at, may_hold_changes: false },
  ]);

  await renderApp(server, { initialUrl: `${tourPath}/close` });

  expect(await screen.findByText(/phone last synced/)).toHaveTextContent(
    'Tiago Melo’s phone last synced at 07:41',
  );
});

it('reports to the server that the tour was opened', async () => {
  const { server, tourPath } = arrangePartlyCheckedInTour();

  await renderApp(server, { initialUrl: tourPath });

  expect(server.listRequests('GET /tours/{tour_id}/guests')[0].query.is_opened).toBe(true);
});

it('says that a tour of a later date is not today’s', async () => {
  const server = createFakeServer();
  const tour = server.addTour({ tour_date: '2027-01-10' });

  await renderApp(server, { initialUrl: `/tours/${tour.id}/close` });

  expect(screen.getByText(/^It departs on Sunday, 10 January/)).toBeOnTheScreen();
});
