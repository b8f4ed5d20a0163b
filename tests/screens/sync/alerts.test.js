import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openSync } from '../../../components/navigation';
import { buildConflictNotice } from '../../support/builders';
import {
  arrangeOpenTour,
  checkInOffline,
  renderGuestDetail,
  renderTourOverview,
} from '../../support/checkInScenario';
import { advanceTime, setAirplaneMode } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const DUPLICATE_MESSAGE = /^José Díaz was checked in by Tiago Melo at 08:14, before your 08:14 check-in/;

let server, tour, jose, mei;

beforeEach(() => {
  ({ server, tour, jose, mei } = arrangeOpenTour());
});

it('alerts the sender of a no-show that arrives after another phone’s check-in', async () => {
  await renderGuestDetail(server, jose);
  await setAirplaneMode(server, true);
  await pressButton('No-show');
  server.changeGuestStatus(jose, 'checked_in');

  await setAirplaneMode(server, false);

  expect(
    await screen.findByText(/by Tiago Melo at 08:14, so your 08:14 no-show didn’t apply/),
  ).toBeOnTheScreen();
});

it('alerts the user whose check-in is replaced by a later write', async () => {
  await renderGuestDetail(server, jose);
  await pressButton('Checked-in');
  server.changeGuestStatus(jose, 'rejected');

  server.addConflictNotice(
    buildConflictNotice(jose, { overwritten_status: 'checked_in', to_status: 'rejected' }),
  );

  expect(await screen.findByText('Your check-in was replaced')).toBeOnTheScreen();
  expect(
    screen.getByText('José Díaz was rejected by Tiago Melo at 08:14 (No valid ticket).'),
  ).toBeOnTheScreen();
});

describe('Sync with 12 alerts', () => {
  beforeEach(async () => {
    const guests = Array.from({ length: 12 }, () => server.addGuest(tour));
    for (const guest of guests) server.addConflictNotice(buildConflictNotice(guest));
    await renderApp(server, { initialUrl: '/sync' });
  });

  it('renders 10 at first', () => {
    expect(screen.getAllByText('Your check-in was replaced')).toHaveLength(10);
  });

  it('renders the rest on request', async () => {
    await pressButton('Show more (2 left)');

    expect(screen.getAllByText('Your check-in was replaced')).toHaveLength(12);
  });
});

describe('after a check-in in airplane mode', () => {
  let restartApp;

  beforeEach(async () => {
    ({ restartApp } = await renderTourOverview(server, tour));
    await checkInOffline(server, 'José Díaz');
  });

  it('names a guest whose booking was deleted', async () => {
    server.sendRequestAs(server.supervisor, 'DELETE', `/guests/${jose.id}`);

    await setAirplaneMode(server, false);
    await pressButton('A check-in wasn’t saved: José Díaz');

    expect(screen.getByText(/^José Díaz’s booking was deleted/)).toBeOnTheScreen();
  });

  it('clears the alert of a late check-in once it is recorded', async () => {
    server.closeTour(tour);
    server.addLateChange(jose, { actor_name: 'Marta Reis' });
    await pressButton('Back');
    await setAirplaneMode(server, false);
    await pressButton('A check-in synced too late: José Díaz');
    await pressButton('Record as override');

    await pressButton('Record 1 override');

    expect(await screen.findByText('1 override recorded')).toBeOnTheScreen();
    expect(screen.queryByText('A check-in synced too late')).not.toBeOnTheScreen();
  });

  it('shows a toast on a screen without alerts', async () => {
    server.changeGuestStatus(jose, 'checked_in');
    await pressButton('Back');
    await userEvent.press(await screen.findByLabelText('Settings'));
    await setAirplaneMode(server, false);

    await pressButton('Review');

    expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
  });

  it('summarizes several alerts on Tour list', async () => {
    await pressButton('Check in Mei Chen');
    server.changeGuestStatus(jose, 'checked_in');
    server.changeGuestStatus(mei, 'checked_in');
    await pressButton('Back');

    await setAirplaneMode(server, false);

    expect(await screen.findByText('2 changes need your attention')).toBeOnTheScreen();
  });

  describe('that another phone made first', () => {
    beforeEach(async () => {
      server.changeGuestStatus(jose, 'checked_in');
      await setAirplaneMode(server, false);
      await advanceTime(0);
    });

    it('announces the alert to screen readers', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Checked in twice: José Díaz');
    });

    it('shows the alert once', () => {
      expect(screen.getAllByText('Checked in twice: José Díaz')).toHaveLength(1);
    });

    it('says who was first', async () => {
      await pressButton('Checked in twice: José Díaz');

      expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
    });

    it('keeps the alert across a restart', async () => {
      await restartApp('/sync');

      expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
    });

    it('opens the guest from the alert', async () => {
      await pressButton('Checked in twice: José Díaz');

      await pressButton('View guest');

      expect(screen).toHavePathname(`/tours/${tour.id}/guests/${jose.id}`);
    });

    it('removes the alert on Dismiss', async () => {
      await pressButton('Checked in twice: José Díaz');

      await pressButton('Dismiss');

      expect(screen.getByText('All caught up')).toBeOnTheScreen();
    });

    it('closes an open sheet when another screen opens', async () => {
      await pressButton('Filter and sort');

      await act(async () => openSync());

      expect(screen.queryByText('Show only', { includeHiddenElements: true })).not.toBeOnTheScreen();
    });
  });
});
