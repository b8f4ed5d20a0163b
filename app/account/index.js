import { router } from 'expo-router';

import { PasskeyList } from '../../components/settings/PasskeyList';
import { Avatar } from '../../components/staff/Avatar';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Row';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SimpleScreen } from '../../components/ui/SimpleScreen';
import { useAccount } from '../../lib/hooks/useAccount';

export default function AccountScreen() {
  const { user, partner } = useAccount();

  return (
    <SimpleScreen title="Your account" subtitle={partner.name}>
      <RowGroup>
        <Row
          leading={<Avatar displayName={user.display_name} />}
          title={user.display_name}
          subtitle={`Partner code ${partner.code} · Username ${user.username}`}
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
      <PasskeyList />
    </SimpleScreen>
  );
}
