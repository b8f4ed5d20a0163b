import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { ScaleCapContext } from '../../lib/hooks/ui/useIsScaleCapped';
import { useToastAnchor } from '../../lib/hooks/ui/useToastAnchor';
import { createStylesHook, SPACING } from '../../lib/theme';

/** The bar at the bottom of a screen that holds its main button. `toastOffset` raises the toast above it. */
export function Footer({ toastOffset = 0, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useContentInset();
  const handleLayout = useToastAnchor(toastOffset);
  return (
    <View
      onLayout={handleLayout}
      style={[styles.footer, { paddingHorizontal, paddingBottom: Math.max(bottom, SPACING.md) }]}
    >
      <ScaleCapContext value>{children}</ScaleCapContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
