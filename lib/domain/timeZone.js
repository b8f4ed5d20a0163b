export const MS_PER_MINUTE = 60_000;

// Hermes takes its zone names from the phone's system, which may know a renamed zone only by its former name.
const FORMER_NAME_BY_TIME_ZONE = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formatterByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch (error) {
    if (!FORMER_NAME_BY_TIME_ZONE[timeZone]) throw error;
    return createFormatter(FORMER_NAME_BY_TIME_ZONE[timeZone]);
  }
}

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) formatterByTimeZone.set(timeZone, createFormatter(timeZone));
  return formatterByTimeZone.get(timeZone);
}

/** Converts an instant (ISO 8601 text or epoch milliseconds) to `{ date: 'YYYY-MM-DD', time: 'HH:MM' }`. */
export function convertToTimeZone(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getCurrentDate(timeZone) {
  return convertToTimeZone(Date.now(), timeZone).date;
}

export function isDeviceOffsetDifferent(instant, timeZone) {
  const { date, time } = convertToTimeZone(instant, timeZone);
  const deviceDate = new Date(instant);
  const deviceWallClock = new Date(deviceDate.getTime() - deviceDate.getTimezoneOffset() * MS_PER_MINUTE);
  return !deviceWallClock.toISOString().startsWith(`${date}T${time}`);
}

export function calculateMinutesUntil(instant, nowMs) {
  return Math.ceil((Date.parse(instant) - nowMs) / MS_PER_MINUTE);
}
