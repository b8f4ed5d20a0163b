import { MAX_NOTE_LENGTH } from '../../lib/domain/fieldSchemas';
import { showToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/useClock';
import { useNoteForm } from '../../lib/hooks/useNoteForm';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { STATUS_CHOICE_ORDER, STATUS_TEXT } from '../../lib/text/statuses';
import { ChoiceField } from '../forms/ChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { goBack } from '../navigation';
import { Notice } from '../ui/Notice';
import { NoteGuestField } from './NoteGuestField';

function listStatusOptions(currentStatus) {
  const otherStatuses = STATUS_CHOICE_ORDER.filter((status) => status !== currentStatus);
  return [
    { value: null, label: 'No change' },
    ...otherStatuses.map((status) => ({ value: status, label: STATUS_TEXT[status].label })),
  ];
}

function handleNoteSaved() {
  goBack();
  showToast({ message: 'Override note added' });
}

export function NoteForm({ tourView, guestId, alertId }) {
  const clock = useClock();
  const { form, selectedGuest, selectGuest } = useNoteForm({
    tourView,
    guestId,
    alertId,
    onSuccess: handleNoteSaved,
  });

  return (
    <FormScreen
      form={form}
      title="Override note"
      subtitle={formatTourWithDeparture(tourView.tour, clock)}
      submitLabel="Add note"
    >
      <NoteGuestField guests={tourView.guests} selectedGuest={selectedGuest} onSelect={selectGuest} />
      {selectedGuest && (
        <ChoiceField
          form={form}
          name="new_status"
          label="New status (optional)"
          options={listStatusOptions(selectedGuest.status)}
        />
      )}
      <TextField form={form} name="text" label="What happened?" counterLimit={MAX_NOTE_LENGTH} multiline />
      <Notice message="Notes can’t be edited or removed. The closed manifest keeps its totals." />
    </FormScreen>
  );
}
