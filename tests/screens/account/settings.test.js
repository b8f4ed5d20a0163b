import { screen, userEvent } from '@testing-library/react-native';
import { Appearance, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../../../lib/theme';
import { setAppState } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { locationPermission } from '../../support/mocks/expoLocation';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressRadio } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

function renderSettings(preferences) {
  return renderApp(server, { initialUrl: '/settings', preferences });
}

async function pressSwitch(name) {
  await userEvent.press(await screen.findByText(name));
}

describe('theme', () => {
  beforeEach(() => {
    useColorScheme.mockReturnValue('dark');
  });

  it('follows the system by default', async () => {
    await renderSettings();

    expect(screen.getByText('Marta Reis')).toHaveStyle({ color: DARK_THEME.colors.text });
  });

  it('keeps the chosen theme after a restart', async () => {
    const { restartApp } = await renderSettings();
    await pressRadio('Light');

    await restartApp('/settings');

    expect(screen.getByText('Marta Reis')).toHaveStyle({ color: LIGHT_THEME.colors.text });
  });

  it.each([
    ['Dark', 'dark'],
    ['System', 'unspecified'],
  ])('applies the choice %s as the native color scheme %s', async (label, expectedColorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderSettings({ themeMode: 'light' });

    await pressRadio(label);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
  });
});

it('keeps scan sounds off after a restart', async () => {
  const { restartApp } = await renderSettings();
  await pressSwitch('Scan sounds');

  await restartApp('/settings');

  expect(screen.getByRole('switch', { name: 'Scan sounds' })).not.toBeChecked();
});

describe('location stamps', () => {
  const getLocationSwitch = () => screen.getByRole('switch', { name: 'Location stamps' });

  async function changePermissionInBackground(status) {
    await setAppState('background');
    locationPermission.status = status;
    await setAppState('active');
  }

  beforeEach(() => {
    locationPermission.status = 'undetermined';
  });

  it('is off and asks for no permission when only another user has turned it on', async () => {
    await renderSettings({ locationUserIds: [server.secondGuide.id] });

    expect(getLocationSwitch()).not.toBeChecked();
    expect(locationPermission.status).toBe('undetermined');
  });

  it('turns on when the permission is granted', async () => {
    await renderSettings();

    await pressSwitch('Location stamps');

    expect(getLocationSwitch()).toBeChecked();
  });

  it('turns off without asking for the permission', async () => {
    await renderSettings({ locationUserIds: [server.guide.id] });

    await pressSwitch('Location stamps');

    expect(getLocationSwitch()).not.toBeChecked();
    expect(locationPermission.status).toBe('undetermined');
  });

  it('stays off and explains a denial', async () => {
    locationPermission.promptResult = 'denied';
    await renderSettings();

    await pressSwitch('Location stamps');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(getLocationSwitch()).not.toBeChecked();
  });

  it('links to the system settings after the permission is revoked', async () => {
    locationPermission.status = 'granted';
    const { adapters } = await renderSettings({ locationUserIds: [server.guide.id] });
    await changePermissionInBackground('denied');

    await pressButton('Open Settings');

    expect(adapters.openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the explanation once the system settings grant the permission', async () => {
    locationPermission.status = 'denied';
    await renderSettings({ locationUserIds: [server.guide.id] });

    await changePermissionInBackground('granted');

    expect(screen.queryByText('Location access is off')).not.toBeOnTheScreen();
  });
});
