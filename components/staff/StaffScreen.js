import { listStaffByRole } from '../../lib/domain/staffList';
import { useStaffUsers } from '../../lib/hooks/session/useStaffUsers';
import { openInvite, openStaffAccount } from '../navigation';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionTitle } from '../ui/SectionTitle';
import { TabHeader } from '../ui/TabHeader';
import { Text } from '../ui/Text';
import { StaffFallback } from './StaffFallback';
import { StaffRow } from './StaffRow';
import { StaleListNotice } from './StaleListNotice';

function StaffGroup({ staffUsers }) {
  if (staffUsers.length === 0) {
    return <Text color="textMuted">Nobody yet. Tap Invite to add someone.</Text>;
  }
  return (
    <RowGroup>
      {staffUsers.map((staffUser) => (
        <StaffRow key={staffUser.id} staffUser={staffUser} onPress={() => openStaffAccount(staffUser.id)} />
      ))}
    </RowGroup>
  );
}

export function StaffScreen() {
  const { staffUsers, refresh } = useStaffUsers();

  return (
    <Screen>
      <TabHeader
        title="Staff"
        actions={
          <Button label="Invite" icon="person-add-outline" variant="tonal" isSmall onPress={openInvite} />
        }
      />
      <ScreenBody refresh={refresh}>
        {staffUsers ? (
          <>
            <StaleListNotice refresh={refresh} />
            <SectionTitle>Supervisors</SectionTitle>
            <StaffGroup staffUsers={listStaffByRole(staffUsers, 'supervisor')} />
            <SectionTitle>Guides</SectionTitle>
            <StaffGroup staffUsers={listStaffByRole(staffUsers, 'guide')} />
          </>
        ) : (
          <StaffFallback refresh={refresh} />
        )}
      </ScreenBody>
    </Screen>
  );
}
