import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { arrangeOpenTour, renderGuestDetail } from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

let server, ana, keyboardState;

beforeEach(async () => {
  keyboardState = { isVisible: false, height: 300 };
  useKeyboardState.mockImplementation((selectValue) => selectValue(keyboardState));
  ({ server, ana } = arrangeOpenTour());
  await renderGuestDetail(server, ana);
});

it('rejects with a common reason', async () => {
  await pressButton('Rejected');

  await pressRadio('Safety concern');
  await pressButton('Reject guest');

  expect(ana).toMatchObject({ status: 'rejected', reject_reason: 'Safety concern' });
});

it('rejects with a typed reason', async () => {
  await pressButton('Rejected');

  await fillField('Reason', ' Voucher already used ');
  await pressButton('Reject guest');

  expect(ana).toMatchObject({ status: 'rejected', reject_reason: 'Voucher already used' });
});

it('refuses a reason of fewer than 3 characters', async () => {
  await pressButton('Rejected');

  await fillField('Reason', 'ID ');
  await pressButton('Reject guest');

  expect(screen.getByText('Choose a reason, or type at least 3 characters.')).toBeOnTheScreen();
  expect(ana.status).toBe('booked');
});

it('closes the reject form on submit when another phone has already rejected the guest', async () => {
  await pressButton('Rejected');
  await fillField('Reason', 'No valid ID');
  server.changeGuestStatus(ana, 'rejected');
  await advanceTime(0);

  await pressButton('Reject guest');

  expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen();
});

it('hides the common reasons while the keyboard is open', async () => {
  await pressButton('Rejected');

  keyboardState.isVisible = true;
  await fillField('Reason', 'Voucher');

  expect(screen.queryByText('Safety concern')).not.toBeOnTheScreen();
});

it('restores a typed reason when the sheet is opened again', async () => {
  await pressButton('Rejected');
  await fillField('Reason', 'Voucher already used');
  await pressButton('Cancel');

  await pressButton('Rejected');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Voucher already used');
});

it('hides the screen behind the sheet from screen readers', async () => {
  await pressButton('Rejected');

  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});
