import { screen } from '@testing-library/react-native';

import { UNDO_TIMEOUT_MS } from '../../../lib/domain/pendingActions';
import { arrangeOpenTour, checkInOffline, renderTourOverview } from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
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

describe('the subtitle of an unsent check-in at fontScale 2', () => {
  beforeEach(async () => {
    const { server, tour } = arrangeOpenTour();
    server.addGuest(tour, { full_name: 'Rui Dias', party_size: 7 });
    setWindowDimensions({ fontScale: 2 });
    await renderTourOverview(server, tour);
    await checkInOffline(server, 'Rui Dias');
  });

  it('is only the party size beside Undo', () => {
    expect(screen.getByText('7 people')).toBeOnTheScreen();
  });

  it('is only the sync state after Undo has expired', async () => {
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });
});
