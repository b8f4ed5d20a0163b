import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Removes the error `code` from `form` when `isCausePresent` turns false. */
export function useErrorCause(form, code, isCausePresent) {
  const clearError = useLatestCallback(form.clearError);

  useEffect(() => {
    if (!isCausePresent) clearError(code);
  }, [clearError, code, isCausePresent]);
}
