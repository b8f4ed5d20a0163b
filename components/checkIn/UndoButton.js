import { createStylesHook, RADIUS, SIZE, TILE_HIT_SLOP } from '../../lib/theme';
import { StackedLabel } from '../ui/StackedLabel';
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
      <StackedLabel icon="arrow-undo" label="Undo" color="primary" allowFontScaling={false} />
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
