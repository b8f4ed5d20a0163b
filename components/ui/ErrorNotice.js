import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeErrorCode } from '../../lib/text/errors';
import { Notice } from './Notice';

/** Shows and announces an AppError, or nothing. `errorMessages` replaces the text of some error codes. */
export function ErrorNotice({ error, errorMessages, actions }) {
  const message = error ? (errorMessages?.[error.code] ?? describeErrorCode(error.code)) : null;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Notice tone="error" message={message} actions={actions} />;
}
