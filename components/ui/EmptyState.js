import { View } from 'react-native';

import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { createStylesHook, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * Explains why there is nothing to show. `children` are the buttons for what to do next.
 * It fills a ScreenBody; with `isInline` it is smaller and takes only its own height, for use in a list.
 */
export function EmptyState({ icon, title, message, isInline = false, children }) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const isIconSmall = isInline || isShortScreen;

  return (
    <View style={[styles.content, isInline && styles.inlineContent, isShortScreen && styles.shortContent]}>
      {icon && (
        <View style={[styles.iconContainer, isIconSmall && styles.smallIconContainer]}>
          <View style={styles.outerCircle} />
          <View style={styles.innerCircle}>
            <Icon name={icon} size={isIconSmall ? 28 : 48} color="primary" />
          </View>
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.maxMessageWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  inlineContent: { flexGrow: 0 },
  shortContent: { paddingVertical: 0 },
  iconContainer: { width: 132, height: 132, padding: SPACING.mdPlus, marginBottom: SPACING.sm },
  smallIconContainer: { width: 76, height: 76, padding: SPACING.sm, marginBottom: 0 },
  outerCircle: {
    position: 'absolute',
    inset: 0,
    opacity: 0.5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
  innerCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
  message: { maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.md },
}));
