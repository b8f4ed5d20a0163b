import { View } from 'react-native';

import { createStylesHook, RADIUS, SPACING } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The scanned booking's remark, in full. It has its own background, so it is readable on every banner. */
export function ScanRemark({ remark, isCompact }) {
  const styles = useStyles();
  return (
    <View style={styles.remark}>
      {!isCompact && <Icon name="chatbox-ellipses" color="booked" />}
      <Text variant={isCompact ? 'label' : 'action'} color="booked" isScaleCapped style={styles.text}>
        {remark}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.bookedContainer,
  },
  text: { flex: 1 },
}));
