import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { ConfirmedActionRow } from './ConfirmedActionRow';

const ROW_PROPS = { icon: 'phone-portrait-outline', tone: 'error', title: 'Cut off a lost phone' };

export function RevokeOtherDevicesRow() {
  const { revokeOtherDevices } = useSession().account;

  return (
    <ConfirmedActionRow
      {...ROW_PROPS}
      subtitle="Signs out all but this one"
      dialog={{
        title: 'Sign out your other phones?',
        message:
          'All your passkeys and any unused code stop working too, so only your password signs you in. If it is saved on the lost phone, change it afterwards.',
        confirmLabel: 'Sign them out',
      }}
      onConfirm={revokeOtherDevices}
      onSuccess={() => showToast({ message: 'Other phones signed out, passkeys removed' })}
    />
  );
}

export function RevokeStaffDevicesRow({ staffUser: { id, display_name } }) {
  const { revokeStaffDevices } = useSession().staff;

  return (
    <ConfirmedActionRow
      {...ROW_PROPS}
      subtitle="Signs them out on every phone"
      dialog={{
        title: `Sign out ${display_name} on every phone?`,
        message:
          'Their passkeys and any unused code stop working too, so only their password signs them in. If it is saved on the lost phone, they should change it.',
        confirmLabel: 'Sign them out',
      }}
      onConfirm={() => revokeStaffDevices(id)}
      onSuccess={() => showToast({ subject: display_name, message: 'Signed out, passkeys removed' })}
    />
  );
}
