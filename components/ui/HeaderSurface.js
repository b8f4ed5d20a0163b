import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { createStylesHook, SPACING, useColors } from '../../lib/theme';

export function HeroGradient({ style, children }) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={style}>
      {children}
    </LinearGradient>
  );
}

/** The top of a screen, under the status bar: flat, or the maroon hero. */
export function HeaderSurface({ isHero = false, style, children }) {
  const styles = useStyles();
  const paddingHorizontal = useContentInset();
  const baseStyle = [styles.header, { paddingHorizontal, paddingTop: useSafeAreaInsets().top + SPACING.sm }];

  if (isHero) return <HeroGradient style={[baseStyle, styles.hero, style]}>{children}</HeroGradient>;
  return <View style={[baseStyle, styles.flat, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACING.sm },
  hero: { paddingBottom: SPACING.lg },
  flat: {
    paddingBottom: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
