import { StaffScreen } from '../../components/staff/StaffScreen';

export default function StaffRoute() {
  return <StaffScreen />;
}
