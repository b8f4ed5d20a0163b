import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/hooks/session/useAccount';
import { useDayTotals } from '../../lib/hooks/tours/useDayTotals';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { formatCount } from '../../lib/text/counts';
import { describePeopleTotals } from '../../lib/text/tourList';
import { SIZE, SPACING, TONES } from '../../lib/theme';
import { openNewTour } from '../navigation';
import { SyncChip } from '../sync/SyncChip';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SpreadsheetButton } from './SpreadsheetButton';

// On a narrower screen, the label would make the day's totals wrap.
const MIN_WIDTH_FOR_LABEL = 375;

function NewTourButton({ date }) {
  const { width, fontScale } = useWindowSize();
  const buttonProps = { label: 'New tour', icon: 'add', onPress: () => openNewTour(date) };
  if (width / fontScale < MIN_WIDTH_FOR_LABEL) return <IconButton tone={TONES.primary} {...buttonProps} />;
  return <Button variant="tonal" isSmall {...buttonProps} />;
}

/** The bar above the tour list: the day's totals, the sync chip and a supervisor's actions. */
export function DaySummary({ date, tours }) {
  const { isSupervisor } = useAccount();
  const paddingHorizontal = useContentInset();
  const totals = useDayTotals(tours);

  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          {tours.length > 0 && (
            <Text variant="rowTitle" isScaleCapped>
              {formatCount(tours.length, 'tour')}
            </Text>
          )}
          <SyncChip />
        </View>
        {tours.length > 0 && (
          <Text variant="caption" color="textMuted" isScaleCapped>
            {describePeopleTotals(totals)}
          </Text>
        )}
      </View>
      {isSupervisor && <SpreadsheetButton date={date} />}
      {isSupervisor && <NewTourButton date={date} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.touchTarget + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1, paddingBottom: SPACING.xs },
  // As tall as the chip, so that the list stays in position when the signal is lost.
  titleLine: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
});
