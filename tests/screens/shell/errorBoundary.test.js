import { screen } from '@testing-library/react-native';

import { PasskeyList } from '../../../components/settings/PasskeyList';
import { spyOnErrorLog } from '../../support/errorLog';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

jest.mock('../../../components/settings/PasskeyList', () => ({ PasskeyList: jest.fn() }));

beforeEach(() => {
  PasskeyList.mockImplementation(() => {
    throw new TypeError('render failed');
  });
  // React logs each error that a boundary catches.
  spyOnErrorLog();
});

it('replaces a screen that throws with an explanation', async () => {
  await renderApp(createFakeServer(), { initialUrl: '/account' });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to the tour list from a screen that always throws', async () => {
  await renderApp(createFakeServer(), { initialUrl: '/settings' });
  await pressButton(/Password and passkeys/);

  await pressButton('Try again');

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
});

it('logs the error of a screen that throws', async () => {
  await renderApp(createFakeServer(), { initialUrl: '/account' });

  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('"operation":"render"'));
});

it('returns to the tour list from a linked screen that always throws', async () => {
  await renderApp(createFakeServer(), { initialUrl: '/account' });

  await pressButton('Try again');

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
});
