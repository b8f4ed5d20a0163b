import { screen, userEvent, within } from '@testing-library/react-native';

import { advanceTime } from './deviceEvents';

/** Presses the button `name` of the dialog that has `title`. */
export async function pressDialogButton(title, name) {
  const dialog = await screen.findByLabelText(title);
  await userEvent.press(within(dialog).getByRole('button', { name }));
  await advanceTime(0);
}

export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}
