import { useClock } from '../../lib/hooks/session/useClock';
import { useIsOnline } from '../../lib/hooks/session/useSyncStatus';
import { formatTimestampPhrase } from '../../lib/text/dates';
import { Text } from '../ui/Text';

/** When a cached list was last refreshed. It renders nothing while online. */
export function CacheAge({ refreshedAt, align }) {
  const clock = useClock();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <Text variant="caption" color="textMuted" align={align} isScaleCapped>
      {`Updated ${formatTimestampPhrase(refreshedAt, clock)}`}
    </Text>
  );
}
