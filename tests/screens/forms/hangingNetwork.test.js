import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, setAppState } from '../../support/deviceEvents';
import { UNCONFIRMED_TEXT, waitForSaveLookup } from '../../support/lostResponse';
import { arrangePartlyCheckedInTour, submitCloseForm } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const DELTA_ROUTE = 'GET /tours/{tour_id}/guests';
const TIMEOUT_TEXT = /^The server is taking too long/;

let server, tourPath, guest;

beforeEach(() => {
  ({ server, tourPath, bookedGuest: guest } = arrangePartlyCheckedInTour());
});

function openScreen(initialUrl) {
  return renderApp(server, { user: server.supervisor, initialUrl });
}

/** Leaves a background sync in flight, so that a command's reads first wait for its timeout. */
async function stallNetwork() {
  server.delayResponses('*', 60_000);
  await setAppState('background');
  await setAppState('active');
}

it('Close manifest reports a timeout within 15 s', async () => {
  await openScreen(`${tourPath}/close`);
  await stallNetwork();
  await submitCloseForm();

  await advanceTime(14_500);

  expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
});

it('Sync now reports a timeout within 15 s', async () => {
  await openScreen('/sync');
  await stallNetwork();
  await pressButton('Sync now');

  await advanceTime(14_500);

  expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
});

describe('Edit guest, whose head count check and save take 8 s each', () => {
  beforeEach(async () => {
    await openScreen(tourPath);
    await act(async () => router.push(`${tourPath}/guests/${guest.id}/edit`));
    await fillField('Party size', '3');
    server.dropSocketMessages();
    server.delayResponses(DELTA_ROUTE, 8000);
    server.delayResponses('PATCH /guests/{guest_id}', 8000);
    await pressButton('Save guest');
  });

  it('locks the fields and Close', () => {
    expect(screen.getByLabelText('Full name')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'One person more' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  });

  it('ignores the system back action', async () => {
    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Save guest' })).toBeBusy();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it('reports an unconfirmed save within 15 s, and then the success', async () => {
    await advanceTime(14_500);
    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();

    await waitForSaveLookup();

    expect(await screen.findByText(/^Guest saved/)).toBeOnTheScreen();
  });
});

it('shows a refusal that arrives after the command has timed out', async () => {
  await openScreen(`${tourPath}/guests/${guest.id}/edit`);
  await fillField('Party size', '3');
  server.delayResponses(DELTA_ROUTE, 8000, { times: 1 });
  server.refuseRequests('PATCH /guests/{guest_id}', 'permission_denied', { delayMs: 8000 });
  await pressButton('Save guest');

  await advanceTime(17_500);

  expect(screen.getByText('Only a supervisor can do this.')).toBeOnTheScreen();
});

it('finds a save that the server commits after its deadline', async () => {
  await openScreen(`${tourPath}/edit`);
  await fillField('Capacity', '10');
  server.refuseRequests('PATCH /tours/{tour_id}', 'service_unavailable');
  await pressButton('Save tour');
  await screen.findByText(/^The server is having trouble/);
  await act(async () => server.sendRequestAs(server.supervisor, 'PATCH', tourPath, { capacity: 10 }));

  await waitForSaveLookup();

  expect(await screen.findByText('Tour saved')).toBeOnTheScreen();
});
