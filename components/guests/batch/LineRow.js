import { formatPhone } from '../../../lib/domain/phone';
import { joinDetails } from '../../../lib/text/details';
import { describeLineProblem, formatLineCells, formatLineNumber } from '../../../lib/text/pastedGuests';
import { TONES } from '../../../lib/theme';
import { GuestRow } from '../../guestParts/GuestRow';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const PROBLEM_APPEARANCE = {
  invalid: { icon: 'alert-circle', tone: 'error' },
  already_booked: { icon: 'ticket', tone: 'info' },
  not_booking: { icon: 'remove-circle-outline', tone: 'neutral' },
};

export function LineRow({ line, disabled, onPress }) {
  const { status, values, fields } = line;
  const rowProps = { hasChevron: true, disabled, onPress: () => onPress(line) };

  if (status === 'ready') {
    return (
      <GuestRow
        guest={values}
        summary={joinDetails(
          values.booking_ref ?? 'New reference',
          values.phone && formatPhone(values.phone),
        )}
        subtitleLineCount={0}
        {...rowProps}
      />
    );
  }

  const { icon, tone } = PROBLEM_APPEARANCE[status];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={(status !== 'not_booking' && fields.full_name) || formatLineCells(line)}
      subtitle={
        <>
          {`${formatLineNumber(line)} · `}
          <Text variant="label" color={TONES[tone].color}>
            {describeLineProblem(line)}
          </Text>
        </>
      }
      {...rowProps}
    />
  );
}
