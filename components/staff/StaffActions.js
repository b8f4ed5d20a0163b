import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/useSession';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

/** A row whose action runs after a confirmation. The row's title is the dialog's confirm label. */
function ConfirmedActionRow({ icon, tone, title, subtitle, disabled = false, dialog, onConfirm }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone={disabled ? 'neutral' : tone} />}
        title={title}
        subtitle={subtitle}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          confirmLabel={title}
          isDestructive={tone === 'error'}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function SendCodeRow({ staffUser, hasUnsavedChanges }) {
  const { createInvitation } = useSession();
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
  const { updateStaffUser } = useSession();
  const { id, display_name, active } = staffUser;
  const toggleActive = () => updateStaffUser(id, { active: !active });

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
