import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { describeFieldError } from '../../text/errors';

// Refusals of the input as a whole, which any edit may correct.
const INPUT_ERROR_CODES = ['invalid_credentials', 'invalid_input'];

/** Shows the error of `command` under the field that it names. Any other error is `submitError`. */
export function useSubmitError({ form, command, fieldNames, fieldAliases }) {
  const { subscribe, setError, getFieldState, clearErrors } = form;
  const { error } = command;
  const fieldName = fieldNames.find((name) => name === (fieldAliases?.[error?.field] ?? error?.field));

  // An effect runs after the fields are unlocked. A locked field takes no focus.
  useEffect(() => {
    if (!fieldName) return;
    const message = describeFieldError(error.code, fieldName);
    setError(fieldName, { type: error.code, message }, { shouldFocus: true });
  }, [error, fieldName, setError]);

  const handleEdit = useLatestCallback(() => {
    if (!fieldName && INPUT_ERROR_CODES.includes(error?.code)) command.clearError(error.code);
  });
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && handleEdit() }),
    [subscribe, handleEdit],
  );

  function clearError(code) {
    command.clearError(code);
    if (fieldName && getFieldState(fieldName).error?.type === code) clearErrors(fieldName);
  }

  return { submitError: fieldName ? null : error, clearError };
}
