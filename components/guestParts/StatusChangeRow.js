import { useClock } from '../../lib/hooks/session/useClock';
import { formatTimestamp } from '../../lib/text/dates';
import { STATUS_APPEARANCE } from '../../lib/theme';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function StatusChangeRow({ status, changedAt, ...rowProps }) {
  const clock = useClock();
  const { icon, tone } = STATUS_APPEARANCE[status];

  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Text variant="caption" color="textMuted" isScaleCapped>
          {formatTimestamp(changedAt, clock)}
        </Text>
      }
      {...rowProps}
    />
  );
}
