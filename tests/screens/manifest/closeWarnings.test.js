import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { setWindowDimensions } from '../../support/windowDimensions';

const DEVICES_ROUTE = 'GET /tours/{tour_id}/devices';

function buildSilentDevice(actor_name) {
  return {
    device_id: randomUUID(),
    actor_name,
    last_seen_at: '2027-01-08T07:41:00Z',
    may_hold_changes: true,
  };
}

it('names only the devices that may hold changes', async () => {
  const { server, tourPath } = arrangePartlyCheckedInTour();
  server.stubResponse(DEVICES_ROUTE, () => [
    buildSilentDevice('Tiago Melo'),
    { ...buildSilentDevice('Inês Carvalho'), may_hold_changes: false },
  ]);

  await renderApp(server, { initialUrl: `${tourPath}/close` });

  expect(await screen.findByText(/phone last synced/)).toHaveTextContent(
    'Tiago Melo’s phone last synced at 07:41',
  );
});

it('reports to the server that the tour was opened', async () => {
  const { server, tourPath } = arrangePartlyCheckedInTour();

  await renderApp(server, { initialUrl: tourPath });

  const deltaRequests = server.listRequests('GET /tours/{tour_id}/guests');
  expect(deltaRequests.map(({ query }) => query.is_opened)).toContain(true);
});

it('says that a tour of a later date is not today’s', async () => {
  const server = createFakeServer();
  const tour = server.addTour({ tour_date: '2027-01-10' });

  await renderApp(server, { initialUrl: `/tours/${tour.id}/close` });

  expect(screen.getByText(/^It departs on Sunday, 10 January/)).toBeOnTheScreen();
});

describe('two warnings on a short screen', () => {
  beforeEach(async () => {
    setWindowDimensions({ height: 640 });
    const server = createFakeServer();
    const tour = server.addTour({ tour_date: '2027-01-10' });
    server.stubResponse(DEVICES_ROUTE, () => [buildSilentDevice('Tiago Melo')]);
    await renderApp(server, { initialUrl: `/tours/${tour.id}/close` });
  });

  it('collapse into one notice', async () => {
    expect(await screen.findByText('1 more warning')).toBeOnTheScreen();
    expect(screen.queryByText(/phone last synced/)).not.toBeOnTheScreen();
  });

  it('expand on Show', async () => {
    await pressButton('Show');

    expect(screen.getByText(/phone last synced/)).toBeOnTheScreen();
  });
});
