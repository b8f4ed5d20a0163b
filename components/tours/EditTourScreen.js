import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { goBack } from '../navigation';
import { ClosedTourNotice } from '../tourParts/ClosedTourNotice';
import { TourLoader } from '../tourParts/TourLoader';
import { TourActions } from './TourActions';
import { TourForm } from './TourForm';

function handleTourSaved() {
  goBack();
  showToast({ message: 'Tour saved' });
}

export function EditTourScreen({ tourId }) {
  const { updateTour } = useSession().tours;

  return (
    <TourLoader tourId={tourId}>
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
