import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { describeErrorCode } from '../../lib/text/errors';
import { Notice } from './Notice';

/** Shows and announces an AppError, or nothing. `errorMessages` replaces the text of some error codes. */
export function ErrorNotice({ error, errorMessages, actions }) {
  const message = error ? (errorMessages?.[error.code] ?? describeErrorCode(error.code)) : null;
  useAnnouncement(message);

  return message && <Notice tone="error" message={message} actions={actions} />;
}
