import { memo } from 'react';
import { View } from 'react-native';

import { formatPeople } from '../../lib/text/counts';
import { createStylesHook, RADIUS, SIZE, SPACING, TILE_HIT_SLOP } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PartySize = memo(function PartySize({ partySize }) {
  return (
    <>
      <Icon name="person" size={12} color="textMuted" />
      <Text variant="action" isScaleCapped>
        {partySize}
      </Text>
    </>
  );
});

export function PartySizeTile({ partySize }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={formatPeople(partySize)} style={styles.tile}>
      <PartySize partySize={partySize} />
    </View>
  );
}

/** The tile as the button that opens the guest's status sheet. */
export const PartySizeButton = memo(function PartySizeButton({ guest, onOpenStatusSheet }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${formatPeople(guest.party_size)}. Options for ${guest.full_name}`}
      hitSlop={TILE_HIT_SLOP}
      onPress={() => onOpenStatusSheet(guest)}
      style={styles.tile}
    >
      <PartySize partySize={guest.party_size} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
