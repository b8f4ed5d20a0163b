import { TOUR_FORM_SCHEMA } from '../../lib/domain/formSchemas/tourForm';
import { showToast } from '../../lib/feedback/toasts';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatTourFields } from '../../lib/text/editorFields';
import { goBack } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { DeleteTourRow } from './DeleteTourRow';
import { TourForm } from './TourForm';

function handleTourSaved() {
  goBack();
  showToast({ message: 'Tour saved' });
}

function EditTourForm({ tourView }) {
  const { tour } = tourView;
  const { updateTour } = useSession().tours;
  const form = useSubmitForm({
    schema: TOUR_FORM_SCHEMA,
    recordValues: formatTourFields(tour, useTimeFormat()),
    isReadOnly: tour.status === 'closed',
    onSubmit: (_, { changedValues }) => updateTour(tour.id, changedValues),
    onSuccess: handleTourSaved,
  });

  return (
    <TourForm form={form} title="Edit tour" tourView={tourView}>
      <DeleteTourRow tourView={tourView} />
    </TourForm>
  );
}

export function EditTourScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{(tourView) => <EditTourForm tourView={tourView} />}</TourLoader>;
}
