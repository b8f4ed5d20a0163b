import { useState } from 'react';

import { useClock } from '../../lib/hooks/session/useClock';
import { listPeriodSpreadsheets } from '../../lib/text/spreadsheets';
import { TONES } from '../../lib/theme';
import { SpreadsheetMenu } from '../tourParts/SpreadsheetMenu';
import { Button } from '../ui/Button';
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
export function SpreadsheetButton({ date, hasLabel = false }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps = { icon: 'share-outline', label: LABEL, onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {hasLabel ? (
        <Button variant="text" {...buttonProps} />
      ) : (
        <IconButton tone={TONES.primary} {...buttonProps} />
      )}
      {isSheetOpen && <PeriodSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
