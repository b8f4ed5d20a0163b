import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useSignOut } from '../../lib/hooks/session/useSignOut';
import { useSyncStatus } from '../../lib/hooks/session/useSyncStatus';
import {
  formatAlertCount,
  formatAlertMessage,
  formatAlertTitle,
  listAlertGuestNames,
} from '../../lib/text/alerts';
import { formatCount } from '../../lib/text/counts';
import { openSync } from '../navigation';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const UNSENT_CHANGES_WARNING =
  'Unsent changes stay on this phone, and sync only when you sign in here again. Until then, your team won’t see them.';
const NO_SIGNAL_WARNING =
  'Signing in again needs a signal. Without one, nobody can check guests in on this phone.';

/** The sync continues behind the dialog, so both parameters can change while it is open. */
function getDialogProps(pendingActionCount, isServerReachable) {
  const warningProps = { confirmLabel: 'Sign out anyway', isDestructive: true };
  if (pendingActionCount > 0) {
    return {
      ...warningProps,
      title: `${formatCount(pendingActionCount, 'change hasn’t', 'changes haven’t')} synced`,
      message: isServerReachable
        ? UNSENT_CHANGES_WARNING
        : `${UNSENT_CHANGES_WARNING}\n\n${NO_SIGNAL_WARNING}`,
    };
  }
  if (!isServerReachable)
    return { ...warningProps, title: 'Sign out while offline?', message: NO_SIGNAL_WARNING };
  return {
    title: 'Everything has synced',
    message: 'Your team can now see all your changes.',
    confirmLabel: 'Sign out now',
  };
}

function AlertDialog({ alerts, onClose }) {
  const timeFormat = useTimeFormat();
  const isSingleAlert = alerts.length === 1;
  const summary = isSingleAlert
    ? formatAlertMessage(alerts[0], timeFormat)
    : `Check ${listAlertGuestNames(alerts)}.`;

  return (
    <ConfirmDialog
      title={isSingleAlert ? formatAlertTitle(alerts[0]) : formatAlertCount(alerts.length)}
      message={`${summary} You are still signed in.`}
      confirmLabel="Review changes"
      cancelLabel="Not now"
      onConfirm={openSync}
      onClose={onClose}
    />
  );
}

export function SignOutButton() {
  const {
    requestSignOut,
    isRunning,
    isConfirming,
    isServerReachable,
    newAlerts,
    confirmSignOut,
    cancelSignOut,
  } = useSignOut();
  const { pendingActionCount } = useSyncStatus();

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outlined"
        isLoading={isRunning}
        onPress={requestSignOut}
      />
      {newAlerts.length > 0 && <AlertDialog alerts={newAlerts} onClose={cancelSignOut} />}
      {isConfirming && newAlerts.length === 0 && (
        <ConfirmDialog
          {...getDialogProps(pendingActionCount, isServerReachable)}
          cancelLabel="Stay signed in"
          onConfirm={confirmSignOut}
          onClose={cancelSignOut}
        />
      )}
    </>
  );
}
