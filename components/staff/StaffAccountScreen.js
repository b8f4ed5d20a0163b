import { useStaffUsers } from '../../lib/hooks/session/useStaffUsers';
import { goBack } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';
import { StaffEditor } from './StaffEditor';
import { StaffFallback } from './StaffFallback';

export function StaffAccountScreen({ userId }) {
  const { staffUsers, refresh } = useStaffUsers();
  const staffUser = staffUsers?.find(({ id }) => id === userId);

  if (staffUser) return <StaffEditor staffUser={staffUser} />;
  return (
    <SimpleScreen title="Staff account" isModal>
      {staffUsers ? (
        <EmptyState
          icon="person-remove-outline"
          title="Account not found"
          message="It isn’t one of your team’s accounts."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      ) : (
        <StaffFallback refresh={refresh} />
      )}
    </SimpleScreen>
  );
}
