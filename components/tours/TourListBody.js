import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/hooks/useAccount';
import { useAlerts } from '../../lib/hooks/useAlerts';
import { useInitialScroll } from '../../lib/hooks/useInitialScroll';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { useSession } from '../../lib/hooks/useSession';
import { useStorageError } from '../../lib/hooks/useStorageError';
import { useTourList } from '../../lib/hooks/useTourList';
import { formatCount } from '../../lib/text/counts';
import { SIZE, SPACING } from '../../lib/theme';
import { AlertSummary } from '../sync/AlertSummary';
import { ListStatusBar } from '../sync/ListStatusBar';
import { StorageErrorNotice } from '../sync/StorageErrorNotice';
import { ScreenBody } from '../ui/ScreenBody';
import { EmptyDate } from './EmptyDate';
import { NewTourButton } from './NewTourButton';
import { TourCards } from './TourCards';
import { UncachedDate } from './UncachedDate';

/** The tours of `date`. It opens at the next departure, unless that would scroll a notice out of view. */
export function TourListBody({ date, onSelectDate }) {
  const { isSupervisor } = useAccount();
  const tourList = useTourList(date);
  const refresh = useRefresh(useSession().refreshDate, date);
  const alerts = useAlerts();
  const { storageError } = useStorageError();
  const { scrollViewRef, handleViewportLayout, handleTargetLayout } = useInitialScroll({
    isEnabled: alerts.length === 0 && !storageError,
  });

  const { tours, overnightTours, refreshedAt } = tourList;
  const tourCount = tours.length + overnightTours.length;
  const hasTours = tourCount > 0;
  const hasNewTourButton = isSupervisor && hasTours;

  return (
    <>
      <View style={styles.statusBar}>
        <ListStatusBar title={hasTours && formatCount(tourCount, 'tour')} refreshedAt={refreshedAt} />
      </View>
      <ScreenBody
        ref={scrollViewRef}
        refresh={refresh}
        contentStyle={[styles.content, hasNewTourButton && styles.contentAboveButton]}
        onLayout={handleViewportLayout}
      >
        <StorageErrorNotice />
        <AlertSummary />
        {hasTours && <TourCards date={date} tourList={tourList} onNextTourLayout={handleTargetLayout} />}
        {!hasTours && refreshedAt && <EmptyDate date={date} onSelectDate={onSelectDate} />}
        {!refreshedAt && <UncachedDate refresh={refresh} onSelectDate={onSelectDate} />}
      </ScreenBody>
      {hasNewTourButton && <NewTourButton date={date} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { paddingTop: 0 },
  contentAboveButton: { paddingBottom: SIZE.button + SPACING.xxl },
});
