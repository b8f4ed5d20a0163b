import { useSilentDevices } from '../../lib/hooks/checkIn/useSilentDevices';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatTimestampPhrase } from '../../lib/text/dates';
import { Notice } from '../ui/Notice';

export function SilentDeviceNotices({ tour }) {
  const clock = useClock();

  return useSilentDevices(tour).map(({ device_id, actor_name, last_seen_at }) => (
    <Notice
      key={`${device_id} ${actor_name}`}
      tone="warning"
      icon="cloud-offline"
      title={`${actor_name}’s phone last synced ${formatTimestampPhrase(last_seen_at, clock)}`}
      message="It may hold check-ins. Ask them to open the app with a signal."
    />
  ));
}
