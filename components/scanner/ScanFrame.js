import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SCAN_APPEARANCE, SPACING, useColors } from '../../lib/theme';

const MIN_FRAME_SIZE = 96;
const MAX_FRAME_SIZE = 320;
const CORNERS_PATH =
  'M1 22V13Q1 1 13 1H22 M78 1H87Q99 1 99 13V22 M99 78V87Q99 99 87 99H78 M22 99H13Q1 99 1 87V78';

/** The aiming corners, in the color of a banner's `severity`. They shrink when the controls need the space. */
export const ScanFrame = memo(function ScanFrame({ severity, onLayout }) {
  const colors = useColors();
  const stroke = colors[severity ? SCAN_APPEARANCE[severity].background : 'onHero'];

  return (
    <View aria-hidden testID="scan-frame" onLayout={onLayout} style={styles.area}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={CORNERS_PATH} fill="none" stroke={stroke} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexBasis: MIN_FRAME_SIZE,
    width: '66%',
    maxWidth: MAX_FRAME_SIZE,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
  },
});
