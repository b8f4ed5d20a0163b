import { ActivityIndicator } from 'react-native';

import { useErrorCause } from '../../lib/hooks/forms/useErrorCause';
import { useIsOnline } from '../../lib/hooks/session/useSyncStatus';
import { useSpreadsheetSharing } from '../../lib/hooks/tours/useSpreadsheetSharing';
import { formatDownloadProgress } from '../../lib/text/spreadsheets';
import { useColors } from '../../lib/theme';
import { RowGroup } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

const ERROR_MESSAGES = {
  network_unavailable: 'A spreadsheet needs a connection. Check your signal, then try again.',
};

/** A row for each of `spreadsheets`, which shows its download's progress. `children` are further rows. */
export function SpreadsheetMenu({ spreadsheets, onShared, children }) {
  const colors = useColors();
  const sharing = useSpreadsheetSharing(onShared);
  const { shareSpreadsheet, download, error } = sharing;
  useErrorCause(sharing, 'network_unavailable', !useIsOnline());

  function renderRow(spreadsheet) {
    const isBusy = download?.fileName === spreadsheet.fileName;
    return (
      <Row
        key={spreadsheet.fileName}
        aria-busy={isBusy}
        leading={<IconTile icon={spreadsheet.icon} tone={download && !isBusy ? 'neutral' : 'primary'} />}
        title={spreadsheet.title}
        subtitle={isBusy ? formatDownloadProgress(download.fraction) : spreadsheet.subtitle}
        trailing={isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
        disabled={download !== null}
        onPress={() => shareSpreadsheet(spreadsheet)}
      />
    );
  }

  // A sheet grows upward, so a notice above the rows moves none of them.
  return (
    <>
      <ErrorNotice error={error} errorMessages={ERROR_MESSAGES} />
      <RowGroup>
        {spreadsheets.map(renderRow)}
        {children}
      </RowGroup>
    </>
  );
}
