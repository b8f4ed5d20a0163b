import { useSession } from '../../lib/hooks/session/useSession';
import { RowGroup } from '../ui/Card';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { RevokeOtherDevicesRow } from './RevokeDevicesRows';

/** A supervisor's changes to their own access. Only another supervisor can undo them. */
export function OwnAccountActions() {
  const { updateOwnAccount } = useSession().account;

  return (
    <RowGroup>
      <ConfirmedActionRow
        icon="flag-outline"
        title="Become a guide"
        subtitle="Gives up your supervisor role"
        dialog={{
          title: 'Become a guide?',
          message:
            'You won’t be able to manage tours, guests or staff. Only another supervisor can give you the role back.',
        }}
        onConfirm={() => updateOwnAccount({ role: 'guide' })}
      />
      <RevokeOtherDevicesRow />
      <ConfirmedActionRow
        icon="ban-outline"
        tone="error"
        title="Disable account"
        subtitle="Signs you out on every phone"
        dialog={{
          title: 'Disable your own account?',
          message:
            'You are signed out at once. You can’t sign in, or sync waiting check-ins, until another supervisor enables it again.',
        }}
        onConfirm={() => updateOwnAccount({ active: false })}
      />
    </RowGroup>
  );
}
