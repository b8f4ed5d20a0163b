import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/hooks/session/useAccount';
import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { joinDetails } from '../../lib/text/details';
import { describeAccountState } from '../../lib/text/staff';
import { SPACING } from '../../lib/theme';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Avatar } from './Avatar';

export function StaffRow({ staffUser, onPress }) {
  const { user, timeZone } = useAccount();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const accountState = describeAccountState(staffUser, timeZone);
  const stateChip = accountState && (
    <Chip label={accountState.label} icon={accountState.icon} tone={accountState.tone} />
  );
  const trailingChip = !isLargeText && stateChip;

  return (
    <Row
      leading={!isNarrowScreen && <Avatar displayName={staffUser.display_name} />}
      title={staffUser.display_name}
      subtitle={accountState?.detail ?? joinDetails(staffUser.username, staffUser.id === user.id && 'You')}
      footnote={isLargeText && stateChip && <View style={styles.chipLine}>{stateChip}</View>}
      trailing={trailingChip}
      hasChevron={Boolean(onPress) && !trailingChip}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ chipLine: { flexDirection: 'row', marginTop: SPACING.xs } });
