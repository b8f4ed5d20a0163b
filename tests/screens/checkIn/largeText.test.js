import { screen } from '@testing-library/react-native';

import { arrangeOpenTour, renderTourOverview } from '../../support/checkInScenario';
import { setWindowDimensions } from '../../support/windowDimensions';

it.each([
  [390, 1, 0],
  [390, 2, 'auto'],
  [320, 1, 'auto'],
  [320, 2, '40%'],
])('at width %d and fontScale %d, a counter has the flexBasis %j', async (width, fontScale, flexBasis) => {
  const { server, tour } = arrangeOpenTour();
  setWindowDimensions({ width, fontScale });

  await renderTourOverview(server, tour);

  expect(screen.getByLabelText('Checked-in: 0 bookings')).toHaveStyle({ flexBasis });
});
