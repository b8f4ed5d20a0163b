import { useAccount } from '../../lib/hooks/session/useAccount';
import { formatTime } from '../../lib/text/dates';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { STATUS_APPEARANCE } from '../../lib/theme';
import { Chip } from '../ui/Chip';

/** With `checkedInAt`, the label is `timePrefix` and the check-in time. */
export function StatusChip({ status, checkedInAt, timePrefix = 'In' }) {
  const { timeZone } = useAccount();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const label = checkedInAt
    ? `${timePrefix} ${formatTime(checkedInAt, timeZone)}`
    : STATUS_TEXT[status].label;
  return <Chip label={label} icon={icon} tone={tone} />;
}
