import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme';
import { goBack } from '../navigation';
import { HeaderSurface } from './HeaderSurface';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** `isModal` shows a close button instead of a back button. */
export const TitleBar = memo(function TitleBar({
  title,
  titleVariant = 'heading',
  subtitle,
  actions,
  isHero = false,
  isModal = false,
  dismissLabel = isModal ? 'Close' : 'Back',
  isDismissDisabled = false,
}) {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        label={dismissLabel}
        isOnHero={isHero}
        disabled={isDismissDisabled}
        onPress={goBack}
      />
      <View style={styles.texts}>
        {title && (
          <Text
            role="heading"
            variant={titleVariant}
            color={isHero ? 'onHero' : 'text'}
            numberOfLines={1}
            isScaleCapped
          >
            {title}
          </Text>
        )}
        {subtitle && (
          <Text
            variant="caption"
            color={isHero ? 'onHeroMuted' : 'textMuted'}
            numberOfLines={1}
            isScaleCapped
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
});

export function ScreenHeader({ children, ...titleBarProps }) {
  return (
    <HeaderSurface isHero={titleBarProps.isHero}>
      <TitleBar {...titleBarProps} />
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, marginLeft: SPACING.xs },
});
