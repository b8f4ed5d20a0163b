import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function submitSignInForm(partner, { username, password }) {
  await fillField('Partner code', partner.code);
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}
