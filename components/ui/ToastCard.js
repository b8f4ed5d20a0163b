import { useEffect } from 'react';
import { View } from 'react-native';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { setToastHeight } from '../../lib/hooks/ui/useToastHeight';
import { createStylesHook, FONTS, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ToastCard({ subject, message, action, isError, onHide }) {
  const styles = useStyles();
  const marginHorizontal = useContentInset();

  useEffect(() => () => setToastHeight(0), []);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <View
      role="status"
      onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
      style={[styles.card, { marginHorizontal }]}
    >
      <View style={styles.content}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={22} color="background" />
        <View style={styles.texts}>
          {subject && (
            <Text variant="action" color="background" numberOfLines={1} isScaleCapped>
              {subject}
            </Text>
          )}
          <Text variant="action" color="background" isScaleCapped style={styles.message}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text variant="action" color="background" isScaleCapped style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: SIZE.button,
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.mdPlus,
    paddingVertical: SPACING.smPlus,
  },
  texts: { flex: 1 },
  message: { fontFamily: FONTS.medium },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.field },
  actionLabel: { textDecorationLine: 'underline' },
}));
