import { formatScanAnnouncement } from '../../text/scanResults';
import { useIsShortScreen } from '../ui/useIsShortScreen';

const MAX_REGULAR_TEXT_LENGTH = 160;

/** True when a scan's `result` needs smaller type to fit between the frame and the buttons. */
export function useIsResultCompact(result) {
  return useIsShortScreen() && formatScanAnnouncement(result).length > MAX_REGULAR_TEXT_LENGTH;
}
