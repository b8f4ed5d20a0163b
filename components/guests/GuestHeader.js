import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/hooks/session/useAccount';
import { useClock } from '../../lib/hooks/session/useClock';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { SPACING } from '../../lib/theme';
import { StatusChip } from '../guestParts/StatusChip';
import { SyncChip } from '../sync/SyncChip';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { GuestActions } from './GuestActions';

// A longer name uses a smaller heading, so that it shows in full and leaves room for the content.
const MAX_TITLE_NAME_LENGTH = 32;

export function GuestHeader({ guest, tour }) {
  const { isSupervisor } = useAccount();
  const clock = useClock();
  const longNameVariant = useIsShortScreen() ? 'smallHeading' : 'heading';

  return (
    <ScreenHeader
      isHero
      actions={isSupervisor && <GuestActions guest={guest} isTourOpen={tour.status === 'open'} />}
    >
      <View>
        <Text
          role="heading"
          variant={guest.full_name.length > MAX_TITLE_NAME_LENGTH ? longNameVariant : 'title'}
          color="onHero"
          isScaleCapped
        >
          {guest.full_name}
        </Text>
        <Text color="onHeroMuted" numberOfLines={2} isScaleCapped>
          {formatTourWithDeparture(tour, clock)}
        </Text>
      </View>
      <View style={styles.status}>
        <StatusChip status={guest.status} checkedInAt={guest.checked_in_at} timePrefix="Checked in at" />
        <SyncChip />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
