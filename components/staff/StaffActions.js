import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { RowGroup } from '../ui/Card';
import { ConfirmedActionRow } from './ConfirmedActionRow';

function SendCodeRow({ staffUser, hasUnsavedChanges }) {
  const { createInvitation } = useSession().staff;
  const restriction =
    (hasUnsavedChanges && 'Save your changes first') || (!staffUser.email && 'Add an email address first');

  async function handleSendCode() {
    await createInvitation(staffUser.id);
    showToast({ message: `New code requested for ${staffUser.email}` });
  }

  return (
    <ConfirmedActionRow
      icon="paper-plane-outline"
      title="Send a new code"
      subtitle={restriction || 'For a first sign-in or a forgotten password'}
      disabled={Boolean(restriction)}
      dialog={{
        title: 'Send a new code?',
        message: `It goes to ${staffUser.email} and replaces any earlier code. Using it sets a new password and removes the account’s passkeys.`,
      }}
      onConfirm={handleSendCode}
    />
  );
}

export function StaffActions({ staffUser, hasUnsavedChanges }) {
  const { updateStaffUser } = useSession().staff;
  const { id, display_name, active } = staffUser;

  async function toggleActive() {
    await updateStaffUser(id, { active: !active });
    showToast({ subject: display_name, message: active ? 'Account disabled' : 'Account enabled' });
  }

  if (!active) {
    return (
      <RowGroup>
        <ConfirmedActionRow
          icon="lock-open-outline"
          tone="success"
          title="Enable account"
          subtitle="Lets them sign in again"
          dialog={{
            title: `Enable ${display_name}?`,
            message: 'They can sign in and see your tours and guests again.',
          }}
          onConfirm={toggleActive}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <SendCodeRow staffUser={staffUser} hasUnsavedChanges={hasUnsavedChanges} />
      <ConfirmedActionRow
        icon="ban-outline"
        tone="error"
        title="Disable account"
        subtitle="Signs them out on every phone"
        dialog={{
          title: `Disable ${display_name}?`,
          message:
            'They are signed out at once. Check-ins still waiting on their phone sync only if you enable the account again.',
        }}
        onConfirm={toggleActive}
      />
    </RowGroup>
  );
}
