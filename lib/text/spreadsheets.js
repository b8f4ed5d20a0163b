// A spreadsheet that can be shared is `{ title, subtitle, icon, query, fileName }`.
import { getMonthStart, shiftDate, shiftMonth } from '../domain/calendar';
import { isAscii, normalizeWords } from '../domain/textMatching';
import { convertToTimeZone } from '../domain/timeZone';
import { formatDate, formatRelativeDate } from './dates';

export function describeTourSpreadsheet(tour, timeZone) {
  const { date, time } = convertToTimeZone(tour.departure_at, timeZone);
  const nameParts = ['manifest', date, time.replace(':', ''), ...normalizeWords(tour.name).filter(isAscii)];
  return {
    title: 'Share as spreadsheet',
    subtitle: 'Every booking, as an Excel file',
    icon: 'grid-outline',
    query: { tour_id: tour.id },
    fileName: `${nameParts.join('-')}.xlsx`,
  };
}

function describeDaySpreadsheet(date, today) {
  return {
    title: formatRelativeDate(date, today),
    subtitle: formatDate(date, 'd MMMM yyyy'),
    icon: 'today-outline',
    query: { start_date: date, end_date: date },
    fileName: `bookings-${date}.xlsx`,
  };
}

function describeMonthSpreadsheet(title, monthStart) {
  return {
    title,
    subtitle: formatDate(monthStart, 'MMMM yyyy'),
    icon: 'calendar-outline',
    query: { start_date: monthStart, end_date: shiftDate(shiftMonth(monthStart, 1), -1) },
    fileName: `bookings-${formatDate(monthStart, 'yyyy-MM')}.xlsx`,
  };
}

export function listPeriodSpreadsheets(date, today) {
  const monthStart = getMonthStart(today);
  return [
    describeDaySpreadsheet(date, today),
    describeMonthSpreadsheet('This month', monthStart),
    describeMonthSpreadsheet('Last month', shiftMonth(monthStart, -1)),
  ];
}

/** `fraction` is undefined until the download starts, and when the file's size is unknown. */
export function formatDownloadProgress(fraction) {
  if (fraction === undefined) return 'Preparing the file…';
  return fraction < 1 ? `Downloading… ${Math.floor(fraction * 100)}%` : 'Ready to share';
}
