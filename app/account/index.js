import { router } from 'expo-router';

import { AddPasskeyFooter } from '../../components/settings/AddPasskeyFooter';
import { PasskeyList } from '../../components/settings/PasskeyList';
import { Avatar } from '../../components/staff/Avatar';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useAccount } from '../../lib/hooks/useAccount';
import { usePasskeys } from '../../lib/hooks/usePasskeys';

export default function AccountScreen() {
  const { user, partner } = useAccount();
  const { passkeys, refresh, addPasskey, removePasskey } = usePasskeys();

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
            subtitle="Signs you out on your other phones"
            hasChevron
            onPress={() => router.navigate('/account/password')}
          />
        </RowGroup>
        <SectionTitle>Passkeys</SectionTitle>
        <PasskeyList passkeys={passkeys} refresh={refresh} onRemove={removePasskey} />
      </ScreenBody>
      {passkeys && <AddPasskeyFooter onAdd={addPasskey} />}
    </Screen>
  );
}
