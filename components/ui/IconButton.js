import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, TILE_HIT_SLOP, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SURFACE_TONE = { color: 'text', background: 'surfaceVariant' };

export function IconButton({
  icon,
  label,
  isOnHero = false,
  tone = SURFACE_TONE,
  disabled = false,
  isRepeatable,
  onPress,
}) {
  const backgroundStyles = useBackgroundStyles();
  const { color, background } = isOnHero ? TONES.hero : tone;

  return (
    <Touchable
      aria-label={label}
      hitSlop={TILE_HIT_SLOP}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, backgroundStyles[background]]}
    >
      <Icon name={icon} size={22} color={disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
