import { InviteScreen } from '../../components/staff/InviteScreen';

export default function InviteRoute() {
  return <InviteScreen />;
}
