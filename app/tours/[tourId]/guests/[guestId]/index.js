import { GuestDetail } from '../../../../../components/guests/GuestDetail';
import { GuestLoader } from '../../../../../components/guests/GuestLoader';

export default function GuestDetailScreen() {
  return <GuestLoader>{(guest, tourView) => <GuestDetail guest={guest} tourView={tourView} />}</GuestLoader>;
}
