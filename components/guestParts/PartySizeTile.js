import { View } from 'react-native';

import { formatPeople } from '../../lib/text/counts';
import { createStylesHook, RADIUS, SIZE } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function PartySizeTile({ partySize }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={formatPeople(partySize)} style={styles.tile}>
      <Icon name="person" size={12} color="textMuted" />
      <Text variant="action" isScaleCapped>
        {partySize}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
