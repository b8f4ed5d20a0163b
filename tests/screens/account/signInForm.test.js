import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

beforeEach(() => renderApp(createFakeServer(), { user: null }));

it('tells password managers which fields to fill', () => {
  expect(screen.getByLabelText('Partner code')).toHaveProp('autoComplete', 'off');
  expect(screen.getByLabelText('Username')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

it('names each empty field', async () => {
  await pressButton('Sign in');

  expect(await screen.findByText('Enter your partner code.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a username.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});
