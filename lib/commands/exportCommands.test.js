import { WORKBOOK_BYTES } from '../../tests/support/builders';
import { arrangeCachedTour, queueOffline } from '../../tests/support/syncScenario';

const ROUTE = 'GET /exports/guests';

let server, device, tour, guest;

beforeEach(async () => {
  ({ server, device, tour, guest } = await arrangeCachedTour());
});

function downloadWorkbook() {
  return device.session.exports.downloadWorkbook({ tour_id: tour.id });
}

it('resolves to the bytes of the file', async () => {
  expect(await downloadWorkbook()).toEqual(WORKBOOK_BYTES);
});

it('sends the pending actions first', async () => {
  await queueOffline({ server, device }, [guest]);

  await downloadWorkbook();

  expect(guest.status).toBe('checked_in');
});

it('rejects while a pending action of the tour cannot be sent', async () => {
  await queueOffline({ server, device }, [guest]);
  server.dropRequests('POST /sync');

  await expect(downloadWorkbook()).rejects.toMatchObject({ code: 'actions_pending' });
});

it('rejects with the code of a refusal', async () => {
  server.refuseRequests(ROUTE, 'not_found');

  await expect(downloadWorkbook()).rejects.toMatchObject({ code: 'not_found' });
});

it.each([
  [200, 'network_unavailable'],
  [511, 'network_unavailable'],
  [502, 'service_unavailable'],
])('rejects a web page with status %i as %s', async (status, code) => {
  server.interceptRequests(ROUTE, { status, data: '<html></html>' });

  await expect(downloadWorkbook()).rejects.toMatchObject({ code });
});
