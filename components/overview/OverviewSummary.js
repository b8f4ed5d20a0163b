import { memo } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { createStylesHook, SPACING } from '../../lib/theme';
import { HeadCountLine } from '../tourParts/HeadCount';
import { StatusCounters } from '../tourParts/StatusCounters';
import { TourStatusChip } from '../tourParts/TourStatusChip';

/** The height at the default text size. */
export const OVERVIEW_SUMMARY_HEIGHT = 142;

/** The head count, which continues the hero, and the counters, which filter the guest list. */
export const OverviewSummary = memo(function OverviewSummary({
  tourStatus,
  totals,
  statuses,
  onCriteriaChange,
}) {
  const styles = useStyles();
  const paddingHorizontal = useContentInset();

  const handleCounterSelect = useLatestCallback((status) => {
    onCriteriaChange({
      statuses: statuses.includes(status) ? statuses.filter((other) => other !== status) : [status],
    });
  });

  return (
    <>
      <View style={[styles.headCount, { paddingHorizontal }]}>
        <HeadCountLine totals={totals} trailing={<TourStatusChip status={tourStatus} isOnHero />} isOnHero />
      </View>
      <View style={[styles.counters, { paddingHorizontal }]}>
        <StatusCounters totals={totals} selectedStatuses={statuses} onSelect={handleCounterSelect} />
      </View>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  headCount: { paddingBottom: SPACING.md, backgroundColor: colors.heroEnd },
  counters: {
    paddingTop: SPACING.smPlus,
    paddingBottom: SPACING.xxs,
    backgroundColor: colors.surface,
  },
}));
