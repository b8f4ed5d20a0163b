import Constants from 'expo-constants';

import { useAccount } from '../../lib/hooks/session/useAccount';
import { ROLE_LABELS } from '../../lib/text/staff';
import { openAccount, openSync } from '../navigation';
import { Avatar } from '../staff/Avatar';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionTitle } from '../ui/SectionTitle';
import { TabHeader } from '../ui/TabHeader';
import { Text } from '../ui/Text';
import { CheckInSettings } from './CheckInSettings';
import { SignOutButton } from './SignOutButton';
import { ThemeSetting } from './ThemeSetting';

export function SettingsScreen() {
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
            onPress={openAccount}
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
