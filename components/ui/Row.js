import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { guardPress } from '../../lib/feedback/doubleTap';
import { SIZE, SPACING, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { PressHighlight } from './Touchable';

const ROW_PADDING = SPACING.mdPlus;
const COMPACT_ROW_PADDING = SPACING.sm;

/**
 * A list row. `leading` and `trailing` are inside the row's touch target; `leadingControl` and `control` are
 * touch targets of their own, which `isCompact` moves closer to the edges. `isControlWrapped` puts `control` on
 * a line under the texts. `tone` tints the row. Other props go to its touch target.
 */
export function Row({
  leading,
  leadingControl,
  title,
  subtitle,
  subtitleLineCount,
  footnote,
  trailing,
  control,
  tone,
  hasChevron = false,
  isCompact = false,
  isControlWrapped = false,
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
    <View
      style={[
        styles.row,
        tone && backgroundStyles[TONES[tone].background],
        leadingControl && (isCompact ? styles.compactLeadingInset : styles.leadingInset),
        control && (isCompact ? styles.compactTrailingInset : styles.trailingInset),
        isControlWrapped && styles.wrappingRow,
      ]}
    >
      {onPress && isPressed && <PressHighlight />}
      {leadingControl}
      <Target
        style={[
          styles.target,
          leadingControl && (isCompact ? styles.compactLeadingInset : styles.targetAfterControl),
          control && styles.targetBeforeControl,
        ]}
        {...pressProps}
        {...targetProps}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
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
      {isControlWrapped ? <View style={styles.controlLine}>{control}</View> : control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrappingRow: { flexWrap: 'wrap' },
  controlLine: { width: '100%', alignItems: 'flex-end', paddingBottom: COMPACT_ROW_PADDING },
  leadingInset: { paddingLeft: ROW_PADDING },
  trailingInset: { paddingRight: ROW_PADDING },
  compactLeadingInset: { paddingLeft: COMPACT_ROW_PADDING },
  compactTrailingInset: { paddingRight: COMPACT_ROW_PADDING },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: (SIZE.row - SIZE.tile) / 2,
  },
  targetAfterControl: { paddingLeft: SPACING.md },
  targetBeforeControl: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
});
