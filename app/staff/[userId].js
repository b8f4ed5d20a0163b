import { useLocalSearchParams } from 'expo-router';

import { StaffAccountScreen } from '../../components/staff/StaffAccountScreen';

export default function StaffAccountRoute() {
  const { userId } = useLocalSearchParams();
  return <StaffAccountScreen userId={userId} />;
}
