import Constants from 'expo-constants';
import { router } from 'expo-router';

import { openSync } from '../../components/navigation';
import { CheckInSettings } from '../../components/settings/CheckInSettings';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { ThemeSetting } from '../../components/settings/ThemeSetting';
import { Avatar } from '../../components/staff/Avatar';
import { SyncStatusRow } from '../../components/sync/SyncStatusRow';
import { RowGroup } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TabHeader } from '../../components/ui/TabHeader';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../lib/hooks/useAccount';
import { ROLE_LABELS } from '../../lib/text/staff';

export default function SettingsScreen() {
  const { user } = useAccount();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <RowGroup>
          <Row
            leading={<Avatar displayName={user.display_name} />}
            title={user.display_name}
            subtitle={`${ROLE_LABELS[user.role]} · Password and passkeys`}
            hasChevron
            onPress={() => router.navigate('/account')}
          />
        </RowGroup>
        <SectionTitle>Sync</SectionTitle>
        <RowGroup>
          <SyncStatusRow onPress={openSync} />
        </RowGroup>
        <SectionTitle>Appearance</SectionTitle>
        <ThemeSetting />
        <SectionTitle>Check-in</SectionTitle>
        <CheckInSettings />
        <SignOutButton />
        <Text variant="caption" color="textMuted" align="center">
          {`Tour Check Scanner ${Constants.expoConfig.version}`}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
