import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COLUMN_ROLE_OPTIONS,
  formatColumnRole,
  formatColumnSample,
  formatColumnTitle,
} from '../../../lib/text/pastedGuests';
import { SPACING } from '../../../lib/theme';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

/** Lists the columns of `draft`. A press on one offers the roles under it. */
export function ColumnsSheet({ draft, onClose }) {
  const { columns, roles, setColumnRole } = draft;
  const [expandedIndex, setExpandedIndex] = useState(null);

  function renderColumn(column) {
    const { index } = column;
    const isExpanded = index === expandedIndex;

    function handleSelect(role) {
      setColumnRole(index, role);
      setExpandedIndex(null);
    }

    return (
      <View key={index}>
        <Row
          aria-expanded={isExpanded}
          title={formatColumnTitle(column)}
          subtitle={formatColumnSample(column)}
          subtitleLineCount={1}
          trailing={
            <Chip
              label={formatColumnRole(roles[index])}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              tone={roles[index] ? 'primary' : 'neutral'}
            />
          }
          onPress={() => setExpandedIndex(isExpanded ? null : index)}
        />
        {isExpanded && (
          <View style={styles.roles}>
            <ChoiceChips
              label={formatColumnTitle(column)}
              options={COLUMN_ROLE_OPTIONS}
              selectedValues={[roles[index]]}
              onSelect={handleSelect}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <Sheet title="Columns" subtitle="Tap a column to say what it holds." onClose={onClose}>
      <RowGroup>{columns.map(renderColumn)}</RowGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ roles: { padding: SPACING.md, paddingTop: SPACING.xs } });
