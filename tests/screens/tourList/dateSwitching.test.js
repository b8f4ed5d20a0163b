import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, setAirplaneMode, setAppState } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
  server.addTour({ name: 'Douro Valley', tour_date: '2027-01-05' });
  server.addTour({ name: 'Fado Night', tour_date: '2027-01-08', departure_time: '23:50' });
  server.addTour({ name: 'Carnival Walk', tour_date: '2027-02-09' });
});

async function selectDay(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

async function resumeAppAt(instant) {
  await setAppState('background');
  jest.setSystemTime(new Date(instant));
  await setAppState('active');
  await advanceTime(0);
}

it('marks the days of the week that have tours', async () => {
  await renderApp(server);

  const labels = screen.getAllByLabelText(/has tours$/).map((day) => day.props.accessibilityLabel);

  expect(labels).toEqual(['Tuesday, 5 January, has tours', 'Friday, 8 January, today, has tours']);
});

it('shows the tours of a day selected in the week strip', async () => {
  await renderApp(server);

  await selectDay(/^Tuesday, 5 January/);

  expect(await screen.findByText('Douro Valley')).toBeOnTheScreen();
});

it('shows the tours of a day selected in the month view', async () => {
  await renderApp(server);

  await pressButton('Choose a date');
  await pressButton('Next month');
  await selectDay('Tuesday, 9 February, has tours');

  expect(await screen.findByText('Carnival Walk')).toBeOnTheScreen();
});

it('returns to today in one tap', async () => {
  await renderApp(server);
  await selectDay(/^Tuesday, 5 January/);

  await pressButton('Today');

  expect(screen.getByText('Today, 8 Jan')).toBeOnTheScreen();
});

it('links an empty date to the next date that has tours', async () => {
  await renderApp(server);
  await selectDay('Sunday, 10 January');
  await screen.findByText('No tours for this date.');

  await pressButton('Go to 9 February');

  expect(await screen.findByText('Carnival Walk')).toBeOnTheScreen();
});

it('says that an uncached date is unavailable offline', async () => {
  await renderApp(server);
  await setAirplaneMode(server, true);

  await selectDay(/^Tuesday, 5 January/);

  expect(await screen.findByText('This date isn’t on your phone')).toBeOnTheScreen();
});

it('does not show a late response under another date', async () => {
  await renderApp(server);
  server.delayResponses('GET /tours', 3000, { times: 1 });
  await selectDay(/^Tuesday, 5 January/);

  await selectDay('Wednesday, 6 January');
  await advanceTime(3000);

  expect(screen.getByText('No tours for this date.')).toBeOnTheScreen();
});

it('keeps the date after a return from a tour', async () => {
  await renderApp(server);
  await selectDay(/^Tuesday, 5 January/);
  await pressButton(/Douro Valley/);

  await pressButton('Back');

  expect(await screen.findByText('Tue, 5 Jan')).toBeOnTheScreen();
});

describe('after midnight', () => {
  it('opens on the new day when it was left on today', async () => {
    await renderApp(server);

    await resumeAppAt('2027-01-09T00:05:00Z');

    expect(screen.getByText('Today, 9 Jan')).toBeOnTheScreen();
  });

  it('follows the date once a selected day has become today', async () => {
    await renderApp(server);
    await selectDay('Saturday, 9 January');
    await resumeAppAt('2027-01-09T07:00:00Z');

    await resumeAppAt('2027-01-10T07:00:00Z');

    expect(screen.getByText('Today, 10 Jan')).toBeOnTheScreen();
  });

  it('lists an open tour of yesterday', async () => {
    await renderApp(server);

    await resumeAppAt('2027-01-09T00:05:00Z');

    expect(screen.getByText('Still open from yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Fado Night')).toBeOnTheScreen();
  });

  it('stays on an open Tour overview', async () => {
    await renderApp(server);
    await pressButton(/Fado Night/);

    await resumeAppAt('2027-01-09T00:05:00Z');

    expect(screen.getByText('Yesterday 23:50 · Rossio Square')).toBeOnTheScreen();
  });
});
