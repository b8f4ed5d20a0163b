import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useCloseForm } from '../../lib/hooks/forms/useCloseForm';
import { useOutage } from '../../lib/hooks/session/useSyncStatus';
import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { describeGuestChanges, describeNewGuests, formatNewGuestCount } from '../../lib/text/manifest';
import { describeOutage } from '../../lib/text/outages';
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

/** On a short screen it has one line, so that the new guest's row stays visible above it. */
function NewGuestNotice({ newGuests }) {
  const description = describeNewGuests(newGuests);
  const message = useIsShortScreen() ? formatNewGuestCount(newGuests) : description;
  useAnnouncement(description);
  return <Notice tone="warning" message={message} />;
}

/** Renders only the most important message, so that an outage is stated once and the list stays visible. */
function CloseMessage({ error, guestChanges, newGuests }) {
  const outage = useOutage();

  if (guestChanges.length > 0 && !outage) {
    return (
      <ChangeNotice title="Not closed yet: the list changed" message={describeGuestChanges(guestChanges)} />
    );
  }
  if (error) {
    const errorMessages = outage && {
      actions_pending: `Your latest changes haven’t synced yet. ${describeOutage(outage).cause}.`,
    };
    return <ErrorNotice error={error} errorMessages={errorMessages} />;
  }
  if (outage) {
    return (
      <Notice tone="warning" icon="cloud-offline-outline" message={describeOutage(outage).closeWarning} />
    );
  }
  return newGuests.length > 0 && <NewGuestNotice newGuests={newGuests} />;
}

/** The typed confirmation and the buttons of Close manifest. `guestChanges` are those since the last press. */
export function CloseConfirmation({ tourView, newGuests, guestChanges, onConfirm, onSubmittingChange }) {
  const { form, isConfirmed } = useCloseForm(tourView, onConfirm);
  // Leaving does not cancel a close that the server may have applied.
  const leaveLabel = form.saveStatus === 'unconfirmed' ? 'Back' : 'Cancel';
  // The short label keeps both buttons on one line, which leaves that height to the list.
  const noShowLabel = useIsNarrowScreen() ? 'No-show & close' : 'Mark no-show & close';

  useEffect(() => {
    onSubmittingChange(form.isSubmitting);
  }, [onSubmittingChange, form.isSubmitting]);

  return (
    <>
      <CloseMessage
        error={form.submitError}
        guestChanges={form.isSubmitting ? [] : guestChanges}
        newGuests={isConfirmed ? [] : newGuests}
      />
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
        secondary={!form.isSubmitting && <Button label={leaveLabel} variant="outlined" onPress={goBack} />}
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
