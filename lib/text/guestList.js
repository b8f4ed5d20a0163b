import { formatNumber } from '../domain/digits';
import { GUEST_STATUSES } from '../domain/transitions';
import { formatCount } from './counts';
import { joinDetails } from './details';
import { STATUS_TEXT } from './statuses';

function formatStatusList(statuses) {
  return GUEST_STATUSES.filter((status) => statuses.includes(status))
    .map((status) => STATUS_TEXT[status].label)
    .join(', ');
}

export function formatMatchCount(matchCount) {
  return formatCount(matchCount, 'match', 'matches');
}

export function describeGuestList({ criteria, visibleGuests }) {
  const rowCount = visibleGuests.length;
  if (criteria.statuses.length > 0)
    return `${formatStatusList(criteria.statuses)} · ${formatNumber(rowCount)} shown`;

  const bookings = formatCount(rowCount, 'booking');
  return joinDetails(
    rowCount > 1 ? `All ${bookings}` : bookings,
    criteria.order === 'booked_first' && 'Booked first',
  );
}

export function describeHiddenMatches({ hiddenMatches, visibleGuests }) {
  const qualifier = visibleGuests.length > 0 ? 'more ' : '';
  const matches = formatCount(hiddenMatches.length, `${qualifier}match`, `${qualifier}matches`);
  return `Show ${matches} in ${formatStatusList(hiddenMatches.map((guest) => guest.status))}`;
}
