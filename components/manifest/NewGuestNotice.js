import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { describeNewGuests } from '../../lib/text/manifest';
import { Notice } from '../ui/Notice';

/** Shows and announces the guests who became booked while Close manifest was open. */
export function NewGuestNotice({ newGuests }) {
  const message = describeNewGuests(newGuests);
  useAnnouncement(message);

  return <Notice tone="warning" message={message} />;
}
