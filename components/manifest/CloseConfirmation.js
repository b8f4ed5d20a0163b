import { Keyboard } from 'react-native';

import { useCloseForm } from '../../lib/hooks/forms/useCloseForm';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { TextField } from '../forms/TextField';
import { goBack } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { NewGuestNotice } from './NewGuestNotice';

/** The typed confirmation and the buttons of Close manifest. */
export function CloseConfirmation({ tourId, bookedGuests, newGuests }) {
  const { form, isConfirmed } = useCloseForm(tourId, bookedGuests);
  // The short label keeps both buttons on one line, which leaves that height to the list.
  const noShowLabel = useIsNarrowScreen() ? 'No-show & close' : 'Mark no-show & close';

  return (
    <>
      {newGuests.length > 0 && !isConfirmed && <NewGuestNotice newGuests={newGuests} />}
      <ErrorNotice error={form.submitError} />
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
          label={bookedGuests.length > 0 ? noShowLabel : 'Close manifest'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
}
