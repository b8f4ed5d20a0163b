import { SyncScreen } from '../components/sync/SyncScreen';

export default function SyncRoute() {
  return <SyncScreen />;
}
