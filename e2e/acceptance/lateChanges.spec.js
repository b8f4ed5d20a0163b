import { checkInGuest, getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { submitCloseForm } from '../support/manifestActions';
import { createSampleTour } from '../support/sampleTours';

test('the closing guide records a colleague’s late check-ins with one action', async ({
  partner,
  openApp,
}) => {
  const { tour } = await createSampleTour(partner);
  const offlinePage = await openApp({ user: partner.secondGuide, path: `/tours/${tour.id}` });
  await getButton(offlinePage, 'Scan').waitFor();
  await offlinePage.setAirplaneMode(true);
  await checkInGuest(offlinePage, 'Amara Okafor');
  await checkInGuest(offlinePage, 'Anna Müller');
  const page = await openApp({ user: partner.guide, path: `/tours/${tour.id}/close` });
  await submitCloseForm(page);
  await page.getByLabel('Checked in at close: 9 people').waitFor();
  await offlinePage.setAirplaneMode(false);
  await getButton(page, 'Review').click();

  await getButton(page, 'Record 2 overrides').click();

  await expect(page.getByLabel('With overrides: 13')).toBeVisible();
});
