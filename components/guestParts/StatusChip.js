import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { formatTime } from '../../lib/text/dates';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { Chip } from '../ui/Chip';
import { StackedLabel } from '../ui/StackedLabel';

/** With `checkedInAt`, the label is `timePrefix` and the check-in time. `isStacked` is the narrow form. */
export function StatusChip({ status, checkedInAt, timePrefix = 'In', isStacked = false }) {
  const timeFormat = useTimeFormat();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const label = checkedInAt
    ? `${timePrefix} ${formatTime(checkedInAt, timeFormat)}`
    : STATUS_TEXT[status].label;
  if (isStacked) return <StackedLabel label={label} icon={icon} color={TONES[tone].color} />;
  return <Chip label={label} icon={icon} tone={tone} />;
}
