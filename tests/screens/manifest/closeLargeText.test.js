import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../support/deviceEvents';
import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { setWindowDimensions } from '../../support/windowDimensions';

beforeEach(async () => {
  const { server, tour, tourPath } = arrangePartlyCheckedInTour();
  setWindowDimensions({ fontScale: 2 });
  await renderApp(server, { initialUrl: `${tourPath}/close` });
  await screen.findByLabelText('Type CLOSE to confirm');
  server.addGuest(tour, { full_name: 'Haruto Sato' });
  await advanceTime(0);
});

it('replaces the counters with one line', () => {
  expect(screen.getByText('Bookings: 1 checked-in, 0 no-show, 0 rejected')).toBeOnTheScreen();
});

it('caps the text size of the footer’s notice', () => {
  expect(screen.getByText('1 new booking on this list')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

it('announces the name that the short notice omits', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Haruto Sato is new on this list. Check it, then type CLOSE.',
  );
});
