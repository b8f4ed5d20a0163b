import { View } from 'react-native';

import { formatInitials } from '../../lib/text/staff';
import { createStylesHook, RADIUS, SIZE } from '../../lib/theme';
import { Text } from '../ui/Text';

export function Avatar({ displayName }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="action" color="onPrimaryContainer" isScaleCapped>
        {formatInitials(displayName)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
}));
