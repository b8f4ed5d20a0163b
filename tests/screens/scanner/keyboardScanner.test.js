import { fireEvent, screen } from '@testing-library/react-native';

import { formatQrPayload } from '../../../lib/domain/qrPayload';
import { arrangeOpenTour, renderTourOverview } from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
import { playSound } from '../../support/mocks/expoAudio';
import { renderApp } from '../../support/renderApp';
import { getScanBanner } from '../../support/scannerActions';

let server, tour, ana;

beforeEach(() => {
  ({ server, tour, ana } = arrangeOpenTour());
});

async function typePass(guest) {
  const text = formatQrPayload(guest);
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing', { nativeEvent: { text } });
  await advanceTime(0);
}

describe('in Tour overview', () => {
  it('plays the tone of each result', async () => {
    await renderTourOverview(server, tour);

    await typePass(ana);
    await typePass(ana);

    expect(playSound.mock.calls).toEqual([['scan-success.wav'], ['scan-warning.wav']]);
  });

  it('removes the banner when a search starts', async () => {
    await renderTourOverview(server, tour);
    await typePass(ana);

    fireEvent.changeText(screen.getByRole('searchbox'), 'mei');
    await advanceTime(0);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('in day search', () => {
  const renderDaySearch = () => renderApp(server, { initialUrl: `/tours/search?date=${tour.tour_date}` });

  it('checks the guest in and names their tour', async () => {
    await renderDaySearch();

    await typePass(ana);

    expect(getScanBanner()).toHaveTextContent(/Ana de la Cruz.*Checked in.*Today 09:30 · Sintra Palaces/);
    expect(ana.status).toBe('checked_in');
  });

  it('refuses a pass of another day', async () => {
    const guest = server.addGuest(server.addTour({ tour_date: '2027-01-09' }));
    await renderDaySearch();

    await typePass(guest);

    expect(getScanBanner()).toHaveTextContent(/Not on this day.*José Díaz.*Tomorrow/);
    expect(guest.status).toBe('booked');
  });
});
