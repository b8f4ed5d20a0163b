import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { selectUnsavedEdits } from '../../domain/formValues';
import { useSubmitForm } from './useSubmitForm';

/**
 * A useSubmitForm that creates one row. Every submit sends the same `identity`, so a retry gets the row of the
 * first request that arrived, and the edits since then are applied to it.
 *
 * @param {Function} options.createRow Takes the identity and the values, and resolves to the stored row.
 * @param {Function} options.updateRow Takes the stored row, the edits and `{ values, createAnotherRow }`, and
 *   resolves to the updated row.
 * @param {Function} [options.getStoredValues] Converts a stored row to the form's values, where they differ.
 * @param {Function} [options.describeConflict] Takes the stored row and the values. When they may be meant as
 *   another row, it returns the texts of a dialog, whose alternative creates that row.
 */
export function useCreateForm({
  createIdentity = () => ({ id: randomUUID() }),
  createRow,
  updateRow,
  getStoredValues = (row) => row,
  describeConflict,
  ...formOptions
}) {
  const [identity, setIdentity] = useState(createIdentity);

  function createAnotherRow(values) {
    const newIdentity = createIdentity();
    setIdentity(newIdentity);
    return createRow(newIdentity, values);
  }

  async function saveRow(values, { earlierValues, reportEarlierSave, choice }) {
    if (choice === 'alternative') return createAnotherRow(values);

    const row = await createRow(identity, values);
    const edits = selectUnsavedEdits(getStoredValues(row), values, earlierValues);
    if (!edits) return row;
    reportEarlierSave();
    const confirmation = choice === 'confirm' ? null : describeConflict?.(row, values);
    return confirmation ? { confirmation } : updateRow(row, edits, { values, createAnotherRow });
  }

  const form = useSubmitForm({
    ...formOptions,
    onSubmit: saveRow,
    isResultCurrent: (row, values, earlierValues) =>
      !selectUnsavedEdits(getStoredValues(row), values, earlierValues),
  });
  return { form, identity };
}
