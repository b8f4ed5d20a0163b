import { normalizeWords } from '../textMatching';

/** In the order in which the preview lists them. Only the lines that are 'ready' are added. */
export const LINE_STATUSES = ['invalid', 'not_booking', 'ready', 'already_booked'];

/** Word order is ignored, because exports differ on "Silva, Ana" and "Ana Silva". */
function getNameKey({ full_name }) {
  return `name ${normalizeWords(full_name).sort().join(' ')}`;
}

function getReferenceKey({ booking_ref }) {
  return `reference ${booking_ref.toLowerCase()}`;
}

function indexGuests(guests) {
  return new Map(
    guests.flatMap((guest) => [
      [getNameKey(guest), guest],
      [getReferenceKey(guest), guest],
    ]),
  );
}

/**
 * Gives each line its `status`. A booking is identified by its reference or, without one, by its name.
 * A line that repeats one has `bookedGuest` or `earlierLine`.
 *
 * @param {Map} corrections `{ fields, values, isNameRepeatAllowed }` from the line's editor, by row key.
 * @param {object[]} guests The guests that are already on the tour.
 */
export function classifyLines(parsedLines, corrections, guests) {
  const guestsByKey = indexGuests(guests);
  const linesByKey = new Map();

  return parsedLines.map((parsedLine) => {
    const correction = corrections.get(parsedLine.row.key);
    if (!correction && !parsedLine.row.isBooking) return { ...parsedLine, status: 'not_booking' };

    const line = correction ? { ...correction, row: parsedLine.row, problem: null } : parsedLine;
    const booking = line.values ?? line.fields;
    const status = line.problem ? 'invalid' : 'ready';
    if (!booking.booking_ref && (line.isNameRepeatAllowed || !booking.full_name)) return { ...line, status };

    const key = booking.booking_ref ? getReferenceKey(booking) : getNameKey(booking);
    const problem = booking.booking_ref ? 'booking_ref_repeated' : 'full_name_repeated';
    if (guestsByKey.has(key)) {
      return { ...line, status: 'already_booked', problem, bookedGuest: guestsByKey.get(key) };
    }
    if (line.problem) return { ...line, status };
    if (linesByKey.has(key)) return { ...line, status: 'invalid', problem, earlierLine: linesByKey.get(key) };
    linesByKey.set(key, line);
    return { ...line, status };
  });
}

export function selectLines(lines, status) {
  return lines.filter((line) => line.status === status);
}

export function countPeople(lines) {
  return lines.reduce((count, line) => count + line.values.party_size, 0);
}

/** The lines that are not added and may hold a booking. Those above a header cannot. */
export function listSkippedLines(lines, header) {
  return lines.filter(
    ({ status, row }) => status !== 'ready' && (!header || row.lineIndex > header.lineIndex),
  );
}
