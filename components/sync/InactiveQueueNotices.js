import { useInactiveQueues } from '../../lib/hooks/session/useInactiveQueues';
import { usePreference } from '../../lib/hooks/session/usePreference';
import { describeInactiveQueue } from '../../lib/text/inactiveQueues';
import { Notice } from '../ui/Notice';

/** Other users' unsent changes on this device, for one tour or, without `tourId`, for all. */
export function InactiveQueueNotices({ tourId }) {
  // The partner of the current session or, on Sign-in, of the last one.
  const [partnerCode] = usePreference('partnerCode');

  return useInactiveQueues(tourId).map(({ key, owner, actionCount }) => (
    <Notice
      key={key}
      tone="warning"
      icon="cloud-upload"
      {...describeInactiveQueue({ owner, actionCount, partnerCode })}
    />
  ));
}
