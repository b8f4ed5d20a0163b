import { useState } from 'react';

import { useClock } from '../../lib/hooks/session/useClock';
import { listPeriodSpreadsheets } from '../../lib/text/spreadsheets';
import { TONES } from '../../lib/theme';
import { SpreadsheetMenu } from '../tourParts/SpreadsheetMenu';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

const LABEL = 'Share as spreadsheet';

function PeriodSheet({ date, onClose }) {
  const { today } = useClock();
  return (
    <Sheet title={LABEL} subtitle="Tour totals and every booking, as an Excel file." onClose={onClose}>
      <SpreadsheetMenu spreadsheets={listPeriodSpreadsheets(date, today)} onShared={onClose} />
    </Sheet>
  );
}

/** Offers a supervisor the spreadsheet of `date`, this month or last month. */
export function SpreadsheetButton({ date }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={LABEL}
        tone={TONES.primary}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PeriodSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
