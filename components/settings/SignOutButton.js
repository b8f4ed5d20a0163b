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

/** The sync continues behind the dialog, so `pendingActionCount` can reach 0 while it is open. */
function getDialogProps(pendingActionCount) {
  if (pendingActionCount === 0) {
    return {
      title: 'Everything has synced',
      message: 'Your team can now see all your changes.',
      confirmLabel: 'Sign out now',
    };
  }
  return {
    title: `${formatCount(pendingActionCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Unsent changes stay on this phone, and sync only when you sign in here again. Until then, your team won’t see them.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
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
  const { requestSignOut, isRunning, isConfirming, newAlerts, confirmSignOut, cancelSignOut } = useSignOut();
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
          {...getDialogProps(pendingActionCount)}
          cancelLabel="Stay signed in"
          onConfirm={confirmSignOut}
          onClose={cancelSignOut}
        />
      )}
    </>
  );
}
