import { goBack } from '../../../components/navigation';
import { ClosedTourNotice } from '../../../components/tours/ClosedTourNotice';
import { TourActions } from '../../../components/tours/TourActions';
import { TourForm } from '../../../components/tours/TourForm';
import { TourLoader } from '../../../components/tours/TourLoader';
import { showToast } from '../../../lib/feedback/toasts';
import { useSession } from '../../../lib/hooks/useSession';

function handleTourSaved() {
  goBack();
  showToast({ message: 'Tour saved' });
}

export default function EditTourScreen() {
  const { updateTour } = useSession();

  return (
    <TourLoader>
      {(tourView) => (
        <TourForm
          title="Edit tour"
          date={tourView.tour.tour_date}
          sourceTour={tourView.tour}
          bookedPeopleCount={tourView.totals.pax_expected}
          notice={tourView.tour.status === 'closed' && <ClosedTourNotice />}
          onSubmit={(_, changedValues) => updateTour(tourView.tour.id, changedValues)}
          onSuccess={handleTourSaved}
        >
          <TourActions tourView={tourView} />
        </TourForm>
      )}
    </TourLoader>
  );
}
