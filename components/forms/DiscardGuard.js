import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '../ui/ConfirmDialog';

const DIALOG_BY_SAVE_STATUS = {
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
  },
  unconfirmed: {
    title: 'This may already be saved',
    message: 'The save couldn’t be confirmed. Check whether it went through before you enter it again.',
    confirmLabel: 'Leave anyway',
  },
  outdated: {
    title: 'Discard your latest edits?',
    message: 'Your earlier save went through. Only what you changed since then is lost.',
    confirmLabel: 'Discard',
  },
};

/**
 * Asks before the screen of an edited form is left, and keeps it open while the form is saving.
 * With `onBack`, the form is a later step of its screen, and leaving calls that instead.
 */
export function DiscardGuard({ form, onBack }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.hasUnsavedChanges || form.isSubmitting || Boolean(onBack), ({ data }) => {
    if (form.isSubmitting) return;
    if (form.hasUnsavedChanges) setBlockedAction(data.action);
    else onBack();
  });

  if (!blockedAction || form.saveStatus === 'saved') return null;
  return (
    <ConfirmDialog
      {...DIALOG_BY_SAVE_STATUS[form.saveStatus]}
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onBack ?? (() => navigation.dispatch(blockedAction))}
      onClose={() => setBlockedAction(null)}
    />
  );
}
