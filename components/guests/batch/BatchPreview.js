import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countPeople, LINE_STATUSES, selectLines } from '../../../lib/domain/pastedGuests/preview';
import { useBatchPreview } from '../../../lib/hooks/forms/useBatchPreview';
import { formatCount } from '../../../lib/text/counts';
import {
  describeExceededCapacity,
  formatReadyTitle,
  LINE_STATUS_LABELS,
} from '../../../lib/text/pastedGuests';
import { SPACING } from '../../../lib/theme';
import { DiscardGuard } from '../../forms/DiscardGuard';
import { openTour } from '../../navigation';
import { ClosedTourNotice } from '../../manifest/ClosedTourNotice';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { CardList } from '../../ui/CardList';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { BatchSummary } from './BatchSummary';
import { ColumnsSheet } from './ColumnsSheet';
import { LineRow } from './LineRow';

const ERROR_MESSAGES = {
  capacity_exceeded: 'Nobody was added, because seats have just been taken.',
  duplicate_booking_ref:
    'Nobody was added, because one of these references has just been booked. Check the list again.',
};

function getLineKey(line) {
  return line.row.key;
}

function getLineStatus(line) {
  return line.status;
}

/** Shows what each line of `draft` will store, or why it is not added. */
export function BatchPreview({ draft, tourView, subtitle, onEditList, onEditLine, onSuccess }) {
  const { tour } = tourView;
  const { lines, freeSeatCount, request, addReadyLines } = useBatchPreview(draft, tourView, onSuccess);
  const [statusFilter, setStatusFilter] = useState(null);
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const { isLocked } = request;
  const readyLines = selectLines(lines, 'ready');
  const peopleCount = countPeople(readyLines);
  const isClosed = tour.status === 'closed';
  const isOverCapacity = peopleCount > freeSeatCount;

  function renderSectionHeader({ status }) {
    return (
      <View style={styles.sectionHeader}>
        <SectionTitle>
          {status === 'ready' ? formatReadyTitle(peopleCount, freeSeatCount) : LINE_STATUS_LABELS[status]}
        </SectionTitle>
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {isClosed && <ClosedTourNotice tourView={tourView} />}
      {isOverCapacity && (
        <Notice
          tone="error"
          title="Not enough seats"
          message={describeExceededCapacity(peopleCount, freeSeatCount)}
          actions={[{ label: 'Edit tour', onPress: () => openTour(tour.id, 'edit') }]}
        />
      )}
      <BatchSummary
        draft={draft}
        lines={lines}
        statusFilter={statusFilter}
        isLocked={isLocked}
        onFilterChange={setStatusFilter}
        onChangeColumns={() => setIsColumnsSheetOpen(true)}
      />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title="Add several guests" subtitle={subtitle} isDismissDisabled={request.isSubmitting} />
      <CardList
        items={(statusFilter ? [statusFilter] : LINE_STATUSES).flatMap((status) =>
          selectLines(lines, status),
        )}
        getItemKey={getLineKey}
        getSectionKey={getLineStatus}
        renderRow={(line) => <LineRow line={line} disabled={isLocked} onPress={onEditLine} />}
        renderSectionHeader={renderSectionHeader}
        header={header}
      />
      <Footer>
        <ErrorNotice error={request.submitError} errorMessages={ERROR_MESSAGES} />
        <ButtonRow
          secondary={<Button label="Edit list" variant="outlined" disabled={isLocked} onPress={onEditList} />}
        >
          <Button
            label={readyLines.length > 0 ? `Add ${formatCount(readyLines.length, 'guest')}` : 'Nobody to add'}
            // The server also confirms an earlier batch on a closed tour.
            disabled={readyLines.length === 0 || isOverCapacity || (isClosed && !isLocked)}
            isLoading={request.isSubmitting}
            onPress={addReadyLines}
          />
        </ButtonRow>
      </Footer>
      {isColumnsSheetOpen && <ColumnsSheet draft={draft} onClose={() => setIsColumnsSheetOpen(false)} />}
      <DiscardGuard form={request} onBack={isLocked ? undefined : onEditList} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each section header has its own top padding.
  header: { gap: SPACING.md, marginBottom: -SPACING.md },
  sectionHeader: { paddingVertical: SPACING.md },
});
