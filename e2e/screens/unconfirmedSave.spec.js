import { getField } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { dropNextResponse, getUnconfirmedNotice } from '../support/lostResponse';
import { captureScreen } from '../support/screenshots';

test('a new guest whose response is lost', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour({ name: 'Sintra & Cabo da Roca' });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/new` });
  await getField(page, 'Full name').fill('Søren Lindqvist');
  await getField(page, 'Phone (optional)').fill('07911 123456');
  await captureScreen(page, 'guest-editor-national-phone');

  await dropNextResponse(page, '/guests');
  await getButton(page, 'Save and show QR code').click();
  await expect(getUnconfirmedNotice(page)).toBeVisible();
  await captureScreen(page, 'unconfirmed-save');

  await getButton(page, 'Close').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'unconfirmed-discard');

  await getButton(page, 'Keep editing').click();
  await getField(page, 'Full name').fill('Niamh Mulligan');
  await page.setAirplaneMode(false);
  await expect(page.getByText('Your latest edits aren’t saved yet.')).toBeVisible();
  await captureScreen(page, 'unconfirmed-edited');

  await getButton(page, 'Save and show QR code').click();
  await expect(getButton(page, 'Add as another guest')).toBeVisible();
  await captureScreen(page, 'unconfirmed-another-guest');
});

test('a note that is edited after a lost response', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: 'Sintra & Cabo da Roca' });
  const manifest = await api.closeTour(tour.id);
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/note` });
  await getField(page, 'What happened?').fill('Coach left 10 minutes late');
  await dropNextResponse(page, `/manifests/${manifest.id}/notes`);
  await getButton(page, 'Add note').click();
  await expect(getUnconfirmedNotice(page)).toBeVisible();

  await getField(page, 'What happened?').fill('Coach left 20 minutes late');
  await page.setAirplaneMode(false);
  await getButton(page, 'Add note').click();
  await expect(getButton(page, 'Add a second note')).toBeVisible();
  await captureScreen(page, 'unconfirmed-second-note');
});
