import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { useIsScaleCapped } from '../../lib/hooks/ui/useIsScaleCapped';
import { RADIUS, SIZE, SPACING, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * An inline message. `actions` are `{ label, onPress }`, with the main one last.
 * `inlineAction` is one beside the text, or under large text.
 */
export function Notice({ tone = 'info', icon, title, message, detail, inlineAction, actions = [] }) {
  const backgroundStyles = useBackgroundStyles();
  const { color, background } = TONES[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  const isScaleCapped = useIsScaleCapped();
  const isLargeText = useIsLargeText() && !isScaleCapped;
  const bottomActions = inlineAction && isLargeText ? [...actions, inlineAction] : actions;

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.notice, backgroundStyles[background]]}>
      <View style={[styles.content, bottomActions.length > 0 && styles.contentAboveActions]}>
        <Icon name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')} size={22} color={color} />
        <View style={styles.texts}>
          {title && (
            <Text variant="action" color={color} isScaleCapped={isScaleCapped}>
              {title}
            </Text>
          )}
          <Text color={color} isScaleCapped={isScaleCapped} style={styles.message}>
            {message}
          </Text>
          {detail ? (
            <Text variant="label" color={color} isScaleCapped={isScaleCapped} style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </View>
        {inlineAction && !isLargeText && (
          <Touchable onPress={() => inlineAction.onPress()} style={[styles.action, styles.inlineAction]}>
            <Text variant="action" color={color} isScaleCapped>
              {inlineAction.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.actions}>
        {bottomActions.map(({ label, onPress }, index) => (
          <Touchable key={label} onPress={() => onPress()} style={styles.action}>
            <Text
              variant="action"
              color={color}
              isScaleCapped={isScaleCapped}
              style={index === bottomActions.length - 1 && styles.mainActionLabel}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.field },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  contentAboveActions: { paddingBottom: 0 },
  texts: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  detail: { marginTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.mdPlus,
    borderRadius: RADIUS.field,
  },
  inlineAction: { margin: -SPACING.md, alignSelf: 'stretch', paddingLeft: SPACING.sm },
  mainActionLabel: { textDecorationLine: 'underline' },
});
