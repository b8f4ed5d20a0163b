export const MS_PER_MINUTE = 60_000;

// Hermes takes its zone names from the phone's system, which may know a renamed zone only by its former name.
const FORMER_NAME_BY_TIME_ZONE = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const resolvedZoneByName = new Map();

function createFormatter(timeZone) {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** Intl throws for a zone that the phone lacks. Staff work where the tours run, so the phone's zone replaces it. */
function resolveTimeZone(timeZone) {
  try {
    return { formatter: createFormatter(timeZone), isSupported: true };
  } catch {
    const formerName = FORMER_NAME_BY_TIME_ZONE[timeZone];
    return formerName ? resolveTimeZone(formerName) : { formatter: createFormatter(), isSupported: false };
  }
}

function getResolvedZone(timeZone) {
  if (!resolvedZoneByName.has(timeZone)) resolvedZoneByName.set(timeZone, resolveTimeZone(timeZone));
  return resolvedZoneByName.get(timeZone);
}

export function isTimeZoneSupported(timeZone) {
  return getResolvedZone(timeZone).isSupported;
}

/** Converts an instant (ISO 8601 text or epoch milliseconds) to `{ date: 'YYYY-MM-DD', time: 'HH:MM' }`. */
export function convertToTimeZone(instant, timeZone) {
  const parts = getResolvedZone(timeZone).formatter.formatToParts(new Date(instant));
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
