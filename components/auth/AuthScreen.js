import { Image, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '../../assets/icon.png';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { createStylesHook, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { HeroGradient } from '../ui/HeaderSurface';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

// Keeps the submit button, which follows the last field and its hint, above the keyboard.
const FOCUSED_FIELD_MARGIN = 2 * SIZE.button + SPACING.lg;

/** The hero and the overlapping card of the screens before sign-in. */
export function AuthScreen({ title, subtitle, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentInset(SPACING.xl);
  const isShortScreen = useIsShortScreen();

  return (
    <Screen hasDarkHeader>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <HeroGradient style={[styles.hero, { paddingHorizontal }, isShortScreen && styles.shortHero]}>
          <View style={[styles.brand, isShortScreen && styles.shortBrand]}>
            <Image source={appIcon} aria-hidden style={[styles.logo, isShortScreen && styles.smallLogo]} />
            <Text variant="heading" color="onHero" isScaleCapped>
              Tour Check
            </Text>
          </View>
          <Text role="heading" variant="title" color="onHero" isScaleCapped>
            {title}
          </Text>
          <Text color="onHeroMuted" isScaleCapped>
            {subtitle}
          </Text>
        </HeroGradient>
        <View style={[styles.card, { paddingHorizontal, paddingBottom: insets.bottom + SPACING.xl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  statusBarBackground: { backgroundColor: colors.heroStart },
  scrollContent: { flexGrow: 1 },
  hero: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: RADIUS.sheet + SPACING.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.lg },
  logo: { width: 52, height: 52, borderRadius: RADIUS.field },
  shortHero: { paddingTop: SPACING.sm, paddingBottom: RADIUS.sheet + SPACING.lg },
  shortBrand: { marginBottom: SPACING.xs },
  smallLogo: { width: 36, height: 36, borderRadius: 11 },
  card: {
    flexGrow: 1,
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
