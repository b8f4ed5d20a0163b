import { useState } from 'react';

import { AppError } from '../../domain/errors';
import { useServices } from '../session/useServices';
import { useSession } from '../session/useSession';
import { useCommand } from '../ui/useCommand';
import { useIsMountedRef } from '../ui/useIsMountedRef';

/** Downloads a spreadsheet and opens the system's share sheet, unless the component has unmounted by then. */
export function useSpreadsheetSharing(onShared) {
  const { downloadWorkbook } = useSession().exports;
  const { shareWorkbook } = useServices().adapters;
  const [download, setDownload] = useState(null);
  const isMountedRef = useIsMountedRef();

  async function downloadAndShare({ query, fileName }) {
    setDownload({ fileName });
    const bytes = await downloadWorkbook(query, (fraction) => setDownload({ fileName, fraction }));
    if (!isMountedRef.current) return;
    await shareWorkbook(bytes, { fileName }).catch((cause) => {
      throw new AppError('share_failed', `shareWorkbook failed: ${cause.message}`, { cause });
    });
    onShared();
  }

  const { runCommand, isRunning, error, clearError } = useCommand(downloadAndShare, { hasTimeout: false });
  return { shareSpreadsheet: runCommand, download: isRunning ? download : null, error, clearError };
}
