import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, SPACING } from '../../lib/theme';
import { ToastAnchor } from './ToastHost';

/** The bar at the bottom of a screen that holds its main button. */
export function Footer({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ToastAnchor style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      {children}
    </ToastAnchor>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
