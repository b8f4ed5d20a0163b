import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '../../lib/feedback/haptics';
import { hideToast, showToast } from '../../lib/feedback/toasts';
import { isAlertDisplayed } from '../../lib/hooks/session/useAlertDisplay';
import { useNewAlertListener } from '../../lib/hooks/session/useAlerts';
import { useSession } from '../../lib/hooks/session/useSession';
import { useSyncLifecycle } from '../../lib/hooks/session/useSyncLifecycle';
import { summarizeAlerts } from '../../lib/text/alerts';
import { ROLE_LABELS } from '../../lib/text/staff';
import { openSync } from '../navigation';

/** Explains why tabs and buttons appear or disappear. */
function announceRoleChange({ user }, { user: previousUser }) {
  if (user.role !== previousUser.role) showToast({ message: `Your role is now ${ROLE_LABELS[user.role]}` });
}

/** Shows a toast only for the alerts that the focused screen does not show. */
function announceAlerts(alerts) {
  playHaptic('warning');
  const hiddenAlerts = alerts.filter((alert) => !isAlertDisplayed(alert));
  if (hiddenAlerts.length === 0) {
    AccessibilityInfo.announceForAccessibility(summarizeAlerts(alerts));
    return;
  }
  showToast({
    message: summarizeAlerts(hiddenAlerts),
    action: { label: 'Review', onPress: openSync },
    isError: true,
  });
}

/** Mounted while a user is signed in. It runs the sync, and reports new alerts and role changes. */
export function SessionEffects() {
  const { accountStore } = useSession().stores;
  useSyncLifecycle();
  useNewAlertListener(announceAlerts);

  useEffect(() => accountStore.subscribe(announceRoleChange), [accountStore]);
  useEffect(() => hideToast, []);

  return null;
}
