import { screen, userEvent } from '@testing-library/react-native';

import { arrangeClosedTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const RESOLVE_ROUTE = 'POST /tours/{tour_id}/late-changes/resolve';

let server, tourPath, noShowGuest, lateChange;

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
    server.addLateChange(server.database.guests[0], { to_status: 'no_show', method: 'manual' });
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
