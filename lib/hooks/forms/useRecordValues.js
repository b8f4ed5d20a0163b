import { useLayoutEffect, useRef } from 'react';

import { isSameValue } from '../../domain/formValues';

/** Copies each change of `recordValues` into its field, unless the user has edited it or `isPinned(name)`. */
export function useRecordValues({ getValues, setValue, clearErrors }, recordValues, isPinned) {
  const previousValuesRef = useRef(recordValues);

  useLayoutEffect(() => {
    const previousValues = previousValuesRef.current;
    previousValuesRef.current = recordValues;

    for (const [name, value] of Object.entries(recordValues)) {
      const isUntouched = isSameValue(getValues(name), previousValues[name]) && !isPinned(name);
      if (isUntouched && !isSameValue(value, previousValues[name])) {
        setValue(name, value);
        clearErrors(name);
      }
    }
  });
}
