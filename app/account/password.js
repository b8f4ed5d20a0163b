import { ChangePasswordScreen } from '../../components/settings/ChangePasswordScreen';

export default function ChangePasswordRoute() {
  return <ChangePasswordScreen />;
}
