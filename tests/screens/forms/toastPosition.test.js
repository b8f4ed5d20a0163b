import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Footer } from '../../../components/ui/Footer';
import { ToastHost } from '../../../components/ui/ToastHost';
import { hideToast, showToast } from '../../../lib/feedback/toasts';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';

function getRootView(Component) {
  return screen.UNSAFE_getByType(Component).findByType(View).children[0];
}

function emitLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

async function renderFormWithToast({ keyboardHeight }) {
  const keyboardState = { isVisible: keyboardHeight > 0, height: keyboardHeight };
  useKeyboardState.mockImplementation((selectValue) => selectValue(keyboardState));
  await renderApp(createFakeServer(), { initialUrl: '/account/password' });
  await screen.findByRole('button', { name: 'Save password' });
  act(() => showToast({ message: 'Passkey added' }));
  emitLayout(screen.getByText('Passkey added'), 56);
}

it('reserves the toast’s height in a form’s footer', async () => {
  await renderFormWithToast({ keyboardHeight: 0 });

  expect(screen.getByTestId('toast-placeholder')).toHaveStyle({ height: 56 });
});

it('restores the footer when the toast is hidden', async () => {
  await renderFormWithToast({ keyboardHeight: 0 });

  act(hideToast);

  expect(screen.queryByTestId('toast-placeholder')).not.toBeOnTheScreen();
});

it('keeps the toast above a submit button that the keyboard has raised', async () => {
  await renderFormWithToast({ keyboardHeight: 300 });

  emitLayout(getRootView(Footer), 148);

  expect(getRootView(ToastHost)).toHaveStyle({ bottom: 368 });
});
