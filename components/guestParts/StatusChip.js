import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { formatTime } from '../../lib/text/dates';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { STATUS_APPEARANCE } from '../../lib/theme';
import { Chip } from '../ui/Chip';

/** With `checkedInAt`, the label is `timePrefix` and the check-in time. */
export function StatusChip({ status, checkedInAt, timePrefix = 'In' }) {
  const timeFormat = useTimeFormat();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const label = checkedInAt
    ? `${timePrefix} ${formatTime(checkedInAt, timeFormat)}`
    : STATUS_TEXT[status].label;
  return <Chip label={label} icon={icon} tone={tone} />;
}
