import { useAccount } from '../../lib/hooks/session/useAccount';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { joinDetails } from '../../lib/text/details';
import { describeAccountState } from '../../lib/text/staff';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Avatar } from './Avatar';

export function StaffRow({ staffUser, onPress }) {
  const { user, timeZone } = useAccount();
  const isNarrowScreen = useIsNarrowScreen();
  const accountState = describeAccountState(staffUser, timeZone);

  return (
    <Row
      leading={!isNarrowScreen && <Avatar displayName={staffUser.display_name} />}
      title={staffUser.display_name}
      titleLineCount={0}
      subtitle={accountState?.detail ?? joinDetails(staffUser.username, staffUser.id === user.id && 'You')}
      trailing={accountState && <Chip label={accountState.label} tone={accountState.tone} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
