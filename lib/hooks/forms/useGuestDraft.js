import { useMemo, useState } from 'react';

import {
  assignColumnRole,
  findUnusedCountColumn,
  listColumns,
  suggestColumnRoles,
} from '../../domain/pastedGuests/columns';
import { parseLines } from '../../domain/pastedGuests/lines';
import { removeRows } from '../../domain/pastedGuests/rows';
import { readGuestTable } from '../../domain/pastedGuests/table';
import { useRegionCode } from './useRegionCode';

function hasSameColumns(table, otherTable) {
  const rowKeys = new Set(table.rows.map((row) => row.key));
  return (
    table.columnCount >= otherTable.columnCount &&
    table.header?.key === otherTable.header?.key &&
    otherTable.rows.some((row) => row.isBooking && rowKeys.has(row.key))
  );
}

/** A typed or pasted guest list, with the user's choice of columns and corrections of single lines. */
export function useGuestDraft(tourName) {
  const regionCode = useRegionCode();
  const [text, setText] = useState('');
  const [columnChoice, setColumnChoice] = useState(null);
  const [corrections, setCorrections] = useState(new Map());

  const table = useMemo(() => readGuestTable(text, tourName), [text, tourName]);
  const columnRoles = useMemo(
    () =>
      columnChoice && hasSameColumns(columnChoice.table, table)
        ? columnChoice
        : { roles: suggestColumnRoles(table, regionCode), chosenIndexes: [] },
    [columnChoice, table, regionCode],
  );
  const { roles, chosenIndexes } = columnRoles;
  const columns = useMemo(() => listColumns(table).filter(({ cells }) => cells.some(Boolean)), [table]);
  const parsedLines = useMemo(
    () => parseLines(table, columnRoles, regionCode),
    [table, columnRoles, regionCode],
  );
  const unusedCountColumn = useMemo(() => {
    const suggestedColumns = columns.filter(({ index }) => !chosenIndexes.includes(index));
    return findUnusedCountColumn(suggestedColumns, roles, regionCode);
  }, [columns, roles, chosenIndexes, regionCode]);

  function setColumnRole(columnIndex, role) {
    setColumnChoice({
      table,
      roles: assignColumnRole(roles, columnIndex, role),
      chosenIndexes: [...chosenIndexes, columnIndex],
    });
  }

  function correctLine({ row, problem, isNameRepeatAllowed }, values, fields) {
    const correction = {
      values,
      fields,
      isNameRepeatAllowed: isNameRepeatAllowed || problem === 'full_name_repeated',
    };
    setCorrections(new Map(corrections).set(row.key, correction));
  }

  /** Keeps the roles, which the remaining lines alone might not suggest. */
  function removeLines(lines) {
    const rows = lines.map(({ row }) => row);
    const rowKeys = new Set(rows.map(({ key }) => key));
    setText(removeRows(text, rows));
    setColumnChoice({ table, roles, chosenIndexes });
    setCorrections(new Map([...corrections].filter(([key]) => !rowKeys.has(key))));
  }

  return {
    text,
    header: table.header,
    columns,
    roles,
    unusedCountColumn,
    parsedLines,
    corrections,
    setText,
    setColumnRole,
    correctLine,
    removeLines,
  };
}
