import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressDialogButton } from '../../support/userActions';

const DISCARD_DIALOG_TITLE = 'Discard your changes?';

let server, tour, guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour({ name: 'Alfama Food Walk', departure_time: '14:15', capacity: 16 });
  guest = server.addGuest(tour, { party_size: 14 });
});

async function openTourEditor(editedTour = tour) {
  await renderApp(server, { user: server.supervisor });
  await act(async () => router.push(`/tours/${editedTour.id}/edit`));
}

async function deleteTour() {
  await pressButton(/^Delete tour/);
  await pressDialogButton('Delete Alfama Food Walk?', 'Delete tour');
}

describe('saving', () => {
  it('sends only the changed fields', async () => {
    await openTourEditor();
    await fillField('Departure time', '8.30');

    await pressButton('Save tour');

    const [request] = server.listRequests('PATCH /tours/{tour_id}');
    expect(request.body).toEqual({ departure_time: '08:30' });
  });

  it('says that sent passes show the old departure', async () => {
    await openTourEditor();

    await fillField('Departure time', '15:00');

    expect(screen.getByText(/^They still scan, but say .*14:15/)).toBeOnTheScreen();
  });

  it('shows the minimum when the capacity is below the booked people', async () => {
    server.refuseRequests('PATCH /tours/{tour_id}', 'capacity_exceeded', { field: 'capacity' });
    await openTourEditor();
    await fillField('Capacity', '12');

    await pressButton('Save tour');

    expect(await screen.findByText('14 people are already booked. Enter 14 or more.')).toBeOnTheScreen();
  });
});

describe('copying', () => {
  async function openCopyForm() {
    await pressButton('Tour details');
    await pressButton('Copy tour');
  }

  async function renderCopyForm(sourceTour) {
    await renderApp(server, { user: server.supervisor });
    await act(async () => router.push(`/tours/${sourceTour.id}`));
    await openCopyForm();
  }

  it('creates an open tour with the details of a closed one on the next day', async () => {
    server.closeTour(tour);
    await renderCopyForm(tour);

    await pressButton('Save tour');

    await screen.findByText('Tour created');
    expect(server.database.tours[1]).toMatchObject({
      name: 'Alfama Food Walk',
      departure_at: '2027-01-09T14:15:00.000Z',
      meeting_point: 'Rossio Square',
      capacity: 16,
      status: 'open',
    });
  });

  it('goes back to Tour list from a copy of a copy', async () => {
    await renderCopyForm(tour);
    await pressButton('Save tour');
    await openCopyForm();
    await pressButton('Save tour');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('proposes today for a copy of a past tour', async () => {
    await renderCopyForm(server.addTour({ tour_date: '2027-01-04' }));

    expect(await screen.findByRole('button', { name: 'Date: Fri, 8 Jan' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('returns to a tour list without the tour', async () => {
    await openTourEditor();

    await deleteTour();

    expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
    expect(server.database.tours).toEqual([]);
  });

  it('says why it is not possible when a guest is checked in', async () => {
    server.changeGuestStatus(guest, 'checked_in');

    await openTourEditor();

    expect(screen.getByRole('button', { name: /Not possible while 1 booking is checked in/ })).toBeDisabled();
  });

  it('says why it is not possible when the manifest is closed', async () => {
    server.closeTour(tour);

    await openTourEditor();

    expect(
      screen.getByRole('button', { name: /Not possible, because the manifest is closed/ }),
    ).toBeDisabled();
  });

  describe('with a booking that has not reached this phone', () => {
    beforeEach(async () => {
      await openTourEditor();
      server.dropSocketMessages();
      server.addGuest(tour);
      await deleteTour();
    });

    it('keeps the tour and counts that booking', () => {
      expect(screen.getByText(/^Not deleted yet/)).toBeOnTheScreen();
      expect(screen.getByText(/^The tour and its 2 bookings are removed/)).toBeOnTheScreen();
      expect(server.database.tours).toHaveLength(1);
    });

    it('deletes after a second confirmation', async () => {
      await pressDialogButton('Delete Alfama Food Walk?', 'Delete tour');

      expect(server.database.tours).toEqual([]);
    });
  });

  it('shows the refusal when a check-in has not reached this phone', async () => {
    await openTourEditor();
    server.refuseRequests('DELETE /tours/{tour_id}', 'tour_has_checked_in_guests');

    await deleteTour();

    expect(
      await screen.findByText('This tour can’t be deleted, because a guest is checked in.'),
    ).toBeOnTheScreen();
  });
});

it('closes an unedited form without a confirmation dialog', async () => {
  await openTourEditor();

  await pressButton('Close');

  expect(screen).toHavePathname('/');
});

describe('leaving an edited form', () => {
  beforeEach(async () => {
    await openTourEditor();
    await fillField('Capacity', '20');
  });

  it.each([
    ['Close', () => pressButton('Close')],
    ['the system back action', () => act(async () => router.back())],
  ])('asks first on %s', async (_, leaveForm) => {
    await leaveForm();

    expect(await screen.findByText(DISCARD_DIALOG_TITLE)).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('20');
  });

  it('leaves without saving on "Discard"', async () => {
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(tour.capacity).toBe(16);
  });

  it.each([
    ['a save', () => pressButton('Save tour')],
    ['a delete', deleteTour],
  ])('does not ask after %s', async (_, finishEditing) => {
    await finishEditing();

    expect(screen).toHavePathname('/');
    expect(screen.queryByText(DISCARD_DIALOG_TITLE)).not.toBeOnTheScreen();
  });
});
