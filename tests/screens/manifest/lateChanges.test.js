import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime } from '../../support/deviceEvents';
import { arrangeClosedTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const RESOLVE_ROUTE = 'POST /tours/{tour_id}/late-changes/resolve';

let server, tourPath, noShowGuest, lateChange;

/** For Chloé Dubois, the checked-in party of 4. */
function addLateNoShow() {
  server.addLateChange(server.database.guests[0], { to_status: 'no_show', method: 'manual' });
}

beforeEach(() => {
  ({ server, tourPath, noShowGuest } = arrangeClosedTour());
  lateChange = server.addLateChange(noShowGuest);
});

it.each(['', '/scan', '/manifest'])(
  'shows a colleague’s late check-in at the tour path "%s"',
  async (pathSuffix) => {
    await renderApp(server, { initialUrl: `${tourPath}${pathSuffix}` });

    expect(screen.getByText('1 check-in synced after the close')).toBeOnTheScreen();
    expect(screen.getByText('2 people are not counted yet.')).toBeOnTheScreen();
  },
);

it('counts the people to add and to remove separately', async () => {
  addLateNoShow();

  await renderApp(server, { initialUrl: `${tourPath}/manifest` });

  expect(
    screen.getByText('2 people are not counted yet. 4 people are still counted as aboard.'),
  ).toBeOnTheScreen();
});

it('marks the guest’s row on the manifest', async () => {
  await renderApp(server, { initialUrl: `${tourPath}/manifest` });

  expect(screen.getByRole('button', { name: /Amara Okafor/ })).toHaveTextContent(/Scanned by Tiago, /);
});

it('says in the reopen dialog that late changes are recorded first', async () => {
  await renderApp(server, { user: server.supervisor, initialUrl: `${tourPath}/manifest` });

  await pressButton('Reopen');

  expect(screen.getByText(/^1 check-in synced after the close and will be recorded first/)).toBeOnTheScreen();
});

describe('the review', () => {
  beforeEach(async () => {
    await renderApp(server, { initialUrl: `${tourPath}/manifest` });
    await pressButton('Review');
  });

  it('previews the head count', () => {
    expect(screen.getByLabelText('Head count now: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('After recording: 6')).toBeOnTheScreen();
  });

  it('returns to the manifest with the recorded head count', async () => {
    await pressButton('Record 1 override');

    expect(await screen.findByLabelText('With overrides: 6')).toBeOnTheScreen();
  });

  it('leaves a deselected late change open', async () => {
    addLateNoShow();
    await userEvent.press(await screen.findByRole('checkbox', { name: /Chloé Dubois/ }));

    await pressButton('Record 1 override');

    expect(server.database.lateChanges).toMatchObject([{ to_status: 'no_show' }]);
  });

  it('discards after a confirmation', async () => {
    await pressButton('Discard');

    await pressButton('Discard change');

    expect(server.listRequests(RESOLVE_ROUTE)[0].body).toEqual({
      record_ids: [],
      discard_ids: [lateChange.id],
    });
  });

  it('selects the remaining late changes after a discard', async () => {
    addLateNoShow();
    await userEvent.press(await screen.findByRole('checkbox', { name: /Chloé Dubois/ }));
    await pressButton('Discard');

    await pressButton('Discard change');

    expect(await screen.findByRole('checkbox', { name: /Chloé Dubois/ })).toBeChecked();
  });

  it('does not discard a late change that arrives behind the dialog', async () => {
    await pressButton('Discard');
    addLateNoShow();
    await advanceTime(0);

    await pressButton(/^Discard change/);

    expect(server.database.lateChanges).toMatchObject([{ to_status: 'no_show' }]);
  });

  it('ignores the system back action while it saves', async () => {
    server.dropSocketMessages();
    server.delayResponses(RESOLVE_ROUTE, 5000);
    await pressButton('Record 1 override');

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Record 1 override' })).toBeBusy();
  });

  it('does not claim to have recorded what a colleague has just discarded', async () => {
    server.dropSocketMessages();
    server.sendRequestAs(server.supervisor, 'POST', `${tourPath}/late-changes/resolve`, {
      record_ids: [],
      discard_ids: [lateChange.id],
    });

    await pressButton('Record 1 override');

    expect(await screen.findByText(/^0 of 1 recorded/)).toBeOnTheScreen();
  });
});
