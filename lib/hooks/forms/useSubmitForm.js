import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import { describeErrorCode } from '../../text/errors';
import { useCommand } from '../ui/useCommand';

/**
 * A form whose fields are the entries of `schema`. A failed submit keeps the input.
 * `onSubmit(values, changedValues)` receives parsed values. A server error that names a field is shown
 * under that field; any other is returned as `submitError`. `onSuccess` may leave the screen.
 * `getConfirmation(changedValues)` may resolve to the texts of a dialog that must be confirmed first.
 */
export function useSubmitForm({ schema, defaultValues, getConfirmation, onSubmit, onSuccess }) {
  const fieldNames = Object.keys(schema.entries);
  const form = useForm({ defaultValues, resolver: valibotResolver(schema) });
  const { isDirty, dirtyFields } = form.formState;
  const [isSaved, setIsSaved] = useState(false);
  const [confirmation, setConfirmation] = useState(null);

  async function saveValues(values, { isConfirmed }) {
    const changedValues = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    const requiredConfirmation =
      getConfirmation && !isConfirmed ? await getConfirmation(changedValues) : null;
    setConfirmation(requiredConfirmation);
    if (requiredConfirmation) return;

    await onSubmit(values, changedValues);
    setIsSaved(true);
  }

  function showFieldError({ code, field }) {
    if (!fieldNames.includes(field)) return;
    form.setError(field, { type: code, message: describeErrorCode(code) }, { shouldFocus: true });
  }

  const { runCommand, isRunning, error } = useCommand(saveValues, { onError: showFieldError });

  // An effect runs after the discard guard is off, and never for a screen that the user has already left.
  const handleSuccess = useLatestCallback(() => onSuccess?.());
  useEffect(() => {
    if (isSaved) handleSuccess();
  }, [isSaved, handleSuccess]);

  return {
    control: form.control,
    setFocus: form.setFocus,
    setValue: form.setValue,
    submitForm: form.handleSubmit((values) => runCommand(values, { isConfirmed: false })),
    confirmation,
    confirmSubmit: form.handleSubmit((values) => runCommand(values, { isConfirmed: true })),
    cancelSubmit: () => setConfirmation(null),
    submitError: error && !fieldNames.includes(error.field) ? error : null,
    isSubmitting: isRunning,
    hasUnsavedChanges: isDirty && !isSaved,
  };
}
