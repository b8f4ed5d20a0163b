import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/ui/Icon';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { SIZE, TYPOGRAPHY, useColors } from '../../lib/theme';

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primary' : 'textMuted'} />
    ),
  };
}

export default function TabsLayout() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useContentInset(0);
  const { isSupervisor } = useAccount();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPOGRAPHY.smallLabel, fontWeight: 'normal' },
        tabBarStyle: { height: SIZE.tabBar + bottom, paddingHorizontal },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Tours', 'bus')} />
      <Tabs.Protected guard={isSupervisor}>
        <Tabs.Screen name="staff" options={createTabOptions('Staff', 'people')} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
