import { memo, useMemo, useState } from 'react';

import { useClock } from '../../lib/hooks/session/useClock';
import { formatProgress } from '../../lib/text/counts';
import { formatDeparture } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { HeadCount } from '../tourParts/HeadCount';
import { TourStatusChip } from '../tourParts/TourStatusChip';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TourDetailsSheet } from './TourDetailsSheet';

/** `isCompact` reduces the header to one line, so that search results show above the keyboard. */
export const OverviewHeader = memo(function OverviewHeader({ tour, totals, isCompact }) {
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

  if (isCompact) return <ScreenHeader title={tour.name} subtitle={formatProgress(totals)} isHero />;
  return (
    <ScreenHeader
      title={tour.name}
      subtitle={joinDetails(formatDeparture(tour, clock), tour.meeting_point)}
      actions={detailsButton}
      isHero
    >
      <HeadCount totals={totals} trailing={<TourStatusChip status={tour.status} isOnHero />} isOnHero />
      {isSheetOpen && <TourDetailsSheet tour={tour} totals={totals} onClose={() => setIsSheetOpen(false)} />}
    </ScreenHeader>
  );
});
