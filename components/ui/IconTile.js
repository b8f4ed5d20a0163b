import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary' }) {
  const backgroundStyles = useBackgroundStyles();
  const { color, background } = TONES[tone];

  return (
    <View style={[styles.tile, backgroundStyles[background]]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
