import { useState } from 'react';

import { useStaffUsers } from '../../lib/hooks/session/useStaffUsers';
import { goBack } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';
import { StaffEditor } from './StaffEditor';
import { StaffFallback } from './StaffFallback';

const UNKNOWN_ACCOUNT_TEXTS = {
  title: 'Account not found',
  message: 'It isn’t one of your team’s accounts.',
};
const DELETED_ACCOUNT_TEXTS = { title: 'This invitation was deleted', message: 'Its code no longer works.' };

export function StaffAccountScreen({ userId }) {
  const { staffUsers, refresh } = useStaffUsers();
  const staffUser = staffUsers?.find(({ id }) => id === userId);
  const [wasListed, setWasListed] = useState(false);
  if (staffUser && !wasListed) setWasListed(true);

  if (staffUser) return <StaffEditor staffUser={staffUser} />;
  return (
    <SimpleScreen title="Staff account" isModal>
      {staffUsers ? (
        <EmptyState
          icon="person-remove-outline"
          {...(wasListed ? DELETED_ACCOUNT_TEXTS : UNKNOWN_ACCOUNT_TEXTS)}
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      ) : (
        <StaffFallback refresh={refresh} />
      )}
    </SimpleScreen>
  );
}
