import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { describeErrorCode } from '../../lib/text/errors';
import { Notice } from './Notice';

/** Shows and announces an AppError, or nothing. `errorMessages` replaces the text of some error codes. */
export function ErrorNotice({ error, errorMessages, actions }) {
  const message = error ? (errorMessages?.[error.code] ?? describeErrorCode(error.code)) : null;
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Notice
      tone={error.code === 'save_unconfirmed' ? 'warning' : 'error'}
      message={message}
      actions={actions}
    />
  );
}
