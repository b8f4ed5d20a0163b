import { selectLines } from '../../../lib/domain/pastedGuests/preview';
import {
  formatColumnSample,
  formatColumnTitle,
  LINE_STATUS_LABELS,
  summarizeColumns,
} from '../../../lib/text/pastedGuests';
import { RowGroup } from '../../ui/Card';
import { Counter, CounterRow } from '../../ui/Counter';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const COUNTERS = [
  { status: 'ready', tone: 'success' },
  { status: 'invalid', tone: 'error' },
  { status: 'already_booked', tone: 'info' },
];

function UnusedCountNotice({ column, onSelectRole }) {
  return (
    <Notice
      tone="warning"
      title={`Is “${formatColumnTitle(column)}” a number of people?`}
      message={`It starts with ${formatColumnSample(column)}, and isn’t in the party sizes below.`}
      actions={[
        { label: 'Leave it out', onPress: () => onSelectRole(column.index, null) },
        { label: 'Count it', onPress: () => onSelectRole(column.index, 'party_size') },
      ]}
    />
  );
}

/** The counters, which filter the lines, and the columns. */
export function BatchSummary({ draft, lines, statusFilter, isLocked, onFilterChange, onChangeColumns }) {
  return (
    <>
      <CounterRow>
        {COUNTERS.map(({ status, tone }) => (
          <Counter
            key={status}
            value={status}
            label={LINE_STATUS_LABELS[status]}
            count={selectLines(lines, status).length}
            unit="line"
            tone={tone}
            isSelected={status === statusFilter}
            onSelect={() => onFilterChange(status === statusFilter ? null : status)}
          />
        ))}
      </CounterRow>
      {draft.columns.length > 0 && (
        <RowGroup>
          <Row
            title="Columns"
            subtitle={summarizeColumns(draft.columns, draft.roles)}
            trailing={
              <Text variant="action" color={isLocked ? 'textMuted' : 'primary'} isScaleCapped>
                Change
              </Text>
            }
            disabled={isLocked}
            onPress={onChangeColumns}
          />
        </RowGroup>
      )}
      {draft.unusedCountColumn && !isLocked && (
        <UnusedCountNotice
          key={draft.unusedCountColumn.index}
          column={draft.unusedCountColumn}
          onSelectRole={draft.setColumnRole}
        />
      )}
    </>
  );
}
