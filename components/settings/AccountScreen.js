import { useAccount } from '../../lib/hooks/session/useAccount';
import { usePasskeys } from '../../lib/hooks/session/usePasskeys';
import { openChangePassword } from '../navigation';
import { Avatar } from '../staff/Avatar';
import { RevokeOtherDevicesRow } from '../staff/RevokeDevicesRows';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { AddPasskeyFooter } from './AddPasskeyFooter';
import { PasskeyList } from './PasskeyList';

export function AccountScreen() {
  const { user, partner } = useAccount();
  const { passkeys, refresh } = usePasskeys();

  return (
    <Screen>
      <ScreenHeader title="Your account" subtitle={partner.name} />
      <ScreenBody>
        <RowGroup>
          <Row
            leading={<Avatar displayName={user.display_name} />}
            title={user.display_name}
            subtitle={`Partner code: ${partner.code}\nUsername: ${user.username}`}
          />
          <Row
            leading={<IconTile icon="lock-closed-outline" />}
            title="Change password"
            hasChevron
            onPress={openChangePassword}
          />
          <RevokeOtherDevicesRow />
        </RowGroup>
        <SectionTitle>Passkeys</SectionTitle>
        <PasskeyList passkeys={passkeys} refresh={refresh} />
      </ScreenBody>
      {passkeys && <AddPasskeyFooter />}
    </Screen>
  );
}
