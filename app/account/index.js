import { AccountScreen } from '../../components/settings/AccountScreen';

export default function AccountRoute() {
  return <AccountScreen />;
}
