import { test } from '../support/fixtures';
import { createOverrideNote } from '../support/manifestActions';
import { createSampleTour } from '../support/sampleTours';
import { auditScreen } from '../support/screenshots';
import { expectCenteredOnTablet } from '../support/tabletLayout';

// Each row is [screenName, path, loadedText]. The audit starts when loadedText is visible.
const ACCOUNT_SCREENS = [
  ['Staff accounts', '/staff', 'Marta Reis'],
  ['Settings', '/settings', 'Last synced'],
  ['Your account', '/account', 'No passkeys yet'],
  ['Sync', '/sync', 'All caught up'],
];
const OPEN_TOUR_SCREENS = [
  ['Tour list', '/', 'Sintra & Cabo da Roca'],
  ['Tour overview', '/tours/[tourId]', 'Amara Okafor'],
  ['Tour editor', '/tours/[tourId]/edit', 'Save tour'],
  ['Scanner', '/tours/[tourId]/scan', 'Hold a guest’s QR code in the frame'],
  ['Close manifest', '/tours/[tourId]/close', 'Amara Okafor'],
  ['Guest detail', '/tours/[tourId]/guests/[guestId]', 'By hand · Tiago Melo'],
  ['Guest editor', '/tours/[tourId]/guests/[guestId]/edit', 'Save guest'],
  ['Move booking', '/tours/[tourId]/guests/[guestId]/move', 'The booking is on this tour'],
  ['Guest pass', '/tours/[tourId]/guests/[guestId]/pass', 'Share image'],
];
const CLOSED_TOUR_SCREENS = [
  ['Manifest', '/tours/[tourId]/manifest', 'Train was delayed.'],
  ['Late changes', '/tours/[tourId]/late-changes', 'Amara Okafor'],
  ['Override note', '/tours/[tourId]/note', '0 / 500'],
];

function buildPath(pathTemplate, { tour, guestsByName }) {
  return pathTemplate.replace('[tourId]', tour.id).replace('[guestId]', guestsByName['Søren Lindqvist'].id);
}

async function auditLoadedScreen(page, loadedText) {
  await page.getByText(loadedText).filter({ visible: true }).waitFor();
  await auditScreen(page);
  await expectCenteredOnTablet(page);
}

test('Sign-in passes the axe and tablet audits', async ({ openApp }) => {
  const page = await openApp();

  await auditLoadedScreen(page, 'Ready for boarding');
});

for (const [screenName, path, loadedText] of ACCOUNT_SCREENS) {
  test(`${screenName} passes the axe and tablet audits`, async ({ partner, openApp }) => {
    const page = await openApp({ user: partner.supervisor, path });

    await auditLoadedScreen(page, loadedText);
  });
}

for (const [screenName, path, loadedText] of OPEN_TOUR_SCREENS) {
  test(`${screenName} passes the axe and tablet audits`, async ({ partner, openApp }) => {
    const sample = await createSampleTour(partner);

    const page = await openApp({ user: partner.supervisor, path: buildPath(path, sample) });

    await auditLoadedScreen(page, loadedText);
  });
}

for (const [screenName, path, loadedText] of CLOSED_TOUR_SCREENS) {
  test(`${screenName} passes the axe and tablet audits`, async ({ partner, openApp }) => {
    const sample = await createSampleTour(partner);
    await createOverrideNote(partner.guide, await partner.guide.api.closeTour(sample.tour.id));
    await partner.secondGuide.api.changeGuestStatus(sample.guestsByName['Amara Okafor'], 'checked_in');

    const page = await openApp({ user: partner.supervisor, path: buildPath(path, sample) });

    await auditLoadedScreen(page, loadedText);
  });
}
