import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { guardPress } from '../../lib/feedback/doubleTap';
import { SIZE, SPACING, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ROW_PADDING = SPACING.mdPlus;
const COMPACT_ROW_PADDING = SPACING.sm;

/**
 * A list row. `leading` and `trailing` are inside the row's touch target; `leadingControl` and `control` are
 * touch targets of their own, which `isCompact` moves closer to the edges. `tone` tints the row. Other props go
 * to its touch target.
 */
export function Row({
  leading,
  leadingControl,
  title,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount,
  footnote,
  trailing,
  control,
  tone,
  hasChevron = false,
  isCompact = false,
  onPress,
  ...targetProps
}) {
  const backgroundStyles = useBackgroundStyles();
  // The row draws the pressed state, because a ripple of the touch target would end at the controls.
  const [isPressed, setIsPressed] = useState(false);
  const Target = onPress ? Pressable : View;
  const pressProps = onPress && {
    role: 'button',
    onPress: guardPress(onPress),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  };

  return (
    <View style={[styles.row, tone && backgroundStyles[TONES[tone].background]]}>
      {onPress && isPressed && (
        <View testID="row-highlight" style={[styles.highlight, backgroundStyles.pressed]} />
      )}
      {leadingControl && (
        <View style={[styles.leadingControl, isCompact && styles.compactLeadingControl]}>
          {leadingControl}
        </View>
      )}
      <Target
        style={[
          styles.target,
          leadingControl && styles.targetAfterControl,
          control && styles.targetBeforeControl,
        ]}
        {...pressProps}
        {...targetProps}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
          {footnote}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
      </Target>
      {control && <View style={[styles.control, isCompact && styles.compactControl]}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  highlight: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  target: {
    flex: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: (SIZE.row - SIZE.tile) / 2,
  },
  targetAfterControl: { paddingLeft: SPACING.sm },
  targetBeforeControl: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
  leadingControl: { justifyContent: 'center', paddingLeft: ROW_PADDING, paddingRight: SPACING.xs },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: ROW_PADDING },
  compactLeadingControl: { paddingLeft: COMPACT_ROW_PADDING, paddingRight: 0 },
  compactControl: { paddingRight: COMPACT_ROW_PADDING },
});
