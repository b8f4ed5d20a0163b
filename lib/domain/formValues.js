/** Form values are JSON: text, numbers, null, and arrays of them. */
export function isSameValue(value, otherValue) {
  return JSON.stringify(value) === JSON.stringify(otherValue);
}

export function selectValues(values, isSelected) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => isSelected(name)));
}

export function hasValues(row, values) {
  return Object.keys(values).every((name) => isSameValue(row[name], values[name]));
}

/**
 * Returns the edits that a created `row` lacks, or null. `earlierValues` lists the values of the earlier
 * requests for it. A field that all requests share is no edit, even if the server generated or normalized it.
 */
export function selectUnsavedEdits(row, values, earlierValues) {
  const edits = selectValues(
    values,
    (name) =>
      !isSameValue(row[name], values[name]) &&
      earlierValues.some((sentValues) => !isSameValue(sentValues[name], values[name])),
  );
  return Object.keys(edits).length > 0 ? edits : null;
}
