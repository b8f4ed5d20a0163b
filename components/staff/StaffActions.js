import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatInvitationToast } from '../../lib/text/staff';
import { goBack } from '../navigation';
import { RowGroup } from '../ui/Card';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { RevokeStaffDevicesRow } from './RevokeDevicesRows';

function SendCodeRow({ staffUser, hasUnsavedChanges }) {
  const { createInvitation } = useSession().staff;
  // Kept until a request succeeds, so that a retry does not replace the code of a lost response.
  const [invitationId, setInvitationId] = useState(() => randomUUID());
  const restriction =
    (hasUnsavedChanges && 'Save your changes first') || (!staffUser.email && 'Add an email address first');

  function handleCodeRequested(savedUser) {
    showToast(formatInvitationToast(savedUser));
    setInvitationId(randomUUID());
  }

  return (
    <ConfirmedActionRow
      icon="paper-plane-outline"
      title="Send a new code"
      subtitle={
        restriction || (staffUser.is_activated ? 'For a forgotten password' : 'For their first sign-in')
      }
      disabled={Boolean(restriction)}
      dialog={{
        title: 'Send a new code?',
        message: `It goes to ${staffUser.email} and replaces any earlier code. Using it sets a new password and removes the account’s passkeys.`,
      }}
      onConfirm={() => createInvitation(staffUser.id, invitationId)}
      onSuccess={handleCodeRequested}
    />
  );
}

function EnableAccountRow({ staffUser: { id, display_name } }) {
  const { updateStaffUser } = useSession().staff;

  return (
    <ConfirmedActionRow
      icon="lock-open-outline"
      tone="success"
      title="Enable account"
      subtitle="Lets them sign in"
      dialog={{
        title: `Enable ${display_name}?`,
        message: 'They can sign in and see your tours and guests.',
      }}
      onConfirm={() => updateStaffUser(id, { active: true })}
      onSuccess={() => showToast({ subject: display_name, message: 'Account enabled' })}
    />
  );
}

function DisableAccountRow({ staffUser: { id, display_name, is_activated } }) {
  const { updateStaffUser } = useSession().staff;

  return (
    <ConfirmedActionRow
      icon="ban-outline"
      tone="error"
      title="Disable account"
      subtitle="Blocks it until you enable it again"
      dialog={{
        title: `Disable ${display_name}?`,
        message: is_activated
          ? 'They are signed out at once. Check-ins still waiting on their phone sync only if you enable the account again.'
          : 'They can’t use their invitation until you enable the account again.',
      }}
      onConfirm={() => updateStaffUser(id, { active: false })}
      onSuccess={() => showToast({ subject: display_name, message: 'Account disabled' })}
    />
  );
}

function DeleteInvitationRow({ staffUser: { id, display_name } }) {
  const { deleteInvitedUser } = useSession().staff;

  function handleDeleted() {
    goBack();
    showToast({ subject: display_name, message: 'Invitation deleted' });
  }

  return (
    <ConfirmedActionRow
      icon="trash-outline"
      tone="error"
      title="Delete invitation"
      subtitle="They have never signed in"
      dialog={{
        title: `Delete the invitation for ${display_name}?`,
        message: 'They leave the staff list, their code stops working, and their username is free again.',
      }}
      onConfirm={() => deleteInvitedUser(id)}
      onSuccess={handleDeleted}
    />
  );
}

export function StaffActions({ staffUser, hasUnsavedChanges }) {
  const { active, is_activated } = staffUser;

  return (
    <RowGroup>
      {active && <SendCodeRow staffUser={staffUser} hasUnsavedChanges={hasUnsavedChanges} />}
      {is_activated && <RevokeStaffDevicesRow staffUser={staffUser} />}
      {active ? <DisableAccountRow staffUser={staffUser} /> : <EnableAccountRow staffUser={staffUser} />}
      {!is_activated && <DeleteInvitationRow staffUser={staffUser} />}
    </RowGroup>
  );
}
