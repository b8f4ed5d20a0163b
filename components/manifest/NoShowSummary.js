import { View } from 'react-native';

import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { formatCount } from '../../lib/text/counts';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

const CLOSE_EFFECT = 'After closing, statuses change only by override note.';

/** What closing will do to the `bookingCount` guests who are still booked. */
export function NoShowSummary({ bookingCount }) {
  const isShortScreen = useIsShortScreen();

  if (bookingCount === 0) {
    return (
      <EmptyState icon="checkmark-done" title="Nobody left to check in" message={CLOSE_EFFECT} isInline />
    );
  }
  return (
    <View>
      <Text role="heading" aria-level={2} variant="rowTitle">
        {`${formatCount(bookingCount, 'booking')} will be marked no-show`}
      </Text>
      {!isShortScreen && (
        <Text variant="caption" color="textMuted">
          {`Cancel if you are still waiting for them. ${CLOSE_EFFECT}`}
        </Text>
      )}
    </View>
  );
}
