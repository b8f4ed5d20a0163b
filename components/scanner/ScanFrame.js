import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SCAN_APPEARANCE, useColors } from '../../lib/theme';

const CORNERS_PATH =
  'M1 22V13Q1 1 13 1H22 M78 1H87Q99 1 99 13V22 M99 78V87Q99 99 87 99H78 M22 99H13Q1 99 1 87V78';

/** The aiming corners. They take the color of `severity` while a banner shows. */
export const ScanFrame = memo(function ScanFrame({ severity }) {
  const colors = useColors();
  const stroke = colors[severity ? SCAN_APPEARANCE[severity].background : 'onHero'];

  return (
    <View aria-hidden style={styles.container}>
      <Svg viewBox="0 0 100 100" width="66%" height="38%">
        <Path d={CORNERS_PATH} fill="none" stroke={stroke} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
