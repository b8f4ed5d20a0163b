import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import * as v from 'valibot';

import { isSaveUnconfirmed } from '../../domain/errors';
import { hasValues, isSameValue, selectValues } from '../../domain/formValues';
import { useCommand } from '../ui/useCommand';
import { useRecordValues } from './useRecordValues';
import { useSubmitError } from './useSubmitError';

/**
 * A form whose fields are the entries of `schema`. A failed submit keeps the input.
 *
 * @param {object} [options.recordValues] Replaces `defaultValues` in an editor. Untouched fields follow it.
 * @param {object} [options.fieldAliases] The form's field name, by API field name, where they differ.
 * @param {boolean} [options.isReadOnly] Locks the fields, which keep their input.
 * @param {Function} options.onSubmit Takes the parsed values and
 *   `{ changedValues, earlierValues, reportEarlierSave, choice }`. `earlierValues` lists the values of each
 *   unconfirmed save, and `reportEarlierSave()` records that one of them is stored. It may resolve to
 *   `{ confirmation }`, the texts of a dialog, and is then called again with the `choice` 'confirm' or
 *   'alternative'.
 * @param {Function} [options.isResultCurrent] Whether a result that is found later holds the given values.
 * @param {Function} [options.onSuccess] Takes the result of `onSubmit`, and may leave the screen.
 */
export function useSubmitForm({
  schema,
  recordValues,
  defaultValues = recordValues,
  fieldAliases,
  isReadOnly = false,
  onSubmit,
  isResultCurrent = () => true,
  onSuccess,
}) {
  const fieldNames = Object.keys(schema.entries);
  const form = useForm({ defaultValues, resolver: valibotResolver(schema) });
  const fieldValues = useWatch({ control: form.control });
  const [initialValues] = useState(defaultValues);
  const [save, setSave] = useState({ status: 'unsaved' });
  const [confirmation, setConfirmation] = useState(null);
  const [unconfirmedAttempts, setUnconfirmedAttempts] = useState([]);
  const latestAttemptRef = useRef(null);

  const savedValues = recordValues ?? initialValues;
  const earlierValues = unconfirmedAttempts.map((attempt) => attempt.values);
  const isEdited = (name) => !isSameValue(fieldValues[name], savedValues[name]);
  // The server may hold the value that was sent, so the field counts as changed whatever it shows.
  const isUnconfirmed = (name) => unconfirmedAttempts.some((attempt) => name in attempt.changedValues);
  const selectChanges = (values) => selectValues(values, (name) => isEdited(name) || isUnconfirmed(name));
  useRecordValues(form, savedValues, isUnconfirmed);

  function saveValues(values, choice) {
    const changedValues = selectChanges(values);
    latestAttemptRef.current = { values, changedValues };
    setConfirmation(null);
    const reportEarlierSave = () => setSave({ status: 'outdated' });
    return onSubmit(values, { changedValues, earlierValues, reportEarlierSave, choice });
  }

  function isScreenSaved(result) {
    const { success, output: values } = v.safeParse(schema, fieldValues);
    return (
      success &&
      hasValues(earlierValues.at(-1), selectChanges(values)) &&
      isResultCurrent(result, values, earlierValues)
    );
  }

  function handleResult(result, { isLate }) {
    if (result?.confirmation) setConfirmation(result.confirmation);
    else if (isLate && !isScreenSaved(result)) setSave({ status: 'outdated' });
    else setSave({ status: 'saved', result });
  }

  function handleError(error) {
    if (isSaveUnconfirmed(error)) setUnconfirmedAttempts([...unconfirmedAttempts, latestAttemptRef.current]);
  }

  const command = useCommand(saveValues, { onSuccess: handleResult, onError: handleError });
  const { submitError, clearError } = useSubmitError({ form, command, fieldNames, fieldAliases });

  // An effect runs after the discard guard is off, and never for a screen that the user has already left.
  const handleSuccess = useLatestCallback((result) => onSuccess?.(result));
  useEffect(() => {
    if (save.status === 'saved') handleSuccess(save.result);
  }, [save, handleSuccess]);

  const submitChoice = (choice) => form.handleSubmit((values) => command.runCommand(values, choice))();

  return {
    control: form.control,
    setFocus: form.setFocus,
    setValue: form.setValue,
    fieldValues,
    submitForm: () => submitChoice(null),
    confirmation,
    submitChoice,
    cancelSubmit: () => setConfirmation(null),
    submitError,
    clearError,
    isSubmitting: command.isRunning,
    isReadOnly,
    isLocked: command.isRunning || isReadOnly,
    /** 'unsaved', 'unconfirmed', 'saved', or 'outdated' when the save lacks later edits. */
    saveStatus: command.mayBeSaved ? 'unconfirmed' : save.status,
    hasUnsavedChanges: command.mayBeSaved || (save.status !== 'saved' && fieldNames.some(isEdited)),
  };
}
