import { useInactiveQueueWarnings } from '../../lib/hooks/session/useInactiveQueues';
import { Notice } from '../ui/Notice';

/** Other users' unsent changes on this device. */
export function InactiveQueueNotices() {
  return useInactiveQueueWarnings().map(({ key, ...noticeProps }) => (
    <Notice key={key} tone="warning" {...noticeProps} />
  ));
}
