import { TODAY } from '../../tests/support/builders';
import { createFakeServer } from '../../tests/support/fakeServer';
import { createApiClient } from './client';

const onSessionEnd = jest.fn();
const onReachabilityChange = jest.fn();
let server;
let api;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  const { token } = server.addSession(server.supervisor);
  api = createApiClient({ apiUrl: 'https://api.example.com', token, onSessionEnd, onReachabilityChange });
});

it.each([
  [9999, []],
  [60_000, 'network_unavailable'],
])('settles a read that takes %i ms within 10 s, as %j', async (delayMs, expectedOutcome) => {
  const onSettled = jest.fn();
  server.delayResponses('GET /tours', delayMs);

  api.tours.listTours(TODAY).then(onSettled, (error) => onSettled(error.code));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onSettled).toHaveBeenCalledWith(expectedOutcome);
});

it('rejects with the code and field of a refusal', async () => {
  server.refuseRequests('GET /tours', 'invalid_input', { field: 'date' });

  await expect(api.tours.listTours('never')).rejects.toMatchObject({ code: 'invalid_input', field: 'date' });
});

it.each([
  ['session_expired', [['session_expired']]],
  ['account_disabled', [['account_disabled']]],
  ['permission_denied', []],
  ['wrong_password', []],
])('after the code %s, calls onSessionEnd with %j', async (code, expectedCalls) => {
  server.refuseRequests('POST /auth/password', code);

  await Promise.allSettled([api.auth.changePassword({})]);

  expect(onSessionEnd.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['invalid_input', { isOnline: true, isServerFailing: false }],
  ['internal_error', { isOnline: false, isServerFailing: true }],
  ['service_unavailable', { isOnline: false, isServerFailing: true }],
])('after %s, reports the reachability %j', async (code, reachability) => {
  server.refuseRequests('GET /tours', code);

  await Promise.allSettled([api.tours.listTours(TODAY)]);

  expect(onReachabilityChange).toHaveBeenCalledWith(reachability);
});

it.each([502, 503, 504])('reports a proxy’s page with status %i as a server failure', async (status) => {
  server.interceptRequests('*', { status, data: '<html>Bad Gateway</html>' });

  await expect(api.tours.listTours(TODAY)).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(onReachabilityChange).toHaveBeenCalledWith({ isOnline: false, isServerFailing: true });
});

it('does not end the session for the 401 page of a captive portal', async () => {
  server.interceptRequests('*', { status: 401, data: '<html>Sign in to Wi-Fi</html>' });

  await expect(api.auth.getAccount()).rejects.toMatchObject({ code: 'network_unavailable' });
  expect(onSessionEnd).not.toHaveBeenCalled();
});

it.each([
  ['auth', 'signInWithPassword', 'network_unavailable'],
  ['auth', 'getAccount', 'network_unavailable'],
  ['tours', 'listTours', 'network_unavailable'],
  ['tours', 'getTourDelta', 'network_unavailable'],
  ['sync', 'listConflictNotices', 'network_unavailable'],
  ['tours', 'createTour', 'save_unconfirmed'],
  ['guests', 'createGuest', 'save_unconfirmed'],
  ['manifests', 'closeTour', 'save_unconfirmed'],
  ['manifests', 'reopenTour', 'save_unconfirmed'],
  ['manifests', 'createOverrideNote', 'save_unconfirmed'],
  ['tours', 'deleteTour', 'save_unconfirmed'],
  ['guests', 'deleteGuest', 'save_unconfirmed'],
  ['auth', 'deletePasskey', 'save_unconfirmed'],
  ['auth', 'changePassword', 'save_unconfirmed'],
])('%s.%s treats foreign JSON as %s', async (resourceName, functionName, code) => {
  server.interceptRequests('*', { status: 200, data: '{"captive":true}' });

  await expect(api[resourceName][functionName]()).rejects.toMatchObject({ code });
});

it('rejects a request in flight when it is aborted', async () => {
  server.delayResponses('GET /tours', 5000);
  const request = api.tours.listTours(TODAY);
  await jest.advanceTimersByTimeAsync(1000);

  api.abortRequests();

  await expect(request).rejects.toMatchObject({ code: 'network_unavailable' });
});
