import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_PADDING = 14;

/**
 * A list row. `trailing` is content inside the row's touch target; `control` is a touch target of its own.
 * Other props, such as `onPress`, go to the row's touch target.
 */
export function Row({
  leading,
  title,
  subtitle,
  subtitleLineCount,
  trailing,
  control,
  hasChevron = false,
  ...targetProps
}) {
  const Target = targetProps.onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Target style={[styles.target, control && styles.targetBesideControl]} {...targetProps}>
        {leading}
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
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
    paddingVertical: SPACING.md,
  },
  targetBesideControl: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: ROW_PADDING },
});
