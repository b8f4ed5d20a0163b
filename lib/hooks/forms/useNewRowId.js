import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the row that a form creates. Every submit sends the same id, so a retry creates no duplicate. */
export function useNewRowId() {
  const [rowId] = useState(() => randomUUID());
  return rowId;
}
