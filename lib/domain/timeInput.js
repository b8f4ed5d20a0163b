import { convertToAsciiDigits } from './digits';

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h-]?(\d{2}))?h?(?:([ap])\.?(?:m\.?)?)?$/;

/** Parses a typed time such as "8:30", "0830", "8.30" or "8:30 pm". Returns 'HH:MM', or null. */
export function parseTimeInput(text) {
  const compactText = convertToAsciiDigits(text.normalize('NFKC')).toLowerCase().replace(/\s/g, '');
  const match = TIME_PATTERN.exec(compactText);
  if (!match) return null;

  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  const isHourValid = meridiem ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!isHourValid || Number(minuteText) > 59) return null;

  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
