import { randomUUID } from 'node:crypto';

import { screen, userEvent, within } from '@testing-library/react-native';

import { advanceTime } from './deviceEvents';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses the button `name` of the dialog that has `title`. */
export async function pressDialogButton(title, name) {
  const dialog = await screen.findByLabelText(title);
  await userEvent.press(within(dialog).getByRole('button', { name }));
  await advanceTime(0);
}

export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function submitSignInForm(partner, { username }, password = randomUUID()) {
  await fillField('Partner code', partner.code);
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}
