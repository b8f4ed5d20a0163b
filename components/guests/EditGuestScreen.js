import { formatNumber } from '../../lib/domain/digits';
import { createGuestFormSchema } from '../../lib/domain/formSchemas/guestForms';
import { showToast } from '../../lib/feedback/toasts';
import { useRegionCode } from '../../lib/hooks/forms/useRegionCode';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatPeople } from '../../lib/text/counts';
import { formatGuestFields } from '../../lib/text/editorFields';
import { goBack } from '../navigation';
import { GuestForm } from './GuestForm';
import { GuestLoader } from './GuestLoader';

function handleGuestSaved() {
  goBack();
  showToast({ message: 'Guest saved. Their QR pass still works.' });
}

function describeResizeConfirmation(guest, partySize, headCount) {
  return {
    title: `Count ${formatPeople(headCount.to)} as aboard?`,
    message: `${guest.full_name} is already checked in, so a party of ${partySize} changes the head count from ${formatNumber(headCount.from)} to ${formatNumber(headCount.to)}.`,
    confirmLabel: 'Change head count',
  };
}

function EditGuestForm({ guest, tourView }) {
  const { updateGuest, previewHeadCount } = useSession().tours;

  async function saveGuest(_, { changedValues, choice }) {
    const { party_size } = changedValues;
    const headCount = party_size && !choice && (await previewHeadCount(guest, party_size));
    if (headCount) return { confirmation: describeResizeConfirmation(guest, party_size, headCount) };
    return updateGuest(guest, changedValues);
  }

  const form = useSubmitForm({
    schema: createGuestFormSchema(useRegionCode(), guest.phone),
    recordValues: formatGuestFields(guest),
    isReadOnly: tourView.tour.status === 'closed',
    onSubmit: saveGuest,
    onSuccess: handleGuestSaved,
  });

  return (
    <GuestForm
      form={form}
      tourView={tourView}
      guestId={guest.id}
      title="Edit guest"
      submitLabel="Save guest"
    />
  );
}

export function EditGuestScreen({ tourId, guestId }) {
  return (
    <GuestLoader tourId={tourId} guestId={guestId}>
      {(guest, tourView) => <EditGuestForm guest={guest} tourView={tourView} />}
    </GuestLoader>
  );
}
