import { ActivateScreen } from '../../components/auth/ActivateScreen';

export default function ActivateRoute() {
  return <ActivateScreen />;
}
