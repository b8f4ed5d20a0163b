import { useLocalSearchParams } from 'expo-router';

import { goBack } from '../../components/navigation';
import { StaffEditor } from '../../components/staff/StaffEditor';
import { UnloadedStaff } from '../../components/staff/UnloadedStaff';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SimpleScreen } from '../../components/ui/SimpleScreen';
import { useStaffUsers } from '../../lib/hooks/useStaffUsers';

export default function StaffAccountScreen() {
  const { userId } = useLocalSearchParams();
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
        <UnloadedStaff refresh={refresh} />
      )}
    </SimpleScreen>
  );
}
