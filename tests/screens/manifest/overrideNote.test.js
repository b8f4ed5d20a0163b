import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '../../support/deviceEvents';
import { arrangeClosedTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

const NOTES_ROUTE = 'POST /manifests/{manifest_id}/notes';

let server, tourPath, noShowGuest, addNote, reopenTour;

async function submitNote(text = 'Joined at the Queluz stop.') {
  await fillField('What happened?', text);
  await pressButton('Add note');
}

beforeEach(async () => {
  ({ server, tourPath, noShowGuest, addNote, reopenTour } = arrangeClosedTour());
  await renderApp(server, { initialUrl: `${tourPath}/manifest` });
  await pressButton('Add override note');
});

it('shows the departure before the tour name', () => {
  expect(screen.getByText('Today 09:30 · Sintra Palaces')).toBeOnTheScreen();
});

it('adds a note about the whole tour to the manifest', async () => {
  await submitNote('Coach late');

  expect(await screen.findByText('Tour note')).toBeOnTheScreen();
  expect(screen.getByText('Coach late')).toBeOnTheScreen();
  expect(screen.getByText('08:14 · Marta Reis')).toBeOnTheScreen();
});

it.each([
  [9, 'Say what happened in at least 10 characters.'],
  [501, 'Use 500 characters or fewer.'],
])('refuses a text of %i characters', async (length, errorMessage) => {
  await submitNote('a'.repeat(length));

  expect(await screen.findByText(errorMessage)).toBeOnTheScreen();
  expect(server.listRequests(NOTES_ROUTE)).toEqual([]);
});

it('counts the code points of the trimmed text', async () => {
  await fillField('What happened?', '  Late 🚌 ');

  expect(screen.getByText('6 / 500')).toBeOnTheScreen();
});

it('says when no guest matches the search', async () => {
  await fillField('Guest (optional)', 'Kowalski');

  expect(screen.getByText(/^No guest matches/)).toBeOnTheScreen();
});

it('keeps the text when the server is unreachable', async () => {
  await setAirplaneMode(server, true);

  await submitNote('Coach left 10 minutes late.');

  expect(await screen.findByText(/^Couldn’t confirm that this was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Coach left 10 minutes late.');
});

it('locks the form and keeps its text when the tour is reopened', async () => {
  await fillField('What happened?', 'Coach left late.');

  reopenTour();

  await screen.findByText('This tour has been reopened');
  expect(screen.getByRole('button', { name: 'Add note' })).toBeDisabled();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Coach left late.');
});

it('explains the refusal when a reopening has not reached this phone', async () => {
  server.refuseRequests(NOTES_ROUTE, 'tour_not_closed');

  await submitNote();

  expect(await screen.findByText(/^This tour has been reopened/)).toBeOnTheScreen();
});

it('asks before it discards a typed text', async () => {
  await fillField('What happened?', 'Coach left');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('with a guest and a new status', () => {
  beforeEach(async () => {
    await fillField('Guest (optional)', 'okafor');
    await pressButton(/Amara Okafor/);
    await pressRadio('Checked-in');
  });

  it('locks the guest when the tour is reopened', async () => {
    reopenTour();

    await screen.findByText('This tour has been reopened');
    expect(screen.getByRole('button', { name: /Remove from this note/ })).toBeDisabled();
  });

  it('offers every status but the current one', () => {
    const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);

    expect(labels).toEqual(['No change', 'Checked-in', 'Rejected', 'Booked']);
  });

  it('lists the status change on the manifest', async () => {
    await submitNote();

    expect(await screen.findByLabelText('Changed from No-show to Checked-in')).toBeOnTheScreen();
  });

  it('omits new_status when the guest is removed', async () => {
    await pressButton(/Remove from this note/);

    await submitNote();

    expect(server.database.notes).toMatchObject([{ guest_id: null, new_status: null }]);
  });

  it('says when another phone has already set that status', async () => {
    server.refuseRequests(NOTES_ROUTE, 'status_unchanged', { field: 'new_status' });
    addNote({ guest_id: noShowGuest.id, new_status: 'checked_in' });
    await screen.findByLabelText(/^Amara Okafor, Checked-in/);

    await submitNote();

    expect(await screen.findByText(/^The guest already has this status/)).toBeOnTheScreen();
  });
});

describe('a guest who is typed but not tapped', () => {
  it('is used when there is one match', async () => {
    await fillField('Guest (optional)', 'amara okafor');

    await submitNote();

    expect(server.database.notes).toMatchObject([{ guest_id: noShowGuest.id }]);
  });

  it('blocks the note when nobody matches', async () => {
    await fillField('Guest (optional)', 'Zebedee');

    await submitNote();

    expect(await screen.findByText(/^No guest matches\. Correct the name/)).toBeOnTheScreen();
    expect(server.database.notes).toEqual([]);
  });

  it('asks which one when several match', async () => {
    server.addGuest({ id: noShowGuest.tour_id }, { full_name: 'Amara Okafor' });
    await fillField('Guest (optional)', 'Amara Okafor');

    await submitNote();

    expect(await screen.findByText(/^Several guests match/)).toBeOnTheScreen();
  });
});
