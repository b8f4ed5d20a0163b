import { GuestLoader } from '../../../../../components/guests/GuestLoader';
import { GuestPass } from '../../../../../components/guests/GuestPass';

export default function GuestPassScreen() {
  return <GuestLoader>{(guest, tourView) => <GuestPass guest={guest} tourView={tourView} />}</GuestLoader>;
}
