import { createStylesHook, RADIUS, SIZE, TILE_HIT_SLOP } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** It has the size of the tile that it replaces in a changed row. */
export function UndoButton({ guest, onUndo }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Undo"
      accessibilityHint={`Restores the previous status of ${guest.full_name}`}
      hitSlop={TILE_HIT_SLOP}
      onPress={onUndo}
      style={styles.button}
    >
      <Icon name="arrow-undo" size={16} color="primary" />
      <Text variant="smallLabel" color="primary" allowFontScaling={false}>
        Undo
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
