import { router } from 'expo-router';

import { StaffRow } from '../../components/staff/StaffRow';
import { StaleListNotice } from '../../components/staff/StaleListNotice';
import { UnloadedStaff } from '../../components/staff/UnloadedStaff';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TabHeader } from '../../components/ui/TabHeader';
import { Text } from '../../components/ui/Text';
import { listStaffByRole } from '../../lib/domain/staffList';
import { useStaffUsers } from '../../lib/hooks/useStaffUsers';

function StaffGroup({ staffUsers }) {
  if (staffUsers.length === 0) {
    return (
      <Card>
        <Text color="textMuted">Nobody yet. Tap Invite to add someone.</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {staffUsers.map((staffUser) => (
        <StaffRow
          key={staffUser.id}
          staffUser={staffUser}
          onPress={() => router.navigate(`/staff/${staffUser.id}`)}
        />
      ))}
    </RowGroup>
  );
}

export default function StaffScreen() {
  const { staffUsers, refresh } = useStaffUsers();

  return (
    <Screen>
      <TabHeader
        title="Staff"
        actions={
          <Button
            label="Invite"
            icon="person-add-outline"
            isSmall
            onPress={() => router.navigate('/staff/invite')}
          />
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
          <UnloadedStaff refresh={refresh} />
        )}
      </ScreenBody>
    </Screen>
  );
}
