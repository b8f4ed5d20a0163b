import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { useMinutesUntil } from '../../lib/hooks/ui/useMinutesUntil';
import { describeErrorCode, formatThrottleMessage } from '../../lib/text/errors';
import { Notice } from './Notice';

function AnnouncedNotice(noticeProps) {
  useAnnouncement(noticeProps.message);
  return <Notice {...noticeProps} />;
}

function ThrottleNotice({ retryAtMs }) {
  const minuteCount = useMinutesUntil(retryAtMs);
  if (minuteCount === 0) return null;
  return <AnnouncedNotice tone="error" message={formatThrottleMessage(minuteCount)} />;
}

/** Shows and announces an AppError, or nothing. `errorMessages` replaces the text of some error codes. */
export function ErrorNotice({ error, errorMessages, actions }) {
  if (!error) return null;
  if (error.code === 'too_many_attempts' && error.retryAtMs) {
    return <ThrottleNotice retryAtMs={error.retryAtMs} />;
  }
  return (
    <AnnouncedNotice
      tone={error.code === 'save_unconfirmed' ? 'warning' : 'error'}
      message={errorMessages?.[error.code] ?? describeErrorCode(error.code)}
      actions={actions}
    />
  );
}
