import { randomUUID } from 'node:crypto';

import { arrangeCachedTour, settleTasks } from '../../tests/support/syncScenario';

let server, device, tours;

beforeEach(async () => {
  ({ server, device } = await arrangeCachedTour({ role: 'supervisor' }));
  const series_id = randomUUID();
  tours = ['2027-01-09', '2027-02-06'].map((tour_date) => server.addTour({ series_id, tour_date }));
});

it('adds a created tour to a cached list when no list request succeeds', async () => {
  const id = randomUUID();
  await device.session.sync.refreshDate('2027-01-11');
  server.dropRequests('GET /tours');

  await device.session.series.createSeries(
    { id, tourIds: [id] },
    {
      name: 'Belém Walk',
      departure_time: '11:00',
      capacity: 20,
      tour_date: '2027-01-11',
      weekdays: [1],
      end_date: '2027-01-12',
    },
  );

  expect(device.session.stores.tourStore.findTour(id)).toMatchObject({ name: 'Belém Walk' });
});

it('removes the deleted tours from the cached lists of later dates', async () => {
  await device.session.sync.refreshDate('2027-02-06');

  await device.session.series.deleteSeries(tours[0]);
  await settleTasks();

  expect(device.session.stores.tourStore.findTour(tours[1].id)).toBeNull();
});

it('removes a prefetched tour when another phone deletes its series', async () => {
  device.session.sync.resumeSync();
  await settleTasks();

  server.sendRequestAs(server.supervisor, 'DELETE', `/tours/${tours[0].id}/series`);
  await settleTasks();

  expect(device.session.stores.tourStore.findTour(tours[0].id)).toBeNull();
});
