import { StyleSheet } from 'react-native';

import { useRefresh } from '../../lib/hooks/session/useRefresh';
import { useSession } from '../../lib/hooks/session/useSession';
import { useStorageError } from '../../lib/hooks/session/useStorageError';
import { useTourList } from '../../lib/hooks/tours/useTourList';
import { useInitialScroll } from '../../lib/hooks/ui/useInitialScroll';
import { SPACING } from '../../lib/theme';
import { CacheAge } from '../sync/CacheAge';
import { StorageErrorNotice } from '../sync/StorageErrorNotice';
import { ScreenBody } from '../ui/ScreenBody';
import { DaySummary } from './DaySummary';
import { EmptyDate } from './EmptyDate';
import { TourCards } from './TourCards';
import { TourListFallback } from './TourListFallback';

/** The tours of `date`. It opens at the next departure, unless that would scroll a warning out of view. */
export function TourListBody({ date, onSelectDate }) {
  const tourList = useTourList(date);
  const refresh = useRefresh(useSession().sync.refreshDate, date);
  const { storageError } = useStorageError();
  const hasLateChanges = tourList.tours.some((tour) => tour.late_change_count > 0);
  const { scrollViewRef, handleViewportLayout, handleTargetLayout } = useInitialScroll({
    isEnabled: !storageError && !hasLateChanges,
  });

  const { tours, previousDayOpenTours, refreshedAt } = tourList;
  const hasTours = tours.length + previousDayOpenTours.length > 0;
  const isEmptyDate = !hasTours && refreshedAt !== null;
  const hasSummary = hasTours || isEmptyDate;

  return (
    <>
      {hasSummary && <DaySummary date={date} tours={tours} />}
      <ScreenBody
        ref={scrollViewRef}
        refresh={refresh}
        contentStyle={hasSummary && styles.content}
        onLayout={handleViewportLayout}
      >
        <StorageErrorNotice />
        {hasTours && <TourCards date={date} tourList={tourList} onNextTourLayout={handleTargetLayout} />}
        {isEmptyDate && <EmptyDate date={date} onSelectDate={onSelectDate} />}
        {!refreshedAt && <TourListFallback refresh={refresh} onSelectDate={onSelectDate} />}
        {refreshedAt && <CacheAge refreshedAt={refreshedAt} align="center" />}
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingTop: 0 } });
