import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '../../support/deviceEvents';
import { spyOnErrorLog } from '../../support/errorLog';
import { arrangeClosedTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server, tourPath, noShowGuest, addNote, adapters, restartApp;

beforeEach(async () => {
  ({ server, tourPath, noShowGuest, addNote } = arrangeClosedTour());
  ({ adapters, restartApp } = await renderApp(server, { initialUrl: `${tourPath}/manifest` }));
});

it('shows one checked-in count when no override has changed it', async () => {
  expect(await screen.findByLabelText('Checked in at close: 4 people')).toBeOnTheScreen();
  expect(screen.queryByText('With overrides')).not.toBeOnTheScreen();
});

it('shows the current checked-in count beside the snapshot totals after an override', async () => {
  addNote({ guest_id: noShowGuest.id, new_status: 'checked_in' });

  expect(await screen.findByLabelText('With overrides: 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Checked in at close: 4 people')).toBeOnTheScreen();
  expect(screen.getByLabelText('No-show: 1 booking')).toBeOnTheScreen();
});

it('shows an overridden guest’s current status beside the snapshot status', async () => {
  addNote({ guest_id: noShowGuest.id, new_status: 'checked_in' });

  expect(await screen.findByRole('button', { name: /Now checked-in/ })).toHaveTextContent(
    /Amara Okafor.*No-show/,
  );
});

describe('with two notes', () => {
  beforeEach(() => {
    addNote({ text: 'Coach left 10 minutes late.' });
    addNote({ text: 'Coach arrived on time.' });
    return screen.findByText('Coach arrived on time.');
  });

  it('shows only the newest above the guests', () => {
    expect(screen.getByText(/^Coach/)).toHaveTextContent('Coach arrived on time.');
  });

  it('lists both on a screen of their own, newest first', async () => {
    await pressButton('See all 2 notes');

    const [firstNote, secondNote] = screen.getAllByText(/^Coach/);
    expect(firstNote).toHaveTextContent('Coach arrived on time.');
    expect(secondNote).toHaveTextContent('Coach left 10 minutes late.');
  });
});

it('opens Guest detail, which lists only that guest’s notes', async () => {
  addNote({ text: 'Coach left 10 minutes late.' });
  addNote({ guest_id: noShowGuest.id, text: 'Called twice, no answer.' });
  await screen.findByText('See all 2 notes');

  await pressButton(/Amara Okafor/);

  expect(await screen.findByText('Called twice, no answer.')).toBeOnTheScreen();
  expect(screen.queryByText('Coach left 10 minutes late.')).not.toBeOnTheScreen();
});

it('is readable after a restart offline', async () => {
  addNote({ text: 'Coach left 10 minutes late.' });
  await screen.findByText('Tour note');
  await setAirplaneMode(server, true);

  await restartApp(`${tourPath}/manifest`);

  expect(await screen.findByText('Closed at 08:14 by Tiago Melo')).toBeOnTheScreen();
  expect(screen.getByText('Coach left 10 minutes late.')).toBeOnTheScreen();
});

it('shares the manifest as plain text', async () => {
  addNote({ guest_id: noShowGuest.id, new_status: 'checked_in', text: 'Joined at Queluz.' });
  addNote({ text: 'Coach left 10 minutes late.' });
  await screen.findByText('Tour note');

  await pressButton('Share manifest');
  await pressButton('Share as text');

  expect(adapters.shareText).toHaveBeenCalledWith(`Manifest: Sintra Palaces
Departure: Fri, 8 Jan 2027 · 09:30 (Lisbon time)
Closed: Fri, 8 Jan 2027 · 08:14 by Tiago Melo
As of: Fri, 8 Jan 2027 · 08:14
Checked in at close: 4 of 6 people
Bookings at close: 1 checked-in, 1 no-show, 0 rejected
With overrides: 6 people

Checked-in (2 bookings)
- Amara Okafor · R2HD8N · 2 people · Overridden (no-show at close)
- Chloé Dubois · W9PA3T · 4 people

Override notes
- Amara Okafor · No-show → Checked-in · Joined at Queluz. (Tiago Melo, Fri, 8 Jan 2027 · 08:14)
- Coach left 10 minutes late. (Tiago Melo, Fri, 8 Jan 2027 · 08:14)`);
});

it('omits overrides from the shared text when there is no note', async () => {
  await pressButton('Share manifest');
  await pressButton('Share as text');

  expect(adapters.shareText).toHaveBeenCalledWith(expect.not.stringMatching(/override/i));
});

it('reports a failure of the share sheet', async () => {
  spyOnErrorLog();
  adapters.shareText.mockRejectedValue(new Error('Share.share failed'));

  await pressButton('Share manifest');
  await pressButton('Share as text');

  expect(await screen.findByText('The manifest couldn’t be shared. Try again.')).toBeOnTheScreen();
});

it('offers no Reopen to a guide', async () => {
  await screen.findByRole('button', { name: 'Add override note' });

  expect(screen.queryByRole('button', { name: 'Reopen' })).not.toBeOnTheScreen();
});
