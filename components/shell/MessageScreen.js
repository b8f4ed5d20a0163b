import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../lib/theme';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

/** A screen without a header that holds one EmptyState. It scrolls when large text overflows it. */
export function MessageScreen(emptyStateProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenBody contentStyle={{ paddingTop: top + SPACING.lg }}>
        <EmptyState {...emptyStateProps} />
      </ScreenBody>
    </Screen>
  );
}
