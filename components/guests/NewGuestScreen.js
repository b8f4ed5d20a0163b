import { createGuestFormSchema } from '../../lib/domain/formSchemas/guestForms';
import { createGuestIdentity } from '../../lib/hooks/forms/guestIdentity';
import { useCreateForm } from '../../lib/hooks/forms/useCreateForm';
import { useRegionCode } from '../../lib/hooks/forms/useRegionCode';
import { useSession } from '../../lib/hooks/session/useSession';
import { EMPTY_GUEST_FIELDS } from '../../lib/text/editorFields';
import { replaceWithNewGuestPass, replaceWithTour } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { Button } from '../ui/Button';
import { GuestForm } from './GuestForm';

function describeNameConflict(savedGuest, { full_name }) {
  if (savedGuest.full_name === full_name) return null;
  return {
    title: `${savedGuest.full_name} was already added`,
    message: `Your earlier save went through. Is ${full_name} a correction of that booking, or another guest?`,
    confirmLabel: 'Correct the booking',
    alternativeLabel: 'Add as another guest',
  };
}

function NewGuestForm({ tourView }) {
  const { createGuest, updateGuest } = useSession().tours;
  const { form, identity } = useCreateForm({
    schema: createGuestFormSchema(useRegionCode()),
    defaultValues: EMPTY_GUEST_FIELDS,
    isReadOnly: tourView.tour.status === 'closed',
    createIdentity: () => ({ ...createGuestIdentity(), tour_id: tourView.tour.id }),
    createRow: createGuest,
    updateRow: updateGuest,
    describeConflict: describeNameConflict,
    onSuccess: replaceWithNewGuestPass,
  });

  return (
    <GuestForm
      form={form}
      tourView={tourView}
      guestId={identity.id}
      isNew
      title="Add guest"
      submitLabel="Save and show QR code"
      submitIcon="qr-code-outline"
    >
      <Button
        label="Add several guests"
        icon="list"
        variant="tonal"
        isSmall
        onPress={() => replaceWithTour(tourView.tour.id, 'guests/batch')}
      />
    </GuestForm>
  );
}

export function NewGuestScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{(tourView) => <NewGuestForm tourView={tourView} />}</TourLoader>;
}
