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
import { describeOutage } from '../../lib/text/outages';
import { openSync } from '../navigation';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const UNSENT_CHANGES_WARNING =
  'Unsent changes stay on this phone, and sync only when you sign in here again. Until then, your team won’t see them.';

/** The sync continues behind the dialog, so both parameters can change while it is open. */
function getDialogProps(pendingActionCount, outage) {
  const outageTexts = outage && describeOutage(outage);
  const warningProps = { confirmLabel: 'Sign out anyway', isDestructive: true };
  if (pendingActionCount > 0) {
    return {
      ...warningProps,
      title: `${formatCount(pendingActionCount, 'change hasn’t', 'changes haven’t')} synced`,
      message: outage ? `${UNSENT_CHANGES_WARNING}\n\n${outageTexts.signOutWarning}` : UNSENT_CHANGES_WARNING,
    };
  }
  if (outage)
    return { ...warningProps, title: outageTexts.signOutTitle, message: outageTexts.signOutWarning };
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
  const { requestSignOut, isRunning, isConfirming, outage, newAlerts, confirmSignOut, cancelSignOut } =
    useSignOut();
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
          {...getDialogProps(pendingActionCount, outage)}
          cancelLabel="Stay signed in"
          onConfirm={confirmSignOut}
          onClose={cancelSignOut}
        />
      )}
    </>
  );
}
