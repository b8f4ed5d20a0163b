import { useState } from 'react';

import { isDeviceOffsetDifferent, isTimeZoneSupported } from '../../lib/domain/timeZone';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatDateTitle, formatTimeZone } from '../../lib/text/dates';
import { TONES } from '../../lib/theme';
import { MonthSheet } from '../calendar/MonthSheet';
import { WeekStrip } from '../calendar/WeekStrip';
import { openDaySearch } from '../navigation';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/TabHeader';

function describeTimeZone(nowMs, timeZone) {
  if (!isTimeZoneSupported(timeZone)) return 'This phone’s time';
  return isDeviceOffsetDifferent(nowMs, timeZone) && formatTimeZone(timeZone);
}

export function TourListHeader({ date, onSelectDate }) {
  const { today, nowMs, timeZone } = useClock();
  const [isMonthOpen, setIsMonthOpen] = useState(false);

  const actions = (
    <>
      {date !== today && (
        <Button label="Today" appearance={TONES.hero} isSmall onPress={() => onSelectDate(today)} />
      )}
      <IconButton icon="search" label="Search this day" isOnHero onPress={() => openDaySearch(date)} />
      <IconButton
        icon="calendar-outline"
        label="Choose a date"
        isOnHero
        onPress={() => setIsMonthOpen(true)}
      />
    </>
  );

  return (
    <TabHeader
      title={formatDateTitle(date, today)}
      detail={describeTimeZone(nowMs, timeZone)}
      actions={actions}
      isHero
    >
      <WeekStrip selectedDate={date} today={today} onSelect={onSelectDate} />
      {isMonthOpen && (
        <MonthSheet selectedDate={date} onSelect={onSelectDate} onClose={() => setIsMonthOpen(false)} />
      )}
    </TabHeader>
  );
}
