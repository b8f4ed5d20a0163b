import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { calculateProgressPercent } from '../../lib/domain/totals';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatDeparture, formatDepartureWithProgress } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { SPACING } from '../../lib/theme';
import { HeaderSurface } from '../ui/HeaderSurface';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { TitleBar } from '../ui/ScreenHeader';
import { TourDetailsSheet } from './TourDetailsSheet';

/** The fixed part of the hero. While OverviewSummary `isCollapsed`, the subtitle has the head count. */
export const OverviewHeader = memo(function OverviewHeader({ tour, totals, isCollapsed }) {
  const clock = useClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A stable element lets the title bar skip the render of each check-in.
  const detailsButton = useMemo(
    () => (
      <IconButton
        icon="ellipsis-horizontal"
        label="Tour details"
        isOnHero
        onPress={() => setIsSheetOpen(true)}
      />
    ),
    [],
  );

  const subtitle = isCollapsed
    ? formatDepartureWithProgress(tour, totals, clock)
    : joinDetails(formatDeparture(tour, clock), tour.meeting_point);

  return (
    <HeaderSurface isHero style={styles.header}>
      <TitleBar
        title={tour.name}
        titleVariant="smallHeading"
        subtitle={subtitle}
        actions={detailsButton}
        isHero
      />
      <ProgressBar percent={calculateProgressPercent(totals)} isOnHero isThin />
      {isSheetOpen && <TourDetailsSheet tour={tour} totals={totals} onClose={() => setIsSheetOpen(false)} />}
    </HeaderSurface>
  );
});

const styles = StyleSheet.create({
  // The zIndex is above that of the collapsing panel, which slides under this header.
  header: { zIndex: 2, paddingBottom: SPACING.sm },
});
