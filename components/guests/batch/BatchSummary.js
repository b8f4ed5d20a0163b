import { selectLines } from '../../../lib/domain/pastedGuests/preview';
import { LINE_STATUS_LABELS, summarizeColumns } from '../../../lib/text/pastedGuests';
import { RowGroup } from '../../ui/Card';
import { Counter, CounterRow } from '../../ui/Counter';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const COUNTERS = [
  { status: 'ready', tone: 'success' },
  { status: 'invalid', tone: 'error' },
  { status: 'already_booked', tone: 'info' },
];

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
              <Text variant="action" color={isLocked ? 'textMuted' : 'primary'}>
                Change
              </Text>
            }
            disabled={isLocked}
            onPress={onChangeColumns}
          />
        </RowGroup>
      )}
    </>
  );
}
