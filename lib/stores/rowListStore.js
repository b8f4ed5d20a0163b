import { createStore } from 'zustand/vanilla';

/** A list of the server's rows that is kept in memory only. `rows` is null until it is loaded. */
export function createRowListStore() {
  const store = createStore(() => ({ rows: null }));

  function replaceRows(rows) {
    store.setState({ rows });
  }

  /** Leaves an unloaded list unloaded, because a partial list would look like a complete one. */
  function upsertRow(newRow) {
    const { rows } = store.getState();
    if (!rows) return;
    const rowsById = new Map(rows.map((row) => [row.id, row])).set(newRow.id, newRow);
    replaceRows([...rowsById.values()]);
  }

  function removeRow(rowId) {
    const { rows } = store.getState();
    if (rows) replaceRows(rows.filter((row) => row.id !== rowId));
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    replaceRows,
    upsertRow,
    removeRow,
  };
}
