import { useState } from 'react';

import { useSilentDevices } from '../../lib/hooks/checkIn/useSilentDevices';
import { useClock } from '../../lib/hooks/session/useClock';
import { useInactiveQueueWarnings } from '../../lib/hooks/session/useInactiveQueues';
import { formatCount } from '../../lib/text/counts';
import { describeFutureTour, describeSilentDevice } from '../../lib/text/manifest';
import { Notice } from '../ui/Notice';

/** The reasons not to close `tour` yet. With `isCompact`, several collapse into one notice. */
export function CloseWarnings({ tour, isCompact }) {
  const clock = useClock();
  const silentDevices = useSilentDevices(tour);
  const queueWarnings = useInactiveQueueWarnings(tour.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const warnings = [
    tour.tour_date > clock.today && { key: 'date', icon: 'calendar', ...describeFutureTour(tour) },
    ...silentDevices.map((device) => ({
      key: device.device_id,
      icon: 'cloud-offline',
      ...describeSilentDevice(device, clock),
    })),
    ...queueWarnings,
  ].filter(Boolean);

  if (isCompact && warnings.length > 1 && !isExpanded) {
    return (
      <Notice
        tone="warning"
        icon={warnings[0].icon}
        title={warnings[0].title}
        message={formatCount(warnings.length - 1, 'more warning')}
        inlineAction={{ label: 'Show', onPress: () => setIsExpanded(true) }}
      />
    );
  }
  return warnings.map(({ key, ...noticeProps }) => <Notice key={key} tone="warning" {...noticeProps} />);
}
