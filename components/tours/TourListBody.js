import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/hooks/session/useAccount';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { useRefresh } from '../../lib/hooks/session/useRefresh';
import { useSession } from '../../lib/hooks/session/useSession';
import { useStorageError } from '../../lib/hooks/session/useStorageError';
import { useTourList } from '../../lib/hooks/tours/useTourList';
import { useInitialScroll } from '../../lib/hooks/ui/useInitialScroll';
import { formatCount } from '../../lib/text/counts';
import { SIZE, SPACING } from '../../lib/theme';
import { AlertSummary } from '../sync/AlertSummary';
import { ListStatusBar } from '../sync/ListStatusBar';
import { StorageErrorNotice } from '../sync/StorageErrorNotice';
import { ScreenBody } from '../ui/ScreenBody';
import { EmptyDate } from './EmptyDate';
import { NewTourButton } from './NewTourButton';
import { TourCards } from './TourCards';
import { TourListFallback } from './TourListFallback';

/** The tours of `date`. It opens at the next departure, unless that would scroll a notice out of view. */
export function TourListBody({ date, onSelectDate }) {
  const { isSupervisor } = useAccount();
  const tourList = useTourList(date);
  const refresh = useRefresh(useSession().sync.refreshDate, date);
  const alerts = useAlerts();
  const { storageError } = useStorageError();
  const { scrollViewRef, handleViewportLayout, handleTargetLayout } = useInitialScroll({
    isEnabled: alerts.length === 0 && !storageError,
  });

  const { tours, previousDayOpenTours, refreshedAt } = tourList;
  const tourCount = tours.length + previousDayOpenTours.length;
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
        {!refreshedAt && <TourListFallback refresh={refresh} onSelectDate={onSelectDate} />}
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
