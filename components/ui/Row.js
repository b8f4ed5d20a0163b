import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_PADDING = 14;

/**
 * A list row. `leading` and `trailing` are inside the row's touch target; `leadingControl` and `control` are
 * touch targets of their own. `tone` tints the row. Other props, such as `onPress`, go to its touch target.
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
  ...targetProps
}) {
  const backgroundStyles = useBackgroundStyles();
  const Target = targetProps.onPress ? Touchable : View;

  return (
    <View style={[styles.row, tone && backgroundStyles[TONES[tone].background]]}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      <Target
        style={[
          styles.target,
          leadingControl && styles.targetAfterControl,
          control && styles.targetBeforeControl,
        ]}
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
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    flex: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  targetAfterControl: { paddingLeft: SPACING.sm },
  targetBeforeControl: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
  leadingControl: { justifyContent: 'center', paddingLeft: ROW_PADDING, paddingRight: SPACING.xs },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: ROW_PADDING },
});
