import { openNewTour } from '../../components/navigation';
import { AlertSummary } from '../../components/sync/AlertSummary';
import { ListStatusBar } from '../../components/sync/ListStatusBar';
import { StorageErrorNotice } from '../../components/sync/StorageErrorNotice';
import { EmptyDate } from '../../components/tours/EmptyDate';
import { TourCards } from '../../components/tours/TourCards';
import { TourListHeader } from '../../components/tours/TourListHeader';
import { UncachedDate } from '../../components/tours/UncachedDate';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { useAccount } from '../../lib/hooks/useAccount';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { useSession } from '../../lib/hooks/useSession';
import { useSelectedDate, useTourList } from '../../lib/hooks/useTourList';
import { createStylesHook, SIZE, SPACING } from '../../lib/theme';

export default function TourListScreen() {
  const styles = useStyles();
  const { isSupervisor } = useAccount();
  const [date, selectDate] = useSelectedDate();
  const tourList = useTourList(date);
  const refresh = useRefresh(useSession().refreshDate, date);

  const { tours, overnightTours, refreshedAt } = tourList;
  const hasTours = tours.length + overnightTours.length > 0;
  const hasNewTourButton = isSupervisor && hasTours;

  return (
    <Screen>
      <TourListHeader date={date} onSelectDate={selectDate} />
      <ScreenBody key={date} refresh={refresh} contentStyle={hasNewTourButton && styles.contentAboveButton}>
        <StorageErrorNotice />
        <AlertSummary />
        {hasTours && <TourCards date={date} tourList={tourList} />}
        {!hasTours && refreshedAt && (
          <>
            <ListStatusBar refreshedAt={refreshedAt} />
            <EmptyDate date={date} onSelectDate={selectDate} />
          </>
        )}
        {!refreshedAt && <UncachedDate refresh={refresh} onSelectDate={selectDate} />}
      </ScreenBody>
      {hasNewTourButton && (
        <Button label="New tour" icon="add" onPress={() => openNewTour(date)} style={styles.newTourButton} />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  contentAboveButton: { paddingBottom: SIZE.button + SPACING.xxl },
  newTourButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: 20,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
