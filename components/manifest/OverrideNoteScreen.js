import { MAX_NOTE_LENGTH } from '../../lib/domain/formSchemas/manifestForms';
import { showToast } from '../../lib/feedback/toasts';
import { useNoteForm } from '../../lib/hooks/forms/useNoteForm';
import { useClock } from '../../lib/hooks/session/useClock';
import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { STATUS_CHOICE_ORDER, STATUS_TEXT } from '../../lib/text/statuses';
import { ChoiceField } from '../forms/ChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { goBack } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { Notice } from '../ui/Notice';
import { NoteGuestField } from './NoteGuestField';
import { OpenTourMessage } from './OpenTourMessage';

const REOPENED_TITLE = 'This tour has been reopened';

/** `selectedStatus` stays listed when a delta makes it the current one, as it does after a lost response. */
function listStatusOptions(currentStatus, selectedStatus) {
  const statuses = STATUS_CHOICE_ORDER.filter(
    (status) => status !== currentStatus || status === selectedStatus,
  );
  return [null, ...statuses].map((status) => ({
    value: status,
    label: status ? STATUS_TEXT[status].label : 'No change',
    icon: status === selectedStatus ? 'checkmark' : null,
  }));
}

function handleNoteSaved() {
  goBack();
  showToast({ message: 'Override note added' });
}

function ReopenedNotice() {
  useAnnouncement(REOPENED_TITLE);
  return (
    <Notice
      tone="warning"
      icon="lock-open-outline"
      title={REOPENED_TITLE}
      message="Change statuses on the guest list, or add this note after the next close."
    />
  );
}

function NoteForm({ tourView, guestId }) {
  const { tour } = tourView;
  const clock = useClock();
  const { form, selectedGuest, selectedStatus, selectGuest, search } = useNoteForm({
    tourView,
    guestId,
    onSuccess: handleNoteSaved,
  });

  return (
    <FormScreen
      form={form}
      title="Override note"
      subtitle={formatTourWithDeparture(tour, clock)}
      submitLabel="Add note"
      readOnlyNotice={<ReopenedNotice />}
    >
      <NoteGuestField form={form} search={search} selectedGuest={selectedGuest} onSelect={selectGuest} />
      {selectedGuest && (
        <ChoiceField
          form={form}
          name="new_status"
          label="New status (optional)"
          options={listStatusOptions(selectedGuest.status, selectedStatus)}
          hasTwoColumns
        />
      )}
      <TextField form={form} name="text" label="What happened?" counterLimit={MAX_NOTE_LENGTH} multiline />
      {!form.isReadOnly && (
        <Notice message="Notes can’t be edited or removed. The closed manifest keeps its totals." />
      )}
    </FormScreen>
  );
}

export function OverrideNoteScreen({ tourId, guestId }) {
  // A reopened tour keeps its manifest, so the form and its text stay.
  function renderNoteForm(tourView) {
    if (!tourView.manifest) return <OpenTourMessage title="Override note" tour={tourView.tour} />;
    return <NoteForm tourView={tourView} guestId={guestId} />;
  }

  return <TourLoader tourId={tourId}>{renderNoteForm}</TourLoader>;
}
