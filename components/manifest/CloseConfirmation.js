import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useCloseForm } from '../../lib/hooks/forms/useCloseForm';
import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { describeGuestChanges, describeNewGuests } from '../../lib/text/manifest';
import { TextField } from '../forms/TextField';
import { goBack } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';

function ChangeNotice({ title, message }) {
  useAnnouncement(message);
  return <Notice tone="warning" title={title} message={message} />;
}

/** The typed confirmation and the buttons of Close manifest. `guestChanges` are those since the last press. */
export function CloseConfirmation({ tourView, newGuests, guestChanges, onConfirm, onSubmittingChange }) {
  const { form, isConfirmed } = useCloseForm(tourView, onConfirm);
  const hasGuestChanges = guestChanges.length > 0 && !form.isSubmitting;
  const isErrorExplained = hasGuestChanges && form.submitError?.code === 'close_summary_changed';
  // The short label keeps both buttons on one line, which leaves that height to the list.
  const noShowLabel = useIsNarrowScreen() ? 'No-show & close' : 'Mark no-show & close';

  useEffect(() => {
    onSubmittingChange(form.isSubmitting);
  }, [onSubmittingChange, form.isSubmitting]);

  return (
    <>
      {hasGuestChanges && (
        <ChangeNotice title="Not closed yet: the list changed" message={describeGuestChanges(guestChanges)} />
      )}
      {!hasGuestChanges && newGuests.length > 0 && !isConfirmed && (
        <ChangeNotice message={describeNewGuests(newGuests)} />
      )}
      {!isErrorExplained && <ErrorNotice error={form.submitError} />}
      <TextField
        form={form}
        name="confirmation"
        label="Type CLOSE to confirm"
        accessory={isConfirmed && <Icon name="checkmark-circle" size={24} color="checkedIn" />}
        autoCapitalize="characters"
        // The keyboard covers the list, and a guide cannot undo a close, so the return key does not submit.
        onSubmitEditing={Keyboard.dismiss}
      />
      <ButtonRow
        secondary={!form.isSubmitting && <Button label="Cancel" variant="outlined" onPress={goBack} />}
      >
        <Button
          label={tourView.totals.booked > 0 ? noShowLabel : 'Close manifest'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
}
