import { getRandomValues, randomUUID } from 'expo-crypto';

import { createGuestFormSchema } from '../../lib/domain/formSchemas/guestForms';
import { encodeQrToken, QR_TOKEN_LENGTH } from '../../lib/domain/qrPayload';
import { useCreateForm } from '../../lib/hooks/forms/useCreateForm';
import { useRegionCode } from '../../lib/hooks/forms/useRegionCode';
import { useSession } from '../../lib/hooks/session/useSession';
import { EMPTY_GUEST_FIELDS } from '../../lib/text/editorFields';
import { replaceWithGuest } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { GuestForm } from './GuestForm';

function createGuestIdentity(tour) {
  const qr_token = encodeQrToken(getRandomValues(new Uint8Array(QR_TOKEN_LENGTH)));
  return { id: randomUUID(), tour_id: tour.id, qr_token };
}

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
    createIdentity: () => createGuestIdentity(tourView.tour),
    createRow: createGuest,
    updateRow: updateGuest,
    describeConflict: describeNameConflict,
    onSuccess: (guest) => replaceWithGuest(guest, 'pass'),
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
    />
  );
}

export function NewGuestScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{(tourView) => <NewGuestForm tourView={tourView} />}</TourLoader>;
}
