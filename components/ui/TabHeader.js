import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/hooks/session/useAccount';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { joinDetails } from '../../lib/text/details';
import { SPACING } from '../../lib/theme';
import { HeaderSurface } from './HeaderSurface';
import { Text } from './Text';

/** The header of a tab. `detail` follows the partner's name above the title. */
export function TabHeader({ title, detail, actions, isHero = false, children }) {
  const { partner } = useAccount();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <HeaderSurface isHero={isHero}>
      <View style={styles.bar}>
        <View style={styles.texts}>
          <Text
            variant="caption"
            color={isHero ? 'onHeroMuted' : 'textMuted'}
            numberOfLines={2}
            isScaleCapped
          >
            {joinDetails(partner.name, detail)}
          </Text>
          <Text
            role="heading"
            variant={isNarrowScreen ? 'heading' : 'title'}
            color={isHero ? 'onHero' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            isScaleCapped
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACING.xsPlus },
  texts: { flex: 1 },
});
