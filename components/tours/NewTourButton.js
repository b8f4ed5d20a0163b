import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastAnchor } from '../../lib/hooks/ui/useToastAnchor';
import { createStylesHook, SIZE, SPACING } from '../../lib/theme';
import { openNewTour } from '../navigation';
import { Button } from '../ui/Button';

/** The floating button above the tab bar. Toasts stay above it. */
export function NewTourButton({ date }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useToastAnchor(bottom + SIZE.tabBar + SPACING.lg);

  return (
    <Button
      label="New tour"
      icon="add"
      onPress={() => openNewTour(date)}
      onLayout={handleLayout}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: 20,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
