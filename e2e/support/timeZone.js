const START_HOUR = 8;

/** Returns a fixed-offset zone in which it is now between 08:00 and 08:59, so no test reaches midnight. */
export function selectMorningTimeZone() {
  const offsetHours = ((START_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the zone's UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Returns `instant` as HH:mm in `timeZone`. */
export function formatClockTime(instant, timeZone) {
  return new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}
